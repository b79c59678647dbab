import { line } from '../testing/book';
import { expect, test } from './support/app';
import { readPdf } from './support/pdf';
import { enterStandardLines, onboard, pickNewCustomer } from './support/steps';

const standardLines = (book) => [line(5000, book.tax, 2), line(2000, null, 1, 'Permit')];

test('the main job, from first launch to a receipt, survives a restart', async ({ app, page }) => {
  await onboard(
    app,
    { 'Tax rate': '10', 'Contact details': '1 Sample Street\n555 0100' },
    { logo: true },
  );

  await app.tap('New', 'Customer');
  await app.fill({
    Name: 'Dana Sample',
    Phone: '202 555 0143',
    'Billing address': '14 Alder Road',
  });
  await app.tap('Save');
  await app.sees('No history yet');
  await app.tap('New', 'Job');
  await app.fill({ Title: 'Replace water heater' });
  await app.tap('Save');
  await app.sees('Enquiry');

  await app.tap('Quote');
  await enterStandardLines(app);
  await app.tap('Issue quote', 'Accept', 'Convert to invoice');
  await app.sees('Invoice INV-0001', 'Unpaid');
  expect((await app.shared('Share')).name).toBe('INV-0001.pdf');

  await app.tap('Record payment', 'Cash', 'Save', 'Create receipt');
  await app.sees('Receipt REC-0001');
  const receipt = await readPdf((await app.shared('Share')).bytes);
  expect(receipt.text).toMatch(/Receipt[^]*REC-0001[^]*Cash[^]*INV-0001[^]*\$130\.00/);

  await app.open();
  await app.sees('Sample Plumbing', 'No unpaid invoices');
  await app.tap('Customers', /^Dana Sample/, 'Documents');
  await app.sees('Quote Q-0001', 'Invoice INV-0001', 'Receipt REC-0001');
  await app.tap(/^Invoice INV-0001/, 'Preview');
  await expect(page.frameLocator('iframe').getByAltText('Logo')).toBeVisible();
});

test('an address opened before onboarding leads to it, and then to Home', async ({ app }) => {
  for (const path of ['/customers', '/settings/tax', '/customer/edit']) {
    await app.open(path);
    await app.sees('Your business');
  }
  await app.fill({ 'Business name': 'Sample Plumbing' });
  await app.tap('Save and start');
  await app.sees('Owed to you');
});

test('check 1: an empty install shows empty states and no sample data', async ({ app }) => {
  await onboard(app);
  await app.sees('$0.00', 'No unpaid invoices', 'No jobs today');
  await app.tap('Customers');
  await app.sees('No customers yet');
  await app.tap('Jobs');
  await app.sees('No jobs yet');
  await app.tap('Money');
  await app.sees('No invoices yet');
});

test('check 6: a quote of 2 × 50.00 taxed at 10% and 20.00 untaxed totals 130.00', async ({
  app,
}) => {
  await onboard(app, { 'Tax rate': '10' });
  await app.tap('New', 'Quote');
  await enterStandardLines(app);
  await app.seesFact('Subtotal', '$120.00');
  await app.seesFact('Total', '$130.00');
});

test('check 7: an accepted quote converts to the next invoice, Unpaid, with the same lines', async ({
  app,
}) => {
  await app.seed(async (book) => {
    const customer = await book.customer();
    await book.invoice(customer, [line(900)]);
    await book.quote(customer, standardLines(book));
  });
  await app.open();
  await app.tap('Money', 'Quotes', /Q-0001/, 'Accept', 'Convert to invoice');
  await app.sees(
    'Invoice INV-0002',
    'Unpaid',
    'Labour',
    /^2 × \$50\.00/,
    'Permit',
    /^1 × \$20\.00/,
  );
  await app.seesFact('Total', '$130.00');
});

test('check 8: 60.00 on a 130.00 invoice leaves 70.00, and 80.00 is refused', async ({ app }) => {
  await app.seed(async (book) => book.invoice(await book.customer(), standardLines(book)));
  await app.open();
  await app.tap(/^Owed to you/, /INV-0001/, 'Record payment');
  await app.fill({ Amount: '60.00' });
  await app.tap('Save');
  await app.sees('Part paid');
  await app.seesFact('Balance', '$70.00');

  await app.tap('Record payment');
  await app.fill({ Amount: '80.00' });
  await app.tap('Save');
  await app.sees('This is more than the $70.00 left to pay.');
  await expect(app.field('Amount')).toHaveValue('80.00');
  await app.tap('Back', 'Discard');
  await app.seesFact('Balance', '$70.00');
});

test('check 10: the invoice PDF has the logo, totals and number, and is shared', async ({
  app,
  page,
}) => {
  await onboard(app, { 'Tax rate': '10' }, { logo: true });
  await app.tap('New', 'Invoice');
  await pickNewCustomer(app, 'Dana Sample');
  await enterStandardLines(app);
  await app.tap('Issue invoice');
  await app.sees('Invoice INV-0001');
  await app.tap('Preview');

  const preview = page.frameLocator('iframe[title=Preview]');
  await expect(preview.getByAltText('Logo')).toBeVisible();
  await expect(preview.locator('body')).toContainText(/INV-0001[^]*Total due\s+\$130\.00/);

  const { name, bytes } = await app.shared('Share');
  const pdf = await readPdf(bytes);
  expect(name).toBe('INV-0001.pdf');
  expect(pdf.text).toMatch(/INV-0001[^]*Dana Sample[^]*\$120\.00[^]*\$10\.00[^]*\$130\.00/);
  expect(pdf.images).toBe(1);
});

test('check 12: a job, a quote and a payment all save while offline', async ({ app, context }) => {
  await onboard(app, { 'Tax rate': '10' });
  await context.setOffline(true);

  await app.tap('New', 'Job');
  await pickNewCustomer(app, 'Dana Sample');
  await app.fill({ Title: 'Clear the drain' });
  await app.tap('Save');
  await app.sees('Enquiry');
  await app.tap('Quote');
  await enterStandardLines(app);
  await app.tap('Issue quote', 'Accept', 'Convert to invoice', 'Record payment', 'Save');
  await app.seesFact('Balance', '$0.00');

  await context.setOffline(false);
  await app.open('/customers');
  await app.tap(/^Dana Sample/);
  await app.sees(
    'Job added: Clear the drain',
    'Quote Q-0001 issued',
    'Payment received for INV-0001',
  );
});
