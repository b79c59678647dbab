import { sql } from 'kysely';
import { found } from '../base/refusal';
import { readCustomerBalance } from '../billing/document-list';
import { setContactArchived } from '../contacts/upkeep';
import { toFlag, type Flag } from '../db/columns';
import { page } from '../db/paging';
import type { Reader, Writer } from '../db/store';
import { readJobHead, updateJob } from '../jobs/job-rows';
import { handOnSeries, readOpenPlace } from '../jobs/series';
import { identify, type Owner, type RecordKind } from '../timeline/owner';

export interface RecordHead {
  kind: RecordKind;
  id: string;
  name: string;
  /** Tells namesakes apart. */
  detail: string | null;
  archived: Flag;
  merged: Flag;
}

const CONTACT_HEAD = sql`name, coalesce(company, phone, email) as detail, merged`;
const JOB_HEAD = sql`title as name, 0 as merged,
  (select name from customers where id = jobs.customerId) as detail`;

/** Leads, customers or jobs in the one shape that they share. */
function recordHeads(r: Reader, kind: RecordKind) {
  const heads = sql<RecordHead>`(select ${sql.lit(kind)} as kind, id, archived,
    ${kind === 'job' ? JOB_HEAD : CONTACT_HEAD} from ${sql.table(`${kind}s`)})`;
  return r.db.selectFrom(heads.as('heads')).selectAll();
}

export async function readRecord(r: Reader, owner: Owner): Promise<RecordHead> {
  const { kind, id } = identify(owner);
  return found(await recordHeads(r, kind).where('id', '=', id).executeTakeFirst(), kind);
}

export function listArchived(r: Reader, kind: RecordKind, after?: object): Promise<RecordHead[]> {
  return page(recordHeads(r, kind).where('archived', '=', sql.lit(1)), ['id'], 'desc', after);
}

export async function setArchived(w: Writer, owner: Owner, archived: boolean): Promise<void> {
  const { kind, id, ...record } = await readRecord(w, owner);
  if (Boolean(record.archived) === archived) return;
  if (kind !== 'job') return setContactArchived(w, { kind, id }, archived);
  if (archived) await handOnSeries(w, id);
  await updateJob(w, id, { archived: toFlag(archived) });
}

interface LooseEnds {
  owedCents?: number;
  openJobs?: number;
  /** The job is the only open visit of a series, which cannot go on without it. */
  holdsSeries?: boolean;
  /** An earlier visit is still open, and would project this one again if it were deleted. */
  comesBack?: boolean;
}

/** What the user should hear before a record is archived or deleted. */
export async function readLooseEnds(r: Reader, owner: Owner): Promise<LooseEnds> {
  if ('leadId' in owner) return {};
  if ('jobId' in owner) {
    const place = await readOpenPlace(r, await readJobHead(r, owner.jobId));
    return { holdsSeries: place === 'only', comesBack: place === 'later' };
  }
  const { customerId } = owner;
  const { owedCents } = await readCustomerBalance(r, customerId);
  const { openJobs } = await r.db
    .selectFrom('jobs')
    .select(
      sql<number>`count(*) filter (where archived = 0 and status not in ('Completed', 'Cancelled'))`.as(
        'openJobs',
      ),
    )
    .where('customerId', '=', customerId)
    .executeTakeFirstOrThrow();
  return { owedCents, openJobs };
}
