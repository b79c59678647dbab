import { refuse } from '../base/refusal';
import type { ContactRef } from '../contacts/contact-fields';
import { readCustomer, type Customer } from '../contacts/customers';
import { readLead, type Lead } from '../contacts/leads';
import type { Reader } from '../db/store';
import { readFormat } from '../settings/profile';
import { rateLabel, readTaxRates } from '../settings/tax-rates';

const LABELS = {
  name: 'Name',
  company: 'Company',
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  notes: 'Notes',
  taxId: 'Tax ID',
  taxRateId: 'Tax on new lines',
  source: 'Source',
  campaignId: 'Campaign',
  estValueCents: 'Estimated value',
  stage: 'Stage',
};
type Field = keyof typeof LABELS;

/** A lead or a customer, lacking the fields that its kind does not have. */
export type MergeSide = ContactRef & Pick<Lead, 'name' | 'archived'> & Partial<Lead & Customer>;

export interface MergeRow {
  field: Field;
  label: string;
  kept: string | null;
  other: string | null;
  /** What becomes of the other record's value. */
  outcome: 'unneeded' | 'fills' | 'noted';
}

/** A converted lead stands for its customer. */
async function readSide(r: Reader, { kind, id }: ContactRef): Promise<MergeSide> {
  if (kind === 'customer') {
    const customer = await readCustomer(r, id);
    return { ...customer, kind, address: customer.billingAddress };
  }
  const lead = await readLead(r, id);
  return lead.customerId
    ? readSide(r, { kind: 'customer', id: lead.customerId })
    : { ...lead, kind };
}

/** What a merge would do. `keep` is kept, unless it is a lead and the other is a customer. */
export async function previewMerge(r: Reader, keep: ContactRef, duplicate: ContactRef) {
  const [first, second] = [await readSide(r, keep), await readSide(r, duplicate)];
  if (first.id === second.id) refuse('These two are already the same record.');
  const mustSwap = first.kind === 'lead' && second.kind === 'customer';
  const [kept, other] = mustSwap ? [second, first] : [first, second];

  const format = await readFormat(r);
  const rates = await readTaxRates(r);
  function show(side: MergeSide, field: Field): string | null {
    if (field === 'campaignId') return side.campaignName ?? null;
    if (field === 'estValueCents') return side[field] ? format.money(side[field]) : null;
    if (field !== 'taxRateId') return side[field] ?? null;
    const rate = rates.find(({ id }) => id === side.taxRateId);
    return rate ? rateLabel(rate, format) : null;
  }

  const rows = (Object.keys(LABELS) as Field[]).map((field): MergeRow => {
    const row = { field, label: LABELS[field], kept: show(kept, field), other: show(other, field) };
    if (row.other === null || row.other === row.kept) return { ...row, outcome: 'unneeded' };
    return { ...row, outcome: row.kept === null && field in kept ? 'fills' : 'noted' };
  });
  return { kept, other, rows: rows.filter((row) => row.kept ?? row.other) };
}
