import type { Db } from '../schema';
import { createContacts } from './1-first-schema/contacts';
import { createDocuments } from './1-first-schema/documents';
import { createHistory } from './1-first-schema/history';
import { createJobs } from './1-first-schema/jobs';
import { createPayments } from './1-first-schema/payments';
import { createPriceItems } from './1-first-schema/pricing';
import { createSearch } from './1-first-schema/search';
import { createSettings } from './1-first-schema/settings';

export async function createFirstSchema(db: Db): Promise<void> {
  await createSearch(db);
  await createSettings(db);
  await createContacts(db);
  await createPriceItems(db);
  await createJobs(db);
  await createDocuments(db);
  await createPayments(db);
  await createHistory(db);
}
