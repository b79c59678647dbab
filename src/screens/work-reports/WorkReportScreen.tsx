import { useLocalSearchParams } from 'expo-router';
import { readReportView } from '../../core/jobs/report-view';
import { useRead } from '../../hooks/useRead';
import { Screen } from '../../ui/Screen';
import { ReportEditor } from './ReportEditor';
import { SignedReport } from './SignedReport';

export function WorkReportScreen() {
  const report = useRead(readReportView, useLocalSearchParams<{ id: string }>().id);
  if (!report) return <Screen title="" />;
  return report.signature ? (
    <SignedReport report={report} signature={report.signature} />
  ) : (
    <ReportEditor key={report.id} report={report} />
  );
}
