import { sql } from 'kysely';
import { object, type InferType } from 'yup';
import { found } from '../base/refusal';
import { optionalId, optionalText, validate } from '../base/validation';
import { toFlag, type Flag } from '../db/columns';
import { insertMany } from '../db/insert-many';
import { page } from '../db/paging';
import type { Reader, Writer } from '../db/store';
import { searched } from '../search/searched';
import { addToIndex, reindex } from '../search/word-index';
import { isRareTag, taggedIds } from '../tags/tag-links';
import {
  addressField,
  contactColumns,
  contactFields,
  newContactColumns,
  searchEntry,
  type Provenance,
} from './contact-fields';

export const customerSchema = object({
  ...contactFields,
  billingAddress: addressField,
  taxId: optionalText(),
  taxRateId: optionalId(),
});

export type ValidCustomer = InferType<typeof customerSchema>;
export type CustomerInput = Partial<ValidCustomer> & { id?: string };
export type Customer = Awaited<ReturnType<typeof readCustomer>>;

function customerColumns(w: Writer, customer: ValidCustomer) {
  const { billingAddress, taxId, taxRateId } = customer;
  return { ...contactColumns(w, customer), billingAddress, taxId, taxRateId };
}

/** Adds a customer, or changes the one that `input.id` names. */
export async function saveCustomer(w: Writer, input: CustomerInput): Promise<string> {
  const row = customerColumns(w, validate(customerSchema, input));
  const id = input.id ?? w.newId();
  await w.db
    .insertInto('customers')
    .values({ ...row, id, createdAt: w.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await reindex(w, 'customer', searchEntry({ ...row, id }));
  return id;
}

/** Adds many customers that have already passed `customerSchema`, and gives their ids in order. */
export async function insertCustomers(
  w: Writer,
  customers: readonly (ValidCustomer & Provenance)[],
): Promise<string[]> {
  const rows = customers.map((customer) =>
    Object.assign(customerColumns(w, customer), newContactColumns(w, customer)),
  );
  await insertMany(w.db, 'customers', rows);
  await addToIndex(w, 'customer', rows.map(searchEntry));
  return rows.map(({ id }) => id);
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

export interface CustomerFilter {
  search?: string;
  tagId?: string;
  /** Lists the archived in place of the others. */
  archived?: boolean;
}

export async function listCustomers(r: Reader, filter: CustomerFilter, after?: object) {
  const { search, tagId, archived = false } = filter;
  const hasRareTag = tagId !== undefined && (await isRareTag(r, tagId));
  let query = r.db
    .selectFrom(await searched(r, 'customers', search, { customer: 'id' }))
    .select(['id', 'name', 'sortName', 'company', 'phone', 'email', 'billingAddress'])
    .select((eb) =>
      eb
        .selectFrom('documents')
        .select((documents) => documents.fn.sum<number>('balanceCents').as('sum'))
        .whereRef('customerId', '=', 'customers.id')
        .where('balanceCents', '<>', eb.lit(0))
        .as('balanceCents'),
    )
    // "+" rules an index out. A rare tag's customers are sorted; a common one's are met by name.
    .where(hasRareTag ? sql<Flag>`+archived` : 'archived', '=', toFlag(archived));
  if (tagId) {
    query = query.where(
      hasRareTag ? 'id' : sql<string>`+id`,
      'in',
      taggedIds(r, 'customerId', tagId),
    );
  }
  return page(query, ['sortName', 'id'], 'asc', after);
}
