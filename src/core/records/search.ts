import { CompiledQuery, sql } from 'kysely';
import { documentSummaries } from '../billing/document-list';
import type { Reader } from '../db/store';
import { termsOf } from '../search/words';
import type { RecordKind } from '../timeline/owner';

/**
 * Home's search walks the words of the rarest term and stops at the first few records, so it costs
 * the same however many match. Its SQL is fixed text, since building it took longer than running it.
 */

const MAX_TERMS = 6;
/** Counting further than this would cost more than choosing the wrong term does. */
const COMMON = 1000;

export interface Hit {
  kind: RecordKind;
  id: string;
  name: string;
  /** A contact's company, or a job's customer. */
  context: string | null;
  address: string | null;
  phoneOrEmail: string | null;
  /** What a lead was converted to. */
  customerId?: string | null;
  /** A job's day. */
  date: string | null;
}

const startsWith = (term: string) => `word >= ${term} and word < ${term} || char(0x10ffff)`;

// On a tie the later term wins, as the digits of INV-0012 should.
const RAREST_FIRST = `select value from json_each(?) order by (select count(*) from (
  select 1 from searchWords where kind = ? and ${startsWith('value')} limit ${COMMON})), key desc`;

const firstMatches = (kind: string, columns: string, direction = 'asc') => `
  select distinct found.kind, ${columns}
  from searchWords as found cross join ${kind}s on id = recordId
  where found.kind = '${kind}' and ${startsWith('?')} ${kind === 'document' ? '' : 'and archived = 0'}
    and not exists (select 1 from json_each(?) where not exists (
      select 1 from searchWords where recordId = found.recordId and ${startsWith('value')}))
  order by word ${direction}, recordId ${direction} limit +?`;

const contactColumns = (address: string) => `id, name, company as context, ${address} as address,
  coalesce(phone, email) as phoneOrEmail, null as date`;
const JOB_COLUMNS = `id, title as name, (select name from customers where id = customerId) as context,
  siteAddress as address, null as phoneOrEmail, scheduledOn as date`;

// Whole words come first, but job titles repeat so often that the newest matter more.
const FIRST_MATCHES = {
  customer: firstMatches('customer', contactColumns('billingAddress')),
  lead: firstMatches('lead', `customerId, ${contactColumns('address')}`),
  job: firstMatches('job', JOB_COLUMNS, 'desc'),
  document: firstMatches('document', 'id'),
};

async function select<Row>(r: Reader, text: string, ...parameters: unknown[]): Promise<Row[]> {
  return (await r.db.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}

async function find<Row>(r: Reader, kind: keyof typeof FIRST_MATCHES, text: string, limit: number) {
  let terms = termsOf(text).slice(0, MAX_TERMS);
  if (terms.length > 1) {
    const ranked = await select<{ value: string }>(r, RAREST_FIRST, JSON.stringify(terms), kind);
    terms = ranked.map(({ value }) => value);
  }
  const [rarest, ...others] = terms;
  if (!rarest) return [];
  return select<Row>(r, FIRST_MATCHES[kind], rarest, rarest, JSON.stringify(others), limit);
}

/** Up to `limit` records of each kind, leaving out the archived. */
export async function searchRecords(r: Reader, text: string, kinds: RecordKind[], limit: number) {
  const hits: Hit[] = [];
  for (const kind of kinds) hits.push(...(await find<Hit>(r, kind, text, limit)));
  return hits;
}

async function searchDocuments(r: Reader, text: string, limit: number) {
  const ids = (await find<{ id: string }>(r, 'document', text, limit)).map(({ id }) => id);
  if (ids.length === 0) return [];
  return documentSummaries(r)
    .where('documents.id', 'in', ids)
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
