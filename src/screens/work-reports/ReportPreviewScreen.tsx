import { useLocalSearchParams } from 'expo-router';
import { readReportPage } from '../../core/printing/report-page';
import { useDevice } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { PreviewScreen } from '../shared/PreviewScreen';

export function ReportPreviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PreviewScreen page={useRead(readReportPage, useDevice().files, id)} />;
}
