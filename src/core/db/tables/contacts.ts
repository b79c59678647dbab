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
  archived: Generated<Flag>;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface ContactTables {
  customers: ContactColumns & {
    billingAddress: string | null;
    /** Private: never printed. */
    notes: string | null;
    taxId: string | null;
    /** The rate that this customer's new lines start with, in place of the profile's. */
    taxRateId: string | null;
    leadId: string | null;
  };
  leads: ContactColumns & {
    source: string | null;
    campaignId: string | null;
    estValueCents: number;
    stage: LeadStage;
    /** Set by conversion, which locks the lead to Won. */
    customerId: string | null;
  };
  campaigns: {
    id: string;
    name: string;
    channel: string | null;
    startDate: CalendarDate | null;
    endDate: CalendarDate | null;
  };
}
