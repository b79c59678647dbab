import type { Timestamp } from '../../base/calendar';
import type { Paper } from '../../base/services/printer';
import type { Flag, Json } from '../columns';
import type { DocumentType } from './billing';

export interface TaxPart {
  name: string;
  ppm: number;
}

export interface TaxRate {
  id: string;
  /** One part, or two that are printed apart. */
  parts: TaxPart[];
}

export interface SettingsTables {
  profile: {
    id: string;
    name: string;
    contactLines: string | null;
    taxIdLabel: string | null;
    taxId: string | null;
    licence: string | null;
    currency: string;
    paper: Paper;
    logoPath: string | null;
    accentColor: string;
    defaultTaxRateId: string | null;
    pricesIncludeTax: Flag;
    paymentTermsDays: number;
    quoteValidDays: number;
    paymentInstructions: string | null;
    paymentLink: string | null;
    quoteTitle: string;
    invoiceTitle: string;
    quoteTerms: string | null;
    invoiceTerms: string | null;
  };
  /** A rate's parts never change. Editing one retires it and names its replacement. */
  taxRates: { id: string; parts: Json<TaxPart[]>; retired: Flag; replacedById: string | null };
  counters: { type: DocumentType; prefix: string; next: number; lastUsed: number };
  /** One row. `changedSince` is the first write that no backup holds. */
  backupStatus: { lastBackupAt: Timestamp | null; changedSince: Timestamp | null };
}
