import { sql } from 'kysely';
import { join } from 'node:path';
import { saveAndIssue } from '../../src/core/billing/issuing';
import { recordPayment } from '../../src/core/billing/payments';
import { saveCustomer } from '../../src/core/contacts/customers';
import { MIGRATIONS, type Migration } from '../../src/core/db/migrate';
import { openStore, type Store } from '../../src/core/db/store';
import { runImport } from '../../src/core/transfer/import/kinds';
import { line } from '../book';
import { restoreFrom } from '../contents';
import { planFile } from '../imports';
import type { NodeDevice } from '../node-device';

export const ROWS_PER_IMPORT = 250;
export const BACKUPS = 3;

/** The app's own migrations, then `count` that each add a table and rewrite every customer. */
export const withLaterVersions = (count: number): Migration[] => [
  ...MIGRATIONS,
  ...Array.from({ length: count }, (_, index): Migration => async (db) => {
    await sql`create table ${sql.id(`added${index}`)} as select * from searchWords`.execute(db);
    await db
      .updateTable('customers')
      .set({ notes: `Version ${index + 1}` })
      .execute();
  }),
];

/** Round number `round` of each kind of work that must be all or nothing. Rounds count from 1. */
export const SCENARIOS = {
  write: (_device, store, round) =>
    store.write(async (w) => {
      const customerId = await saveCustomer(w, {
        name: `Round ${round}`,
        notes: 'Long note. '.repeat(900),
      });
      const invoiceId = await saveAndIssue(w, {
        type: 'invoice',
        customerId,
        lines: [line(700), line(300)],
      });
      await recordPayment(w, {
        invoiceId,
        amountCents: 1000,
        date: w.today,
        method: 'cash',
        reference: null,
      });
    }),

  async import(device, store, round) {
    const names = Array.from({ length: ROWS_PER_IMPORT }, (_, row) => `Round ${round} row ${row}`);
    await runImport(
      device,
      store,
      await planFile(store, 'customer', ['Name', ...names].join('\n')),
    );
  },

  async migration(device, _store, round) {
    await (await openStore(device, withLaterVersions(round))).close();
  },

  restore: (device, store, round) =>
    restoreFrom(device, store, join(device.folder, `${round % BACKUPS}.zip`)),
} satisfies Record<string, (device: NodeDevice, store: Store, round: number) => Promise<unknown>>;

export type Scenario = keyof typeof SCENARIOS;
