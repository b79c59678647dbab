import { boolean, object, type InferType } from 'yup';
import { found, refuse } from '../base/refusal';
import { cents, optionalId, requiredText, validate } from '../base/validation';
import { toFlag } from '../db/columns';
import { insertMany } from '../db/insert-many';
import { page } from '../db/paging';
import type { Reader, Writer } from '../db/store';
import { searched } from '../search/searched';
import { addToIndex, reindex, removeFromIndex } from '../search/word-index';
import { fold, termsOf, wordsOf } from '../search/words';
import { readProfile } from '../settings/profile';
import { currentRateId, readTaxRates } from '../settings/tax-rates';
import { restatePrice, type Priced } from './totals';

const MAX_DESCRIPTION = 500;
const MAX_SUGGESTIONS = 4;

export const priceItemSchema = object({
  description: requiredText('Describe the item.', MAX_DESCRIPTION),
  unitCents: cents().required('Enter a price.'),
  taxRateId: optionalId(),
  pricesIncludeTax: boolean().required(),
});

export type PriceItemInput = InferType<typeof priceItemSchema> & { id?: string };

export async function savePriceItem(w: Writer, input: PriceItemInput): Promise<string> {
  const item = validate(priceItemSchema, input);
  const id = input.id ?? w.newId();
  const sortName = fold(item.description);
  const namesake = await w.db
    .selectFrom('priceItems')
    .select(['id', 'listed'])
    .where('sortName', '=', sortName)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (namesake?.listed) refuse('The price list already has this item.', 'description');
  if (namesake) await deletePriceItem(w, namesake.id);

  const pricesIncludeTax = toFlag(item.pricesIncludeTax);
  const row = { ...item, sortName, pricesIncludeTax, listed: 1 as const, updatedAt: w.now };
  await w.db
    .insertInto('priceItems')
    .values({ ...row, id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await reindex(w, 'priceItem', { id, words: wordsOf(item.description) });
  return id;
}

export async function deletePriceItem(w: Writer, id: string): Promise<void> {
  await w.db.deleteFrom('priceItems').where('id', '=', id).execute();
  await removeFromIndex(w, id);
}

/** Keeps the latest price of each issued line for suggestions. Listed items are left as they are. */
export async function rememberPrices(
  w: Writer,
  { lines, pricesIncludeTax }: Priced,
): Promise<void> {
  const unseen = new Map(
    lines
      .filter((line) => line.description.length <= MAX_DESCRIPTION)
      .map(({ description, unitCents, taxRateId }) => [
        fold(description),
        {
          description,
          unitCents,
          taxRateId,
          pricesIncludeTax: toFlag(pricesIncludeTax),
          updatedAt: w.now,
        },
      ]),
  );
  const known = await w.db
    .selectFrom('priceItems')
    .selectAll()
    .where('sortName', 'in', [...unseen.keys()])
    .execute();
  for (const item of known) {
    const latest = unseen.get(item.sortName);
    unseen.delete(item.sortName);
    const isSame =
      latest?.unitCents === item.unitCents &&
      latest.taxRateId === item.taxRateId &&
      latest.pricesIncludeTax === item.pricesIncludeTax;
    if (latest && !isSame && !item.listed) {
      await w.db.updateTable('priceItems').set(latest).where('id', '=', item.id).execute();
    }
  }
  const rows = [...unseen].map(([sortName, item]) => ({
    ...item,
    id: w.newId(),
    sortName,
    listed: 0 as const,
  }));
  await insertMany(w.db, 'priceItems', rows);
  await addToIndex(
    w,
    'priceItem',
    rows.map(({ id, description }) => ({ id, words: wordsOf(description) })),
  );
}

export async function movePriceItemsToRate(w: Writer, from: string, to: string | null) {
  await w.db
    .updateTable('priceItems')
    .set({ taxRateId: to })
    .where('taxRateId', '=', from)
    .execute();
}

async function readPriceItem(r: Reader, id: string): Promise<PriceItemInput> {
  const row = await r.db
    .selectFrom('priceItems')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const { description, unitCents, taxRateId, pricesIncludeTax } = found(row, 'item');
  return { id, description, unitCents, taxRateId, pricesIncludeTax: Boolean(pricesIncludeTax) };
}

export async function readPriceItemToEdit(r: Reader, id?: string): Promise<PriceItemInput> {
  if (id) return readPriceItem(r, id);
  const { defaultTaxRateId, pricesIncludeTax } = await readProfile(r);
  return { description: '', unitCents: 0, taxRateId: defaultTaxRateId, pricesIncludeTax };
}

export async function listPriceItems(r: Reader, filter: { search?: string }, after?: object) {
  const matches = await searched(r, 'priceItems', filter.search, { priceItem: 'id' });
  const query = r.db.selectFrom(matches).selectAll().where('listed', '=', 1);
  return page(query, ['sortName'], 'asc', after);
}

/** Listed items, then earlier lines, priced for a document that includes tax or does not. */
export async function suggestPrices(r: Reader, typed: string, pricesIncludeTax: boolean) {
  if (termsOf(typed).length === 0) return [];
  const items = await r.db
    .selectFrom(await searched(r, 'priceItems', typed, { priceItem: 'id' }))
    .selectAll()
    .orderBy('listed', 'desc')
    .orderBy('updatedAt', 'desc')
    .limit(MAX_SUGGESTIONS)
    .execute();
  const rates = await readTaxRates(r);
  return items.map(({ id, description, ...item }) => {
    const taxRateId = currentRateId(rates, item.taxRateId);
    const includesTax = { from: Boolean(item.pricesIncludeTax), to: pricesIncludeTax };
    const unitCents = restatePrice({ unitCents: item.unitCents, taxRateId }, includesTax, rates);
    return { id, description, unitCents, taxRateId, listed: Boolean(item.listed) };
  });
}
