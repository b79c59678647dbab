import { useRouter } from 'expo-router';
import { issueReceipt } from '../../core/billing/receipts';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../ui/Screen';
import { useToast } from '../../ui/Toast';

/** Shows a payment's receipt, issuing it first if there is none. */
export function useOpenReceipt() {
  const router = useRouter();
  const { run } = useAction();
  return (paymentId: string) =>
    run(async (store) =>
      router.push(`/document/preview?id=${await store.write(issueReceipt, paymentId)}`),
    );
}

/** Leaves a payment form, and offers the receipt without standing in the way. */
export function useAfterPayment() {
  const goBack = useGoBack();
  const toast = useToast();
  const openReceipt = useOpenReceipt();
  return (paymentId: string) => {
    goBack();
    toast({
      message: 'Payment recorded',
      action: { label: 'Receipt', onPress: () => openReceipt(paymentId) },
    });
  };
}
