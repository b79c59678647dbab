import type { Store } from '../../core/db/store';
import { useLeadCustomerChoice } from '../leads/useLeadCustomerChoice';

/** Accepting a quote converts its lead, who may be a customer already. Null is cancel. */
export function useAcceptingCustomer() {
  const chooseCustomer = useLeadCustomerChoice();
  return async (
    store: Store,
    quote: { leadId: string | null; customerId: string | null },
  ): ReturnType<typeof chooseCustomer> =>
    quote.leadId && !quote.customerId ? chooseCustomer(store, quote.leadId) : {};
}
