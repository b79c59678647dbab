import { useLocalSearchParams } from 'expo-router';
import { readStatementPage } from '../../core/printing/statement-page';
import { useDevice } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { PreviewScreen } from '../shared/PreviewScreen';

export function StatementPreviewScreen() {
  const { customerId, from, to } = useLocalSearchParams<{
    customerId: string;
    from: string;
    to: string;
  }>();
  return (
    <PreviewScreen page={useRead(readStatementPage, useDevice().files, customerId, { from, to })} />
  );
}
