import { rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { refuse } from '../src/core/base/refusal';
import { openStore } from '../src/core/db/store';
import { customers, leads } from '../src/core/transfer/import/contacts';
import type { Importer } from '../src/core/transfer/import/importer';
import { planWith } from '../src/core/transfer/import/plan';
import { readPicked, readTable } from '../src/core/transfer/import/source';
import { nodeDevice } from '../testing/node-device';

/** Shows what the app's importer makes of a file, on an empty book in US dollars. */

const USAGE =
  'Usage: npm run -s import:preview -- FILE --as customer|lead [--encoding NAME] [--decimal-mark .|,]';
const CONTACT = ['name', 'company', 'phone', 'email'] as const;
const device = nodeDevice();

async function main() {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    options: { as: text, encoding: text, 'decimal-mark': text },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (!file || (values.as !== 'customer' && values.as !== 'lead')) refuse(USAGE);

  // npm runs scripts from the project's root, and notes where it was called from.
  const bytes = await readPicked(device, resolve(process.env.INIT_CWD ?? '.', file));
  const table = readTable(bytes, values.encoding);
  if (table === 'garbled') {
    refuse(
      `This file is not valid ${values.encoding ?? 'UTF-8'}. Name its encoding, such as --encoding windows-1252.`,
    );
  }
  const store = await openStore(device);
  const decimalMark = (['.', ','] as const).find((mark) => mark === values['decimal-mark']);

  const preview = async <Draft>(importer: Importer<Draft>, fields: (keyof Draft)[]) => {
    const plan = await store.read((r) => planWith(r, importer, table, { decimalMark }));
    if (plan.needsAnswer) {
      console.error(
        `The app would ask how to read “${plan.doubts.decimalMark}”. This takes a point as the decimal mark; change that with --decimal-mark.`,
      );
    }
    const duplicates = plan.entries.flatMap(({ row, duplicate }) =>
      duplicate ? { row, why: `Duplicate. ${duplicate}.` } : [],
    );
    return {
      records: plan.entries
        .filter(({ duplicate }) => !duplicate)
        .map(({ draft }) => Object.fromEntries(fields.map((field) => [field, draft[field]]))),
      skipped: [...plan.skipped, ...duplicates].sort((a, b) => a.row - b.row),
    };
  };
  return values.as === 'customer'
    ? preview(customers, [...CONTACT, 'billingAddress'])
    : preview(leads, [...CONTACT, 'estValueCents', 'campaign']);
}

main()
  .then((result) => console.log(JSON.stringify(result, null, 2)))
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  })
  .finally(() => rmSync(device.folder, { recursive: true, force: true }));
