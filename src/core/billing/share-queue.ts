import { sql } from 'kysely';
import { toFlag } from '../db/columns';
import type { Reader, Writer } from '../db/store';
import { documentSummaries } from './document-list';

/** Invoices that were issued together wait here until each is shared, across restarts. */

const customers = <Column extends 'email' | 'phone'>(column: Column) =>
  sql<string | null>`(select ${sql.ref(column)} from customers where id = customerId)`.as(column);

export function listToShare(r: Reader) {
  return documentSummaries(r)
    .select([customers('email'), customers('phone')])
    .where('toShare', '=', sql.lit(1))
    .orderBy(sql`length(number)`)
    .orderBy('number')
    .execute();
}

export async function countToShare(r: Reader): Promise<number> {
  const { count } = await r.db
    .selectFrom('documents')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('toShare', '=', sql.lit(1))
    .executeTakeFirstOrThrow();
  return count;
}

export async function setToShare(w: Writer, ids: string[], toShare: boolean): Promise<void> {
  await w.db
    .updateTable('documents')
    .set({ toShare: toFlag(toShare) })
    .where('id', 'in', ids)
    .where('status', 'not in', ['Draft', 'Void'])
    .execute();
}
