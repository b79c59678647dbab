import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openBook } from '../../../../testing/book';
import { planFile } from '../../../../testing/imports';

// Layouts of other products' exports, with invented rows and model-labelled results.
const FIXTURES = join(import.meta.dirname, 'fixtures');
const samples = readdirSync(FIXTURES).filter((name) => /\.(csv|vcf)$/.test(name));

test.each(samples)('%s imports with no manual mapping', async (name) => {
  const expected = JSON.parse(
    readFileSync(join(FIXTURES, name.replace(/\w+$/, 'expected.json')), 'utf8'),
  );
  const book = await openBook();
  const plan = await planFile(book, expected.entity, readFileSync(join(FIXTURES, name)), expected);
  await book.write(plan.save, false);

  const saved = await book.read(({ db }) =>
    expected.entity === 'customer'
      ? db.selectFrom('customers').selectAll().orderBy('id').execute()
      : db
          .selectFrom('leads')
          .leftJoin('campaigns', 'campaigns.id', 'campaignId')
          .selectAll('leads')
          .select('campaigns.name as campaign')
          .orderBy('leads.id')
          .execute(),
  );
  expect(saved).toHaveLength(expected.records.length);
  for (const [index, { addressContains, ...record }] of expected.records.entries()) {
    delete record.alsoAccept;
    expect(saved[index]).toMatchObject(record);
    for (const piece of addressContains) expect(saved[index].billingAddress).toContain(piece);
  }
  const reported = [...plan.skipped, ...plan.entries.filter((entry) => entry.duplicate)];
  expect(reported.map(({ row }) => row)).toEqual(expected.skipped.map(({ row }) => row));
});

test('import:preview prints records and skipped rows', () => {
  const command = [
    '--import',
    'tsx',
    'scripts/import-preview.ts',
    join(FIXTURES, 'facebook-lead-ads.csv'),
    '--as',
    'lead',
  ];
  const { records, skipped } = JSON.parse(execFileSync(process.execPath, command));
  expect(records[0]).toEqual({
    name: 'Joaquín Bellaverde',
    company: null,
    phone: '+13035550150',
    email: 'joaquin.b@example.com',
    estValueCents: 0,
    campaign: 'Spring Roofs',
  });
  expect(skipped).toEqual([{ row: 5, why: 'A lead needs a phone or an email.' }]);
});
