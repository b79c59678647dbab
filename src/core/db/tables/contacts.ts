import type { Generated } from 'kysely';
import type { CalendarDate, Timestamp } from '../../base/calendar';
import type { Flag } from '../columns';

export const LEAD_STAGES = ['New', 'Contacted', 'Qualified', 'Proposal', 'Won', 'Lost'] as const;
export type LeadStage = (typeof LEAD_STAGES)[number];

interface ContactColumns {
  id: string;
  name: string;
  company: string | null;
  phone: string | null;
  email: string | null;
  /** The name without case or accents, since SQLite folds only ASCII. */
  sortName: string;
  /** What the duplicate check compares. */
  nameKey: string | null;
  phoneKey: string | null;
  emailKey: string | null;
  /** The ids of older records that match but are other people, run together. */
  differsFrom: Generated<string>;
  notes: string | null;
  archived: Generated<Flag>;
  /** Emptied into another record by a merge, which also archives it. */
  merged: Generated<Flag>;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface ContactTables {
  customers: ContactColumns & {
    billingAddress: string | null;
    taxId: string | null;
    /** The rate that this customer's new lines start with, in place of the profile's. */
    taxRateId: string | null;
    leadId: string | null;
  };
  leads: ContactColumns & {
    address: string | null;
    source: string | null;
    campaignId: string | null;
    estValueCents: number;
    stage: LeadStage;
    /** Set by conversion, which locks the lead to Won. */
    customerId: string | null;
  };
  /** The leads of each stage that are not archived. Triggers keep it, so nothing else writes it. */
  stageTotals: { stage: LeadStage; count: number; valueCents: number };
  campaigns: {
    id: string;
    name: string;
    channel: string | null;
    startDate: CalendarDate | null;
    endDate: CalendarDate | null;
  };
}
