import { saveDraft } from '../src/core/billing/drafts';
import { line } from '../testing/book';
import { expect, test } from './support/app';
import { readPdf } from './support/pdf';
import { enterStandardLines, onboard, pickNewCustomer } from './support/steps';

test('taps: first launch to a shared invoice takes at most 10', async ({ app }) => {
  await onboard(app);
  await app.tap('New', 'Invoice');
  await pickNewCustomer(app, 'Dana Sample');
  await app.fill({ Description: 'Clear the drain', 'Unit price': '$ 80' });
  await expect(app.control('Taxable')).toHaveCount(0);
  expect((await app.shared('Issue invoice', 'Share')).name).toBe('INV-0001.pdf');
  expect(app.taps).toBeLessThanOrEqual(10);
});

test('bad input is marked beside its field, kept as typed, and not saved', async ({ app }) => {
  await app.open();
  await app.tap('Save and start');
  await app.sees('Enter your business name.');
  await app.fill({ 'Business name': 'Sample Plumbing', 'Tax rate': '120' });
  await app.tap('Save and start');
  await app.sees('Enter a percentage from 0 to 100.');
  await app.pick('Add a logo', {
    name: 'bad.png',
    mimeType: 'image/png',
    buffer: Buffer.from('no'),
  });
  await app.sees(/could not be read as a picture/);
  await app.tap('OK');
  await app.fill({ 'Tax rate': '10%' });
  await app.tap('Save and start', 'New', 'Invoice', 'Issue invoice');
  await app.sees('Choose a customer.');

  await pickNewCustomer(app, 'Dana Sample');
  await app.fill({ Description: 'Labour', Quantity: '0', 'Unit price': '12.3456' });
  await app.tap('Add line');
  await app.sees('Use at most 2 decimals.', 'Enter a quantity above 0, up to 99,999.');
  await app.tap('Issue invoice', 'Back', 'Keep editing');
  await expect(app.field('Unit price')).toHaveValue('12.3456');

  await app.fill({ Quantity: '.5' });
  await expect(app.text('Enter a quantity above 0, up to 99,999.')).toHaveCount(0);
  await app.sees('Use at most 2 decimals.');
  await app.fill({ 'Unit price': '47,50' });
  await app.tap('Add a discount');
  await app.fill({ Discount: '30' });
  await app.sees('The discount cannot be more than the subtotal.');
  await app.tap('%');
  await app.seesFact('Discount 30%', '-$7.13');
  await expect(app.text('The discount cannot be more than the subtotal.')).toHaveCount(0);
  await app.fill({ Discount: '20' });
  await app.seesFact('Total', '$20.90');
  await app.tap('Issue invoice');
  await app.sees('Invoice INV-0001', '$20.90');
});

test('a draft saves itself, its lines reorder, and sharing it offers to issue it', async ({
  app,
  page,
}) => {
  await app.seed((book) => book.customer());
  await app.open('/money');
  await app.tap('New invoice', 'Back');
  await app.sees('No invoices yet');

  await app.tap('New invoice', /^Customer:/, /^Dana Sample/);
  await enterStandardLines(app);
  await app.tap('Move up', 'Back', /^Dana Sample/);
  await app.fill({ Notes: 'Mind the dog' });
  await app.sees('Saved');
  await page.reload();
  await expect(app.field('Notes')).toHaveValue('Mind the dog');

  await app.tap('Preview');
  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    /DRAFT[^]*Permit[^]*Labour/,
  );
  const { name, bytes } = await app.shared('Share', /^Issue and share/);
  expect(name).toBe('INV-0001.pdf');
  expect((await readPdf(bytes)).text).not.toContain('DRAFT');
  await app.tap('Back');
  await app.sees('Invoice INV-0001', 'Unpaid');
});

test('Print opens the print dialog on the page itself', async ({ app, page }) => {
  const id = await app.seed(async (book) => book.invoice(await book.customer(), [line(100)]));
  await page.addInitScript('window.print = () => { top.printed = document.body.textContent }');
  await app.open(`/document/preview?id=${id}`);
  await app.tap('Print');
  await expect.poll(() => page.evaluate('window.printed')).toContain('INV-0001');
});

test('decline, duplicate, edit before invoicing, amend, correct, void and delete a draft', async ({
  app,
}) => {
  const id = await app.seed(async (book) => book.quote(await book.customer(), [line(10_000)]));
  await app.open(`/document/${id}`);
  await app.tap('More actions', 'Decline');
  await app.sees('Declined');
  await app.tap('More actions', 'Duplicate');
  await app.sees('Draft quote');
  await app.tap('More actions', /^Accept/);
  await app.sees('Quote Q-0002', 'Accepted');
  await app.tap('Create job', 'Save');
  await expect(app.control('Create job')).toHaveCount(0);

  await app.tap('More actions', 'Edit before invoicing', /^Labour 1 ×/);
  await app.fill({ 'Unit price': '110' });
  await app.tap('Issue invoice');
  await app.sees('Unpaid', '$110.00');
  await app.tap(
    'More actions',
    'Edit notes or due date',
    /^Due date/,
    'Wednesday, March 31',
    'Save',
  );
  await app.seesFact('Due', 'Mar 31, 2027');

  await app.tap('More actions', /^Correct/);
  await app.sees('Issuing this voids INV-0001.');
  await app.tap('Issue invoice');
  await app.sees('Invoice INV-0002', 'Void');
  await app.tap('More actions', 'Void');
  await app.sees('Void INV-0002?');
  await app.tap('Void');
  await app.seesFact('Voided', 'Mar 10, 2027');
  await app.tap('More actions', 'Duplicate');
  await app.sees('Draft invoice');
  await app.tap('More actions', 'Delete draft');
  await app.sees('Delete this draft?');
  await app.tap('Delete draft');
  await app.sees('Invoice INV-0002');

  await app.open('/money');
  await app.tap('Void');
  await expect(app.control(/^Dana Sample/)).toHaveCount(2);
  await app.tap('Draft');
  await app.sees('No invoices match');
});

