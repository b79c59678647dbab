import { useGoBack } from '../../ui/Screen';
import { useToast } from '../../ui/Toast';
import { useOpenReceipt } from './useOpenReceipt';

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
