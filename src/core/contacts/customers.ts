import { object, type InferType } from 'yup';
import { found } from '../base/refusal';
import { LONG_TEXT, optionalId, optionalText, validate } from '../base/validation';
import { page } from '../db/paging';
import type { Reader, Writer } from '../db/store';
import { matchingIds, reindex } from '../search/word-index';
import { fold } from '../search/words';
import { contactFields, contactWords } from './contact-fields';

const customerSchema = object({
  ...contactFields,
  billingAddress: optionalText(1000),
  notes: optionalText(LONG_TEXT),
  taxId: optionalText(),
  taxRateId: optionalId(),
});

export type CustomerInput = Partial<InferType<typeof customerSchema>> & { id?: string };
export type Customer = Awaited<ReturnType<typeof readCustomer>>;
export type CustomerSummary = Awaited<ReturnType<typeof listCustomers>>[number];

/** Adds a customer, or changes the one that `input.id` names. */
export async function saveCustomer(w: Writer, input: CustomerInput): Promise<string> {
  const customer = validate(customerSchema, input);
  const id = input.id ?? w.newId();
  const row = { ...customer, sortName: fold(customer.name), updatedAt: w.now };
  await w.db
    .insertInto('customers')
    .values({ ...row, id, createdAt: w.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await reindex(w, 'customer', { id, words: contactWords(customer) });
  return id;
}

export async function moveCustomersToRate(w: Writer, from: string, to: string | null) {
  await w.db
    .updateTable('customers')
    .set({ taxRateId: to })
    .where('taxRateId', '=', from)
    .execute();
}

export async function readCustomer(r: Reader, id: string) {
  const row = await r.db
    .selectFrom('customers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return found(row, 'customer');
}

export function listCustomers(r: Reader, filter: { search?: string }, after?: object) {
  let query = r.db
    .selectFrom('customers')
    .select(['id', 'name', 'sortName', 'company', 'phone', 'email', 'billingAddress'])
    .select((eb) =>
      eb
        .selectFrom('documents')
        .select((documents) => documents.fn.sum<number>('balanceCents').as('sum'))
        .whereRef('customerId', '=', 'customers.id')
        .where('balanceCents', '<>', eb.lit(0))
        .as('balanceCents'),
    )
    .where('archived', '=', 0);
  const matches = matchingIds('customer', filter.search);
  if (matches) query = query.where('id', 'in', matches);
  return page(query, ['sortName', 'id'], 'asc', after);
}
