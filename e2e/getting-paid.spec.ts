import { line } from '../testing/book';
import { expect, test } from './support/app';
import { readPdf } from './support/pdf';
import { sign } from './support/touch';

const JANUARY = { issueDate: '2027-01-05' };

test('taps: an unpaid invoice is paid in full in 4', async ({ app }) => {
  await app.seed(async (book) => book.invoice(await book.customer(), [line(9000)]));
  await app.open();
  await app.tap(/^Owed to you/, /INV-0001/, 'Record payment', 'Save');
  await app.seesFact('Balance', '$0.00');
  expect(app.taps).toBeLessThanOrEqual(4);
});

test('a payment too large for one invoice goes on, as typed, to cover the next', async ({
  app,
}) => {
  const id = await app.seed(async (book) => {
    const customer = await book.customer();
    await book.invoice(customer, [line(9000)], JANUARY);
    return book.invoice(customer, [line(5000)]);
  });
  await app.open(`/document/${id}`);
  await app.tap('Record payment');
  await app.fill({ Amount: '100' });
  await app.tap(/^Pay several invoices/);
  await expect(app.field('Invoice INV-0002')).toHaveValue('10.00');
  await app.tap('Save');
  await app.seesFact('Balance', '$40.00');
});

test('a part payment also keeps its amount when it is spread over several', async ({ app }) => {
  const id = await app.seed(async (book) => {
    const customer = await book.customer();
    await book.invoice(customer, [line(1000)], JANUARY);
    return book.invoice(customer, [line(5000)]);
  });
  await app.open(`/document/${id}`);
  await app.tap('Record payment');
  await app.fill({ Amount: '30.005' });
  await app.tap(/^Pay several invoices/);
  await app.sees('Use at most 2 decimals.', /^Not saved/);
  await app.fill({ Amount: '30' });
  await app.tap(/^Pay several invoices/);
  await expect(app.field('Invoice INV-0002')).toHaveValue('20.00');
  await expect(app.field('Amount')).toHaveValue('30.00');
});

test('a payment spread by hand stays so when its amount is corrected', async ({ app }) => {
  const customerId = await app.seed(async (book) => {
    const customer = await book.customer();
    for (const cents of [9000, 5000, 7000]) await book.invoice(customer, [line(cents)]);
    return customer;
  });
  await app.open(`/customer/${customerId}`);
  await app.tap('Record payment');
  await app.fill({ 'Invoice INV-0002': '1' });
  await app.tap('Oldest first');
  await expect(app.field('Invoice INV-0002')).toHaveValue('50.00');

  await app.fill({ 'Invoice INV-0001': '5' });
  await app.tap('Save');
  await app.sees('The amounts on the invoices add up to $125.00.');
  await app.fill({ 'Invoice INV-0001': '' });
  await app.sees('These add up to $120.00.');
  await expect(app.text(/\$125\.00/)).toHaveCount(0);
  // Real keys would race the field, which selects its text a moment after it takes the focus.
  for (const Amount of ['', '1', '12', '120']) await app.fill({ Amount });
  await app.tap('Save');
  await app.sees('Payment received for INV-0002, INV-0003');
});

test('taps: an overdue invoice is chased in 3', async ({ app }) => {
  await app.seed(async (book) => {
    const customer = await book.customer('Dana Sample', {
      phone: '(202) 555-0143',
      email: 'dana@example.com',
    });
    await book.invoice(customer, [line(9000)], JANUARY);
    await book.quote(customer, [line(500)]);
  });
  await app.open();
  await app.tap(/^Chase 1 overdue/, /INV-0001/, 'Text');
  await app.sees('Chased Mar 10, 2027');
  expect(app.taps).toBeLessThanOrEqual(3);

  await app.tap('Unanswered quotes', /Q-0001/);
  await app.fill({ Message: 'Tap & sink?' });
  await app.tap('Email');
  await app.sees('Chased Mar 10, 2027');
  const [text, email] = await app.openedLinks();
  expect(decodeURIComponent(text)).toMatch(
    /^sms:2025550143\?[^]*\$90\.00 is still to pay on invoice INV-0001/,
  );
  expect(email).toMatch(/^mailto:dana@example.com\?subject=.*Q-0001&body=Tap%20%26%20sink%3F$/);
});

