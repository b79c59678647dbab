import { useRouter } from 'expo-router';
import { issueReceipt } from '../../core/billing/receipts';
import { useAction } from '../../hooks/useAction';

/** Shows a payment's receipt, issuing it first if there is none. */
export function useOpenReceipt() {
  const router = useRouter();
  const { run } = useAction();
  return (paymentId: string) =>
    run(async (store) => router.push(`/document/${await store.write(issueReceipt, paymentId)}`));
}
