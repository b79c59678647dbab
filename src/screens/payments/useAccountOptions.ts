import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';

/** The money entries of a customer's menu. */
export function useAccountOptions(customerId: string) {
  const router = useRouter();
  return [
    {
      label: 'Statement',
      icon: ScrollText,
      onPress: () => router.push(`/statement?customerId=${customerId}`),
    },
    {
      label: 'Add opening balance',
      detail: 'What they owed before you used this app',
      icon: BookOpen,
      onPress: () => router.push(`/payment/opening-balance?customerId=${customerId}`),
    },
  ];
}
