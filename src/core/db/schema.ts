import type { Kysely } from 'kysely';
import type { BillingTables } from './tables/billing';
import type { ContactTables } from './tables/contacts';
import type { HistoryTables } from './tables/history';
import type { JobTables } from './tables/jobs';
import type { PricingTables } from './tables/pricing';
import type { SearchTables } from './tables/search';
import type { SettingsTables } from './tables/settings';

export interface Schema
  extends
    SearchTables,
    SettingsTables,
    ContactTables,
    PricingTables,
    JobTables,
    BillingTables,
    HistoryTables {}

export type Db = Kysely<Schema>;
