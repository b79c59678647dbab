import { sql, type RawBuilder } from 'kysely';
import { documentSummaries } from '../billing/document-list';
import type { Reader } from '../db/store';
import type { SearchKind } from '../db/tables/search';
import { termsOf } from '../search/words';
import type { RecordKind } from '../timeline/owner';

const MAX_TERMS = 6;
/** Counting further than this would cost more than choosing the wrong term does. */
const COMMON = 300;

export interface Hit {
  kind: RecordKind;
  id: string;
  name: string;
  /** A contact's company, or a job's customer. */
  context: string | null;
  address: string | null;
  phoneOrEmail: string | null;
  /** A job's day. */
  date: string | null;
}

const contactColumns = (address: string) => `name, company as context, ${address} as address,
  coalesce(phone, email) as phoneOrEmail, null as date`;

const HIT_COLUMNS = {
  customer: contactColumns('billingAddress'),
  lead: contactColumns('address'),
  job: `title as name, (select name from customers where id = customerId) as context,
    siteAddress as address, null as phoneOrEmail, scheduledOn as date`,
};

const startsWith = (term: string) => sql`word >= ${term} and word < ${`${term}\u{10ffff}`}`;

/** On a tie the later term wins, as the digits of INV-0012 should. */
async function rarestTerm(r: Reader, kind: SearchKind, terms: string[]): Promise<string> {
  if (terms.length === 1) return terms.join();
  const { rows } = await sql<{ term: string }>`
    select value as term from json_each(${JSON.stringify(terms)})
    order by (select count(*) from (select 1 from searchWords
      where kind = ${kind} and word >= value and word < value || char(0x10ffff)
      limit ${sql.lit(COMMON)})), key desc
    limit 1`.execute(r.db);
  return rows.map(({ term }) => term).join();
}

/**
 * Walks the words of the rarest term and stops at `limit` records. A list must gather and sort every
 * match, but this costs the same however many there are.
 */
async function firstMatches<Row>(
  r: Reader,
  kind: RecordKind | 'document',
  columns: string,
  { terms, limit }: { terms: string[]; limit: number },
): Promise<{ query: RawBuilder<Row> }> {
  const rarest = await rarestTerm(r, kind, terms);
  const conditions = terms.map((term) =>
    term === rarest
      ? startsWith(term)
      : sql`exists (select 1 from searchWords where recordId = found.recordId and ${startsWith(term)})`,
  );
  if (kind !== 'document') conditions.push(sql`archived = 0`);
  // Whole words come first. Job titles repeat so often that the newest matter more.
  const direction = sql.raw(kind === 'job' ? 'desc' : 'asc');
  return {
    query: sql<Row>`select distinct ${sql.raw(columns)}
      from searchWords as found cross join ${sql.table(`${kind}s`)} on id = recordId
      where found.kind = ${kind} and ${sql.join(conditions, sql` and `)}
      order by word ${direction}, recordId ${direction} limit ${limit}`,
  };
}

/** Up to `limit` customers, leads and jobs each, leaving out the archived. */
export async function searchRecords(r: Reader, text: string, kinds: RecordKind[], limit: number) {
  const terms = termsOf(text).slice(0, MAX_TERMS);
  const hits: Hit[] = [];
  for (const kind of terms.length > 0 ? kinds : []) {
    const columns = `found.kind, id, ${HIT_COLUMNS[kind]}`;
    const { query } = await firstMatches<Hit>(r, kind, columns, { terms, limit });
    hits.push(...(await query.execute(r.db)).rows);
  }
  return hits;
}

async function searchDocuments(r: Reader, text: string, limit: number) {
  const terms = termsOf(text).slice(0, MAX_TERMS);
  if (terms.length === 0) return [];
  const { query } = await firstMatches(r, 'document', 'id', { terms, limit });
  return documentSummaries(r)
    .where('documents.id', 'in', sql<string>`(${query})`)
    .orderBy(sql`length(number)`)
    .orderBy('number')
    .execute();
}

export async function searchEverything(r: Reader, text: string, limit: number) {
  return {
    records: await searchRecords(r, text, ['customer', 'lead', 'job'], limit),
    documents: await searchDocuments(r, text, limit),
  };
}
