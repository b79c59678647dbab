import { refuse } from '../../base/refusal';
import { campaignSchema, ensureCampaigns } from '../../campaigns/campaigns';
import type { Provenance } from '../../contacts/contact-fields';
import { linkWonLead } from '../../contacts/conversion';
import { customerSchema, insertCustomers, type ValidCustomer } from '../../contacts/customers';
import { describeMatch, duplicateKeys, type DuplicateKeys } from '../../contacts/duplicate-keys';
import { findDuplicatesOfEach } from '../../contacts/duplicates';
import { insertLeads, leadSchema, type ValidLead } from '../../contacts/leads';
import type { Reader, Writer } from '../../db/store';
import type { LeadStage } from '../../db/tables/contacts';
import { rateLabel } from '../../settings/tax-rates';
import { addressReader } from './addresses';
import { lines, provenanceOf, type Fields } from './fields';
import { checked, type Importer } from './importer';
import { saveTags, tagsOf } from './labels';
import { findCustomers } from './named-customers';
import { personReader } from './people';
import type { Row } from './table';

export const PERSON_ROLES = [
  'firstName',
  'lastName',
  'company',
  'contact',
  'name',
  'phone',
  'mobile',
  'email',
  'address',
] as const;
const CONTACT_ROLES = [...PERSON_ROLES, 'notes', 'tags', 'archived'] as const;

const STAGES: Record<LeadStage, RegExp> = {
  New: /^$|^new|^open|created|uncontacted|notcontacted/,
  Lost: /lost|unqualified|disqualified|notqualified|notinterested|dead|junk|declined/,
  Won: /won$|^converted|accepted/,
  Proposal: /propos|quot|estimate|negotiat/,
  Qualified: /qualified/,
  Contacted: /contact|connected|inprogress|working/,
};

type Extras = Provenance & { tags: string[]; keys: DuplicateKeys };

function contactReader(fields: Fields) {
  const personOf = personReader(fields);
  const addressOf = addressReader(fields, 'billing');
  return (row: Row) => {
    const { name, company, phone, email, spare } = personOf(row);
    if (!name) refuse('There is no name or company.');
    const notes = lines(fields.value(row, 'notes', '\n'), spare);
    const contact = { name, company, phone, email, notes };
    const extras: Extras = {
      tags: tagsOf(fields, row),
      ...provenanceOf(fields, row),
      keys: duplicateKeys(contact),
    };
    return { contact, address: addressOf(row, [name, company]), extras };
  };
}

const asContacts = {
  keysOf: ({ keys }: Extras) => ({
    email: keys.emailKey,
    phone: keys.phoneKey,
    name: keys.nameKey,
  }),
  async findSaved(this: void, r: Reader, drafts: Extras[]) {
    const matches = await findDuplicatesOfEach(
      r,
      drafts.map(({ keys }) => keys),
    );
    return matches.map(
      ([match]) =>
        match &&
        `${describeMatch(match.fields)} as ${match.archived ? 'archived ' : ''}${match.kind} ${match.name}`,
    );
  },
};

export const customers: Importer<ValidCustomer & Extras> = {
  ...asContacts,
  roles: [...CONTACT_ROLES, 'taxId'],
  reader(fields, { rates, format }) {
    const contactOf = contactReader(fields);
    const rateIds = new Map(
      rates.filter(({ retired }) => !retired).map((rate) => [rateLabel(rate, format), rate.id]),
    );
    return (row) => {
      const { contact, address, extras } = contactOf(row);
      const customer = checked(customerSchema, {
        ...contact,
        billingAddress: address,
        taxId: fields.value(row, 'taxId'),
        taxRateId: rateIds.get(fields.own(row, 'Tax rate') ?? '') ?? null,
      });
      return Object.assign(extras, customer);
    };
  },
  describe: ({ name, company, phone, email, billingAddress }) => ({
    title: name,
    detail: [company === name ? null : company, phone, email, billingAddress],
  }),
  save: async (w, drafts) => saveTags(w, 'customer', await insertCustomers(w, drafts), drafts),
};

type LeadDraft = ValidLead & Extras & { campaign: string | null; convertedTo: string | null };

async function linkConverted(w: Writer, ids: string[], drafts: LeadDraft[]) {
  const converted = drafts.flatMap(({ convertedTo: name, phone, email }, index) =>
    name ? { leadId: ids[index], customer: { name, phone, email } } : [],
  );
  if (converted.length === 0) return;
  for (const [index, { id, doubt }] of (await findCustomers(w, converted)).entries()) {
    const leadId = converted[index]?.leadId;
    if (leadId && id && !doubt) await linkWonLead(w, leadId, id);
  }
}

export const leads: Importer<LeadDraft> = {
  ...asContacts,
  roles: [...CONTACT_ROLES, 'source', 'campaign', 'amount', 'stage'],
  reader(fields) {
    const contactOf = contactReader(fields);
    return (row) => {
      const { contact, address, extras } = contactOf(row);
      if (!contact.phone && !contact.email) refuse('A lead needs a phone or an email.');
      const stage = fields.oneOf(row, 'stage', STAGES);
      const lead = checked(leadSchema, {
        ...contact,
        address,
        stage,
        notes: lines(contact.notes, !stage && `Stage: ${fields.text(row, 'stage')}`),
        source: fields.value(row, 'source'),
        estValueCents: fields.amount(row) ?? 0,
      });
      const name = fields.value(row, 'campaign');
      return Object.assign(extras, lead, {
        campaign: name ? checked(campaignSchema, { name }).name : null,
        convertedTo: stage === 'Won' ? fields.own(row, 'Converted to') : null,
      });
    };
  },
  describe: ({ name, company, phone, email, estValueCents, campaign }, format) => ({
    title: name,
    detail: [
      company === name ? null : company,
      phone,
      email,
      estValueCents ? format.money(estValueCents) : null,
      campaign,
    ],
  }),
  async save(w, drafts) {
    const campaignIds = await ensureCampaigns(
      w,
      drafts.flatMap(({ campaign }) => campaign ?? []),
    );
    const linked = drafts.map((lead) => ({
      ...lead,
      campaignId: campaignIds.get(lead.campaign ?? '') ?? null,
    }));
    const ids = await insertLeads(w, linked);
    await saveTags(w, 'lead', ids, drafts);
    await linkConverted(w, ids, drafts);
  },
};
