import { useLocalSearchParams } from 'expo-router';
import { readReportView } from '../../core/jobs/report-view';
import { WORK_REPORT_LABELS, signReport } from '../../core/jobs/work-reports';
import { useRead } from '../../hooks/useRead';
import { Screen } from '../../ui/Screen';
import { SignatureScreen } from '../shared/SignatureScreen';

const AGREEMENTS = {
  workOrder: 'I approve the work set out in this work order',
  serviceReport: 'I confirm the work recorded in this service report',
};

export function SignReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const report = useRead(readReportView, id);
  if (!report) return <Screen title="" />;
  return (
    <SignatureScreen
      title={`Sign the ${WORK_REPORT_LABELS[report.kind].toLowerCase()}`}
      summary={`${AGREEMENTS[report.kind]} for “${report.jobTitle}”.`}
      signer={report.customerName}
      submitLabel="Save signature"
      save={(store, signature) => store.write(signReport, id, signature)}
    />
  );
}