test('two-part rates, a customer’s own rate, inclusive prices and the price list', async ({
  app,
}) => {
  await app.seed(async (book) =>
    book.invoice(await book.customer(), [line(700, null, 1, 'Tile spacers')]),
  );
  await app.open('/settings');
  await app.tap(/^Tax/, 'Add tax rate', /^Add a second tax/, 'Save');
  await app.sees('Enter a percentage from 0 to 100.');
  await app.fill({ Name: 'GST', Rate: '5', 'Second name': 'PST', 'Second rate': '6' });
  await app.tap('Save', 'My prices include tax');
  await expect(app.control('My prices include tax')).toBeChecked();
  await app.tap('Back', /^Price list/, 'Add item', 'GST 5% + PST 6%');
  await app.fill({ Description: 'Tiling, per day', 'Unit price': '444' });
  await app.tap('Save');
  await app.sees('Including GST 5% + PST 6%');

  await app.open('/customers');
  await app.tap(/^Dana Sample/, 'Edit', 'More', 'GST 5% + PST 6%', 'Save');
  await app.sees('Owes');
  await app.tap('Back', 'Money', 'New invoice', /^Customer:/, /^Dana Sample/);
  await expect(app.control('GST 5% + PST 6%')).toBeChecked();
  await app.fill({ Description: 'til' });
  await app.sees('Tile spacers', 'Used before');
  await app.tap(/^Tiling, per day/);
  await app.seesFact('Includes GST 5%', '$20.00');
  await app.seesFact('Includes PST 6%', '$24.00');
  await app.seesFact('Total', '$444.00');
});

test('a signed quote is billed as a deposit, a stage and a final invoice', async ({ app }) => {
  const id = await app.seed(
    async (book) => book.quote(await book.customer(), [line(200_000, book.tax)]),
    { business: { paymentLink: 'pay.example.com/{amount}' } },
  );
  await app.open(`/document/${id}`);
  await app.tap('Sign');
  await sign(app);
  await app.tap('Sign and accept');
  await app.sees('Accepted');
  expect((await readPdf((await app.shared('Share')).bytes)).text).toMatch(
    /Accepted by\s+Dana Sample/,
  );
  await app.tap('Create job', 'Save', 'Deposit');
  await app.fill({ Percentage: '30' });
  await app.seesFact('Total', '$660.00');
  await app.tap('Issue invoice', 'Pay code');
  await app.sees('https://pay.example.com/660.00');
  await app.tap('Record payment', 'Save');
  await app.seesFact('Balance', '$0.00');

  await app.tap('Back', 'Next stage', 'An amount');
  await app.fill({ 'Amount, including tax': '1600' });
  await app.tap('Issue invoice');
  await app.sees('Only $1,540.00 is left to bill.');
  await app.fill({ 'Amount, including tax': '1000' });
  await app.tap('Issue invoice');
  await app.sees('Invoice INV-0002', 'Unpaid');
  await app.tap(/^Labour/);
  await app.seesFact('Billed', '$1,660.00');
  await app.seesFact('Paid', '$660.00');
  await app.seesFact('Left to bill', '$540.00');

  await app.tap(/^Quote Q-0001/, 'Convert to invoice');
  await app.seesFact('Less INV-0001', '-$600.00');
  await app.seesFact('Total', '$540.00');
});

