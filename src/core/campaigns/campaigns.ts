import { sql } from 'kysely';
import { object, type InferType } from 'yup';
import { foldCase } from '../base/fold-case';
import { found, refuse } from '../base/refusal';
import { optionalDate, optionalText, requiredText, validate } from '../base/validation';
import type { Reader, Writer } from '../db/store';

export const campaignSchema = object({
  name: requiredText('Enter a name.'),
  channel: optionalText(),
  startDate: optionalDate(),
  endDate: optionalDate(),
});

export type CampaignInput = Partial<InferType<typeof campaignSchema>> & { id?: string };
export type CampaignResults = Awaited<ReturnType<typeof readCampaign>>;

/** Adds a campaign, or changes the one that `input.id` names. */
export async function saveCampaign(w: Writer, input: CampaignInput): Promise<string> {
  const campaign = validate(campaignSchema, input);
  const { startDate, endDate } = campaign;
  if (startDate && endDate && endDate < startDate) {
    refuse('Choose an end on or after the start.', 'endDate');
  }
  const id = input.id ?? w.newId();
  await w.db
    .insertInto('campaigns')
    .values({ ...campaign, id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(campaign))
    .execute();
  return id;
}

/** The id for each name, in any case. A campaign that is missing is added. */
export async function ensureCampaigns(w: Writer, names: Iterable<string>) {
  const known = new Map((await listCampaigns(w)).map(({ id, name }) => [foldCase(name), id]));
  const ids = new Map<string, string>();
  for (const name of new Set(names)) {
    const id = known.get(foldCase(name)) ?? (await saveCampaign(w, { name }));
    known.set(foldCase(name), id);
    ids.set(name, id);
  }
  return ids;
}

/** Its leads stay, with no campaign. */
export async function deleteCampaign(w: Writer, id: string): Promise<void> {
  await w.db.deleteFrom('campaigns').where('id', '=', id).execute();
}

/** Newest first. */
export function listCampaigns(r: Reader) {
  return r.db.selectFrom('campaigns').selectAll().orderBy('id', 'desc').execute();
}

// Archived leads still count, but a duplicate that was merged away does not.
const withResults = (r: Reader) =>
  r.db
    .selectFrom('campaigns')
    .leftJoin('leads', (join) => join.onRef('campaignId', '=', 'campaigns.id').on('merged', '=', 0))
    .selectAll('campaigns')
    .select([
      sql<number>`count(stage)`.as('leadCount'),
      sql<number>`count(*) filter (where stage = 'Won')`.as('wonCount'),
      sql<number>`coalesce(sum(estValueCents) filter (where stage = 'Won'), 0)`.as('wonCents'),
    ])
    .groupBy('campaigns.id');

export function listCampaignResults(r: Reader) {
  return withResults(r).orderBy('campaigns.id', 'desc').execute();
}

export async function readCampaign(r: Reader, id: string) {
  return found(await withResults(r).where('campaigns.id', '=', id).executeTakeFirst(), 'campaign');
}

/** The whole percentage of a campaign's leads that were won. */
export function winRate({ leadCount, wonCount }: CampaignResults): number {
  return leadCount && Math.round((100 * wonCount) / leadCount);
}
