import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { findCustomersLike } from '../../core/contacts/conversion';
import { describeMatch } from '../../core/contacts/duplicate-keys';
import type { Store } from '../../core/db/store';
import { useDialog } from '../../ui/Dialog';
import { describeKind } from '../records/record-routes';

/** Which customer a lead should become. It asks only when one matches, and null is cancel. */
export function useLeadCustomerChoice() {
  const dialog = useDialog();
  return async (store: Store, leadId: string): Promise<{ existingCustomerId?: string } | null> => {
    const customers = await store.read(findCustomersLike, leadId);
    if (customers.length === 0) return {};
    const choice = await dialog.choose({
      title: 'Already a customer?',
      options: [
        ...customers.map((customer) => ({
          label: `Link to ${customer.name}`,
          detail: `${describeKind(customer)} · ${describeMatch(customer.fields)}`,
          icon: Link,
          id: customer.id,
        })),
        { label: 'Create a new customer', icon: UserPlus, id: undefined },
      ],
    });
    return choice ? { existingCustomerId: choice.id } : null;
  };
}
