import { useLocalSearchParams } from 'expo-router';
import { readReportView } from '../../core/jobs/report-view';
import { WORK_REPORT_LABELS } from '../../core/jobs/work-reports';
import { readReportPage } from '../../core/printing/report-page';
import { useDevice } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { PreviewScreen } from '../shared/PreviewScreen';

export function ReportPreviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const report = useRead(readReportView, id);
  const subtitle = report && `${WORK_REPORT_LABELS[report.kind]} for ${report.customerName}`;
  return (
    <PreviewScreen subtitle={subtitle} page={useRead(readReportPage, useDevice().files, id)} />
  );
}