test('a double tap records one payment, and deleting it voids its receipt', async ({ app }) => {
  const id = await app.seed(async (book) => book.invoice(await book.customer(), [line(9000)]));
  await app.open(`/document/${id}`);
  await app.tap('Record payment', 'Cash');
  await app.fill({ Amount: '30' });
  await app.control('Save').evaluate((button) => [button.click(), button.click()]);
  await app.seesFact('Balance', '$60.00');

  await app.tap(/^Cash Mar/, 'Create receipt');
  await app.sees('Receipt REC-0001');
  await app.tap('Back', 'Delete payment');
  await app.sees('$30.00 will be owed again, and receipt REC-0001 will be void.');
  await app.tap('Delete payment');
  await app.sees('Unpaid', '$90.00');
  await app.open('/money?type=receipt');
  await expect(app.control(/REC-0001.*Void/)).toBeVisible();
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('the locale sets currency and paper, and Settings shape the next invoice', async ({
    app,
  }) => {
    await onboard(app);
    await app.tap('Settings', /^Numbering/);
    await app.fill({ 'Invoice prefix': '2027/', 'Next invoice': '482' });
    await app.tap('Save', /^Getting paid/);
    await app.fill({ 'Payment terms': '30', 'How to pay': 'IBAN DE00 0000' });
    await app.tap('Save', /^Business profile/);
    await app.fill({ 'Tax ID': 'DE000', 'Printed as': 'USt-IdNr.', 'Licence number': 'L-77' });
    await app.tap('Save', /^Documents/, 'Teal');
    await app.fill({ 'Invoice title': 'Rechnung', 'Invoice terms': 'Parts stay ours until paid.' });
    await app.tap('Save');
    await app.sees('Numbering');
    await app.tap('Back', 'New', 'Invoice');
    await pickNewCustomer(app, 'Jörg Sample');
    await app.tap('More');
    await app.fill({
      Description: 'Bad',
      'Unit price': '1.250',
      'Site address': 'Hofweg 2',
      'Customer’s order reference': 'PO-9',
    });
    await app.tap(/^Date of supply/, 'Today');

    const { name, bytes } = await app.shared('Issue invoice', 'Share');
    const { text, pages } = await readPdf(bytes);
    expect(name).toBe('2027-0482.pdf');
    expect(Math.round(pages[0].width)).toBe(595);
    for (const printed of [
      'Rechnung',
      '2027/0482',
      '1.250,00',
      '9. Apr. 2027',
      'IBAN DE00',
      'USt-IdNr.: DE000',
      'L-77',
      'Hofweg 2',
      'PO-9',
      'Date of supply',
      'Parts stay ours',
    ]) {
      expect(text).toContain(printed);
    }
  });
});

test('a form reopened the instant it closes starts from what was just saved', async ({ app }) => {
  await onboard(app);
  await app.tap('Settings', /^Numbering/);
  await app.fill({ 'Next invoice': '482' });
  // No tap is reliably quick enough, so the page saves and reopens by itself.
  await app.control('Save').evaluate(
    (save) =>
      new Promise((reopened) => {
        const watcher = new MutationObserver(() => {
          if (save.isConnected) return;
          watcher.disconnect();
          const rows = [...document.querySelectorAll('button')];
          reopened(rows.find((row) => row.textContent.startsWith('Numbering')).click());
        });
        watcher.observe(document.body, { childList: true, subtree: true });
        save.click();
      }),
  );
  await expect(app.field('Next invoice')).toHaveValue('482');
});

test('a second tab says why it cannot open', async ({ app, context }) => {
  await onboard(app);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/open in another tab/)).toBeVisible({ timeout: 90_000 });
});

test('a discount that makes no sense in yen is kept for the % that follows', async ({ app }) => {
  await app.seed((book) => book.customer(), { business: { currency: 'JPY' } });
  await app.open();
  await app.tap('New', 'Invoice', 'Add a discount');
  await app.fill({ 'Unit price': '8000', Discount: '2.5' });
  await app.tap('%');
  await app.seesFact('Discount 2.5%', '-¥200');
  await app.tap('JPY');
  await app.sees('Use a whole number.');
  await app.tap('%');
  await app.seesFact('Total', '¥8,580');
  await app.sees('Saved');
});

test('a deposit typed as a percentage can become an amount', async ({ app }) => {
  const id = await app.seed(async (book) =>
    book.acceptedQuote(await book.customer(), [line(200_000)]),
  );
  await app.open(`/document/stage?id=${id}`);
  await app.fill({ Percentage: '500' });
  await app.sees('Only $2,000.00 is left to bill.');
  await app.tap('An amount');
  await app.seesFact('Total', '$500.00');
  await app.tap('Issue invoice');
  await app.sees('Invoice INV-0001', '$500.00');
});

test('the hundredth line says that it is the last', async ({ app }) => {
  const lines = Array.from({ length: 99 }, () => line(100));
  const id = await app.seed((book) => book.write(saveDraft, { type: 'invoice', lines }));
  await app.open(`/document/edit?id=${id}`);
  await app.tap('Add line');
  await app.fill({ Description: 'Permit' });
  await app.sees('Saved', 'There can be at most 100 lines.');
  await expect(app.control('Add line')).toHaveCount(0);
  await app.tap('Remove line');
  await expect(app.control('Add line')).toBeVisible();
});
