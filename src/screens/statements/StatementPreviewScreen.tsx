import { useLocalSearchParams } from 'expo-router';
import { readCustomer } from '../../core/contacts/customers';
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
  const customer = useRead(readCustomer, customerId);
  return (
    <PreviewScreen
      subtitle={customer && `Statement for ${customer.name}`}
      page={useRead(readStatementPage, useDevice().files, customerId, { from, to })}
    />
  );
}
