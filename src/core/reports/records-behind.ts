import { sql, type RawBuilder } from 'kysely';
import type { Period } from '../base/periods';
import { page } from '../db/paging';
import type { Reader } from '../db/store';
import type { RateTotal } from '../db/tables/pricing';
import { netOf } from '../pricing/rate-totals';
import { partKey, taxSummary } from '../pricing/tax-summary';
import { invoiced, owed, quoted, received, type Entry } from './entries';
import { readTaxEntries, type TaxBasis } from './tax-entries';

export const UNTAXED = 'untaxed';

/** Names the entries that one figure of a report adds up. */
export interface Behind extends Period {
  source: 'invoiced' | 'received' | 'owed' | 'quoted' | 'tax' | 'net';
  basis?: TaxBasis;
  band?: string;
  customerId?: string;
}

function centsAt(byRate: RateTotal[], { source, band }: Behind): number {
  if (band === UNTAXED) return source === 'net' ? netOf(byRate.filter((total) => !total.rate)) : 0;
  const tax = taxSummary(byRate).find(({ part }) => partKey(part) === band);
  return (source === 'net' ? tax?.netCents : tax?.taxCents) ?? 0;
}

async function entriesOf(r: Reader, behind: Behind): Promise<RawBuilder<Entry>> {
  const { source, basis = 'invoice', band } = behind;
  if (source !== 'tax' && source !== 'net')
    return { invoiced, received, owed, quoted }[source](behind, r.today);

  const entries = (await readTaxEntries(r, behind, basis)).flatMap(
    ({ id, date, event, documentId, byRate }) => {
      const cents = centsAt(byRate, behind);
      return cents ? [[id, date, event, documentId, cents]] : [];
    },
  );
  return sql`
    select value ->> 0 as id, value ->> 1 as date, value ->> 2 as event, value ->> 3 as documentId,
      value ->> 4 as cents, null as customerId, ${band} as band
    from json_each(${JSON.stringify(entries)})`;
}

export async function listRecordsBehind(r: Reader, behind: Behind, after?: object) {
  let query = r.db
    .selectFrom(sql<Entry>`(${await entriesOf(r, behind)})`.as('entry'))
    .leftJoin('documents', 'documents.id', 'entry.documentId')
    .select(['entry.id', 'date', 'event', 'documentId', 'cents', 'number'])
    .select(
      sql<string>`coalesce(
        (select name from customers where id = coalesce(entry.customerId, documents.customerId)),
        (select name from leads where id = documents.leadId))`.as('name'),
    );
  if (behind.band) query = query.where('band', '=', behind.band);
  if (behind.customerId) query = query.where('entry.customerId', '=', behind.customerId);
  return page(query, ['date', 'entry.id'], 'desc', after);
}
