import { expect, test, type App } from '../support/app';
import { onboard } from '../support/steps';
import { morningsIn, reportHas, sharesPdf } from './steps';

test.use({ locale: 'en-AU', timezoneId: 'Australia/Sydney' });

const morning = morningsIn('+11:00');
const WHOLE_RUN = { timeout: 90_000 };

/** Sixty fortnightly lawns over Monday 1 and Tuesday 2 March, at $55 and $66 by turns. */
function round() {
  const rows = Array.from({ length: 60 }, (_, index) => {
    const number = String(index + 1).padStart(2, '0');
    const person = `Regular ${number},regular${number}@example.com,${index + 1} Wattle Street`;
    return `${person},Lawn and edges,2027-03-0${index < 30 ? 1 : 2},Fortnightly,${index % 2 ? 66 : 55}`;
  });
  const buffer = Buffer.from(
    ['Customer,Email,Address,Job,Date,Frequency,Price', ...rows].join('\n'),
  );
  return { name: 'round.csv', mimeType: 'text/csv', buffer };
}

async function complete(app: App, count: number) {
  await app.tap(`Complete ${count} jobs`);
  await app.sees(`${count} jobs completed`);
}

test('an Australian gardener’s month: inclusive prices, 60 regulars, a wet week and one billing run', async ({
  app,
}) => {
  test.slow();
  await morning(app, '03-01');
  await onboard(app, { 'Business name': 'Sample Gardens', 'Tax rate': '10' });
  await app.tap(
    'Settings',
    /^Tax/,
    'My prices include tax',
    'Back',
    'Back',
    'Customers',
    'Import a list',
  );
  await app.pick(/^Jobs/, round());
  await app.tap('Import 60 jobs', 'See jobs', 'Home', 'Complete: Lawn and edges, Regular 01');
  await complete(app, 29);
  await app.tap('Undo');
  await complete(app, 29);
  await morning(app, '03-02');
  await complete(app, 30);

  await morning(app, '03-15');
  await app.tap('Move day', /^Monday,? 22 March/);
  await app.sees('No jobs today');
  await app.tap('Jobs', /16 March, 30 jobs/, 'Move day', /^Tuesday,? 23 March/);
  await app.sees('No jobs on this day');

  await morning(app, '03-23');
  await complete(app, 30);
  await app.tap('Jobs', /22 March, 30 jobs/, /^Lawn and edges.*Regular 02/);
  await app.tap('More actions', 'Cancel visit', /^Skip this visit/);
  await app.control('Status: Cancelled').waitFor();
  await app.tap('Back');
  await complete(app, 29);

  // The wet week moved no series, so the third round is on its usual days.
  for (const day of ['03-29', '03-30']) {
    await morning(app, day);
    await complete(app, 30);
  }

  await morning(app, '03-31');
  await app.tap('Invoice everyone 179 jobs for 60 customers', 'Draft all invoices');
  // 3 × (30 × 55 + 30 × 66), less the skipped 66
  await app.text('60 drafts · $10,824.00').waitFor(WHOLE_RUN);
  await app.tap('Issue 60 invoices', 'Issue');
  await app.text('Regular 01 · regular01@example.com').waitFor(WHOLE_RUN);
  await sharesPdf(
    app,
    /Tax Invoice[^]*1 Mar[^]*22 Mar[^]*29 Mar[^]*Includes GST 10% \$15\.00[^]*\$165\.00/,
    'Share INV-0001',
  );
  await sharesPdf(app, /Regular 02[^]*\$12\.00[^]*\$132\.00/, 'Share INV-0002');
  await app.sees('58 invoices left');

  await app.open();
  await app.tap('Share 58 invoices', /^Regular 03/);
  await sharesPdf(app, /INV-0003/);
  await app.tap('Record payment', 'Save');
  await app.seesFact('Balance', '$0.00');
  await app.tap('Back');
  await app.sees('57 invoices left');
  await app.tap('More actions', 'Mark all as shared', 'Done');
  await app.sees('$10,659.00', '59 unpaid invoices');
  await expect(app.control(/^Share/)).toHaveCount(0);
  await app.tap('Money', 'Reports');
  await reportHas(app, 'Tax by invoice date', 'GST 10%,984.00,9840.00');
  await reportHas(app, 'Tax by payment date', 'GST 10%,15.00,150.00');
});