test('an opening balance, lump sum, credit, refund and write-off all reach the statement', async ({
  app,
}) => {
  const customerId = await app.seed(async (book) => {
    const id = await book.customer();
    await book.invoice(id, [line(4000, book.tax), line(2000, book.tax, 1, 'Valve')], JANUARY);
    await book.invoice(id, [line(8000)], { issueDate: '2027-02-01' });
    return id;
  });
  await app.open(`/customer/${customerId}`);
  await app.tap('More actions', /^Add opening balance/);
  await app.fill({ 'Amount owed': '25' });
  await app.tap('Save', 'Record payment', 'Check');
  await app.fill({ Amount: '100' });
  await expect(app.field('Invoice INV-0002')).toHaveValue('34.00');
  await app.fill({ 'Invoice INV-0002': '30', 'Opening balance': '4' });
  await app.tap('Save');
  await app.sees('Payment received for INV-0001, INV-0002, opening balance');

  await app.tap('Documents', /^Invoice INV-0001/);
  await app.sees('Create receipt');
  await app.tap('More actions', 'Credit note', 'Valve');
  await app.seesFact('Total', '$22.00');
  await app.tap('Issue credit note');
  await app.sees('Credit note CN-0001');
  expect((await readPdf((await app.shared('Share')).bytes)).text).toMatch(
    /CN-0001[^]*INV-0001[^]*Valve[^]*\$22\.00/,
  );
  await app.tap('Back', 'Record refund', 'Save');
  await app.seesFact('Refunded', '$22.00');

  await app.tap('Back', /^Invoice INV-0002/);
  await app.seesFact('Balance', '$50.00');
  await app.tap('More actions', 'Write off', 'Save', /^Written off/, 'Undo write-off');
  await app.seesFact('Balance', '$50.00');
  await app.tap('More actions', 'Write off');
  await app.fill({ Amount: '20' });
  await app.tap('Save');
  await app.seesFact('Balance', '$30.00');

  await app.tap('Back', 'Timeline');
  await app.sees(
    'Opening balance added',
    'Credit note CN-0001 issued',
    'Invoice INV-0001 refunded',
    'Invoice INV-0002 written off',
  );
  await app.tap(
    'More actions',
    'Statement',
    /^Period/,
    'Other dates',
    /^From/,
    'Next month',
    'Monday, February 1',
  );
  await app.seesFact('Opening balance', '$66.00');
  await app.seesFact('Closing balance', '$51.00');
  const { text } = await readPdf((await app.shared('Preview and share', 'Share')).bytes);
  expect(text).toMatch(
    /INV-0002[^]*brought forward[^]*check[^]*CN-0001[^]*Refund[^]*Written off[^]*Balance due\s+\$51\.00/,
  );
});

test('a statement’s named periods end today at the latest', async ({ app }) => {
  const customerId = await app.seed((book) => book.customer());
  await app.open(`/statement?customerId=${customerId}`);
  await app.sees('Last 3 months', 'Jan 1, 2027 to Mar 10, 2027');
  await app.tap(/^Period/, 'Last month');
  await app.sees('Feb 1, 2027 to Feb 28, 2027');
  await app.tap(/^Period/, 'This month');
  await app.sees('Mar 1, 2027 to Mar 10, 2027');
});

test('each report shows its figures, opens their records and exports them', async ({ app }) => {
  await app.seed(async (book) => {
    const customer = await book.customer('=Dana Sample');
    await book.pay(await book.invoice(customer, [line(10_000, book.tax)], JANUARY), 5500);
    await book.acceptedQuote(customer, [line(300)]);
  });
  await app.open('/money');
  await app.tap('Reports');
  for (const [title, figure, record, row] of [
    ['Invoiced and received', /^Received \$55\.00/, /^Payment/, 'March 2027,0.00,55.00'],
    ['Aged debt', /^31–60 days late/, /^INV-0001/, '31–60 days late,1,55.00'],
    ['Best customers', /Dana Sample \$110\.00/, /^INV-0001/, "'=Dana Sample"],
    ['Quote win rate', /^Accepted/, /^Q-0001/, 'Accepted,1,3.00'],
    ['Tax by invoice date', /^Tax \$10\.00/, /^INV-0001/, 'Sales tax 10%,10.00,100.00'],
    ['Tax by payment date', /^Tax \$5\.00/, /^Payment · INV-0001/, 'Sales tax 10%,5.00,50.00'],
  ]) {
    await app.tap(new RegExp(`^${title}`), figure);
    await app.sees(record);
    expect((await app.shared('Back', 'Export CSV')).bytes.toString()).toContain(row);
    await app.tap('Back');
  }
});
