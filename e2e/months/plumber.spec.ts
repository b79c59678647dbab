import { expect, test, type App } from '../support/app';
import { onboard } from '../support/steps';
import { enterLines, morningsIn, reportHas, seesFacts, sharesPdf } from './steps';

test.use({ locale: 'en-US', timezoneId: 'America/Chicago' });

const morning = morningsIn('-06:00');

async function invoiceLandlord(app: App, site: string, part: string, price: string) {
  await app.tap('New', 'Invoice', /^Customer:/, /^Lou Landlord/);
  await app.fill({ Description: 'serv' });
  await app.tap(/^Service call Used before/, 'Add line', 'More');
  await app.fill({ Description: part, 'Unit price': price, 'Site address': site });
  await app.tap('Issue invoice');
  await app.sees('Unpaid');
}

test('a US plumber’s month: two tax areas, and five invoices paid with one cheque', async ({
  app,
}) => {
  test.slow();
  await morning(app, '03-01');
  await onboard(app, { 'Tax rate': '8.25', 'Contact details': '1 Sample Street\n(512) 555-0100' });
  await app.tap('Settings', /^Tax/, 'Add tax rate');
  await app.fill({ Name: 'County tax', Rate: '6.75' });
  await app.tap('Save');
  await app.sees('County tax 6.75%');

  await app.tap('Back', 'Back', 'New', 'Customer', 'More', 'County tax 6.75%');
  await app.fill({ Name: 'Rae Rural', Phone: '512 555 0143', 'Billing address': '9 Ranch Road' });
  await app.tap('Save');
  await app.sees('No history yet');
  await app.tap('New', 'Job', /^Date:/, 'Today', 'Add line');
  await app.fill({ Title: 'Replace water heater' });
  await enterLines(
    app,
    ['Service call', '1', '95'],
    ['Water heater', '1', '849.99'],
    ['Permit', '1', '60', 'No tax'],
  );
  await app.tap('Save', 'Complete');
  await app.control('Status: Completed').waitFor();
  await app.tap('Invoice', 'Issue invoice');
  await app.sees('Invoice INV-0001');
  // 944.99 × 6.75% = 63.787
  await seesFacts(app, { Subtotal: '$1,004.99', Total: '$1,068.78' });
  await sharesPdf(app, /Rae Rural[^]*County tax 6\.75%.*\$63\.79[^]*\$1,068\.78/);

  await morning(app, '03-03');
  await app.tap('New', 'Customer');
  await app.fill({ Name: 'Lou Landlord', Email: 'lou@example.com', 'Billing address': 'PO Box 5' });
  await app.tap('Save');
  await app.sees('No history yet');
  // The service call was first sold in the county. In town it takes the town's 8.25%.
  for (const [day, site, part, price, total] of [
    ['03-03', '12 Elm Street', 'Faucet', '120', '$232.74'],
    ['03-08', '14 Elm Street', 'Wax ring', '12.50', '$116.37'],
    ['03-12', '3 Oak Court', 'Disposal', '189', '$307.43'],
    ['03-17', '12 Elm Street', 'Trap', '24', '$128.82'],
    ['03-22', '7 Ash Lane', 'Fill valve', '31', '$136.40'],
  ]) {
    await morning(app, day);
    await invoiceLandlord(app, site, part, price);
    await app.seesFact('Total', total);
  }

  await morning(app, '03-29');
  await app.sees('$1,990.54', '6 unpaid invoices');
  await app.tap('Customers', /^Lou Landlord/, /^Owes/, 'Preview and share');
  await sharesPdf(app, /INV-0002\s+12 Elm[^]*INV-0006\s+7 Ash[^]*Balance due\s+\$921\.76/);
  await app.tap('Back', /^Invoice INV-0002/, 'Record payment', 'Check');
  await app.fill({ Reference: '2041' });
  await app.tap('Pay several invoices They owe another $689.02');
  await expect(app.field('Amount')).toHaveValue('921.76');
  await app.tap('Save', 'Receipt');
  await app.sees('Receipt REC-0001');
  await app.tap('More actions', 'Edit notes');
  await app.fill({ Notes: 'Thanks, Lou' });
  await app.tap('Save');
  await sharesPdf(
    app,
    /Check[^]*2041[^]*INV-0002 \$232\.74[^]*INV-0006 \$136\.40[^]*\$921\.76[^]*Thanks, Lou/,
  );

  await morning(app, '03-31');
  await app.sees('$1,068.78', '1 unpaid invoice');
  await app.tap(/^Chase 1 overdue/, /^Rae Rural/, 'Text');
  await app.sees('Chased Mar 31, 2027');
  await app.tap('Back', 'Money', 'Reports');
  await reportHas(app, 'Invoiced and received', 'March 2027,1990.54,921.76');
  await reportHas(
    app,
    'Tax by invoice date',
    'Sales tax 8.25%,70.26,851.50',
    'County tax 6.75%,63.79,944.99',
  );
});
