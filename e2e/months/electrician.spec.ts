import { test } from '../support/app';
import { onboard } from '../support/steps';
import { sign } from '../support/touch';
import { enterLines, morningsIn, reportHas, seesFacts, sharesPdf } from './steps';

test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

const morning = morningsIn('+00:00');

test('a UK electrician’s month: 20% and 5% VAT on one job, and a returned part', async ({
  app,
}) => {
  test.slow();
  await morning(app, '03-01');
  await onboard(app, { 'Business name': 'Sample Electrical', 'Tax rate': '20' }, { logo: true });
  await app.tap('Settings', /^Business profile/);
  await app.fill({ 'Tax ID': 'GB 000 0000 00' });
  await app.tap('Save', /^Tax/, 'Add tax rate');
  await app.fill({ Rate: '5' });
  await app.tap('Save');
  await app.sees('VAT 5%');

  await app.tap('Back', 'Back', 'New', 'Lead');
  await app.fill({
    Name: 'Priya Sample',
    Phone: '07700 900123',
    'What they need': 'Fuse board and heaters',
  });
  await app.tap('Save', 'Tomorrow');
  await app.sees(/^Tomorrow, /);

  await morning(app, '03-02');
  await app.tap(/^Priya Sample/, /^Mark done/, 'Quote');
  await enterLines(
    app,
    ['Consumer unit, fitted', '1', '480'],
    ['Smoke alarm', '3', '42.50'],
    ['Storage heater, grant funded', '2', '365', 'VAT 5%'],
  );
  // 607.50 × 20% = 121.50, and 730.00 × 5% = 36.50
  await app.seesFact('Total', '£1,495.50');
  await app.tap('Issue quote');
  await sharesPdf(app, /Q-0001[^]*Priya Sample[^]*£1,495\.50/);

  await morning(app, '03-05');
  await app.tap('Leads', /^Priya Sample/, /^Quote Q-0001 issued/, 'Accept', 'Create job');
  await app.tap(/^Date:/, /^Monday,? 15 March/, 'Save');
  await app.sees(/^Mon,? 15 Mar/);

  await morning(app, '03-15');
  await app.tap(
    /^Fuse board and heaters/,
    'Service report',
    'Use the job’s lines',
    'Smoke alarm',
    'Get signature',
  );
  await sign(app);
  await app.tap('Save signature');
  await app.seesFact('Signed by', 'Priya Sample');
  await app.tap('Preview');
  await sharesPdf(app, /Service report[^]*Smoke alarm[^]*Signed off by\s+Priya Sample/);
  await app.tap('Back', 'Back', 'Complete');
  await app.control('Status: Completed').waitFor();
  await app.tap('Invoice', 'Issue invoice');
  await sharesPdf(app, /VAT number: GB 000[^]*VAT 20%.*£121\.50[^]*VAT 5%.*£36\.50[^]*£1,495\.50/);

  await morning(app, '03-19');
  await app.tap(/^Owed to you/, /INV-0001/, 'Record payment', 'Bank transfer', 'Save');
  await app.seesFact('Balance', '£0.00');

  await morning(app, '03-30');
  await app.tap('Money', /INV-0001/, 'More actions', 'Credit note', 'Smoke alarm');
  await app.fill({ Quantity: '1', Reason: 'One alarm returned' });
  await app.seesFact('Total', '£51.00');
  await app.tap('Issue credit note');
  await sharesPdf(app, /CN-0001[^]*INV-0001[^]*Smoke alarm[^]*VAT 20%.*£8\.50[^]*£51\.00/);
  await app.tap('Record refund', 'Save');
  await app.control(/^Invoice INV-0001.*Paid/).waitFor();
  await app.tap('Back');
  await seesFacts(app, { Refunded: '£51.00', Balance: '£0.00' });
  await sharesPdf(app, /PAID[^]*Balance due\s+£0\.00/);

  await app.tap('Back', 'Reports');
  await reportHas(app, 'Invoiced and received', 'March 2027,1444.50,1444.50');
  for (const title of ['Tax by invoice date', 'Tax by payment date'])
    await reportHas(app, title, 'VAT 20%,113.00,565.00', 'VAT 5%,36.50,730.00');
});
