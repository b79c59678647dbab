import { found } from '../base/refusal';
import type { Reader, Writer } from '../db/store';
import type { OwnerColumns } from '../db/tables/history';

export type ContactOwner = { leadId: string } | { customerId: string };
/** A record that can have tags, files and follow-ups. */
export type Owner = ContactOwner | { jobId: string };

export type RecordKind = 'lead' | 'customer' | 'job';

export const NO_OWNER: OwnerColumns = { leadId: null, customerId: null, jobId: null };

/** The reverse of `identify`. */
export function asOwner<Kind extends RecordKind>({ kind, id }: { kind: Kind; id: string }) {
  return { [`${kind}Id`]: id } as { [Each in Kind]: Record<`${Each}Id`, string> }[Kind];
}

export function identify(owner: Owner) {
  if ('jobId' in owner) return { kind: 'job', column: 'jobId', id: owner.jobId } as const;
  if ('leadId' in owner) return { kind: 'lead', column: 'leadId', id: owner.leadId } as const;
  return { kind: 'customer', column: 'customerId', id: owner.customerId } as const;
}

/** The record that a row opens. Once a lead is converted, that is its customer. */
export function ownerOf({ jobId, customerId, leadId }: Partial<OwnerColumns>): Owner {
  if (jobId) return { jobId };
  return customerId ? { customerId } : { leadId: found(leadId ?? undefined, 'record') };
}

/** The columns for a new row, which a converted lead shares with its customer. */
export async function columnsFor(r: Reader, owner: Owner): Promise<Partial<OwnerColumns>> {
  if (!('leadId' in owner)) return owner;
  const lead = await r.db
    .selectFrom('leads')
    .select('customerId')
    .where('id', '=', owner.leadId)
    .executeTakeFirst();
  return { ...owner, ...found(lead, 'lead') };
}

/** The tables whose rows a converted lead shares with its customer. */
const SHARED_TABLES = ['activities', 'attachments', 'cameraTarget', 'followUps'] as const;

/** Changes who holds a contact's history, files and follow-ups. A column left out stays as it is. */
export async function reassignHistory(w: Writer, from: ContactOwner, to: Partial<OwnerColumns>) {
  const { column, id } = identify(from);
  for (const table of SHARED_TABLES) {
    await w.db.updateTable(table).set(to).where(column, '=', id).execute();
  }
}
