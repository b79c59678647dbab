import { expect, test, type App } from '../support/app';
import { onboard, pickNewCustomer } from '../support/steps';
import { sign } from '../support/touch';
import { enterLines, morningsIn, reportHas, seesFacts, sharesPdf } from './steps';

test.use({ locale: 'en-CA', timezoneId: 'America/Regina' });

const morning = morningsIn('-06:00');

async function payInFull(app: App) {
  await app.tap('Record payment', 'Save');
  await app.seesFact('Balance', '$0.00');
}

test('a Canadian renovator’s month: GST and PST, a deposit, a stage and extra work', async ({
  app,
}) => {
  test.slow();
  await morning(app, '03-01');
  await onboard(app, { 'Business name': 'Sample Renovations', 'Tax rate': '5' });
  await app.tap('Settings', /^Tax/, /^GST/, /^Add a second tax/);
  await app.fill({ Name: 'GST', 'Second name': 'PST', 'Second rate': '6' });
  await app.tap('Save');
  await app.sees('GST 5% + PST 6%');

  await app.tap('Back', 'Back', 'New', 'Job');
  await pickNewCustomer(app, 'Noor Sample');
  await app.fill({ Title: 'Bathroom' });
  await app.tap('Add their phone and address');
  await app.fill({ Phone: '306 555 0143', 'Billing address': '22 Prairie Crescent' });
  await app.tap('Save', '22 Prairie Crescent');
  await app.tap('Save', 'Quote');
  await enterLines(
    app,
    ['Demolition', '1', '1800'],
    ['Tiling, per sq ft', '240', '18.75'],
    ['Fixtures, fitted', '1', '6200'],
  );
  await app.tap('Add a discount');
  await app.fill({ Discount: '500' });
  // 12,000.00 after the discount, with 600.00 GST and 720.00 PST
  await app.seesFact('Total', '$13,320.00');
  await app.tap('Issue quote');
  await app.sees('Quote Q-0001');

  await morning(app, '03-03');
  await app.tap('Jobs', /^Bathroom/, /^Quote Q-0001/, 'Sign');
  await sign(app);
  await app.tap('Sign and accept');
  await app.sees('Accepted');
  await sharesPdf(app, /Accepted by\s+Noor Sample[^]*GST 5%.*\$600\.00[^]*PST 6%.*\$720\.00/);
  await app.tap('Deposit');
  await app.fill({ Percentage: '25' });
  await app.tap('Issue invoice');
  await sharesPdf(app, /Deposit: 25% of Q-0001[^]*\$150\.00[^]*\$180\.00[^]*\$3,330\.00/);
  await payInFull(app);
  await app.tap(/^Bathroom/, 'Schedule', 'Monday, March 8', 'Save');
  await app.control('Start').waitFor();

  await morning(app, '03-08');
  await app.tap(/^Bathroom/, 'Start');
  await app.control('Status: In progress').waitFor();

  await morning(app, '03-16');
  await app.sees('In progress');
  await expect(app.text('Late')).toHaveCount(0);
  await app.tap(/^Bathroom/, /^Quote Q-0001/, 'Next stage', 'An amount');
  await app.fill({ Description: 'Tiling done', 'Amount, including tax': '5550' });
  await app.tap('Issue invoice');
  await payInFull(app);
  await app.tap(/^Bathroom/, 'Quote');
  await enterLines(app, ['Replace rotten subfloor', '1', '850']);
  await app.tap('More actions', /^Accept/);
  await app.sees('Quote Q-0002', 'Accepted');
  await app.tap('Back');
  await seesFacts(app, {
    Quoted: '$14,263.50',
    Billed: '$8,880.00',
    Paid: '$8,880.00',
    'Left to bill': '$5,383.50',
  });

  await morning(app, '03-26');
  await app.tap(/^Bathroom/, 'Complete');
  await app.control('Status: Completed').waitFor();
  await app.tap('Invoice', 'Issue invoice');
  await sharesPdf(app, /Less INV-0001.*\$3,000\.00[^]*Less INV-0002.*\$5,000\.00[^]*\$4,440\.00/);
  await app.tap('Back', 'Invoice', 'Issue invoice');
  await sharesPdf(app, /INV-0004[^]*subfloor[^]*\$42\.50[^]*\$51\.00[^]*\$943\.50/);
  await app.tap('Back');
  await seesFacts(app, { Billed: '$14,263.50', 'Left to bill': '$0.00' });

  await morning(app, '03-31');
  await app.sees('$5,383.50', '2 unpaid invoices');
  await app.tap('Money', 'Reports');
  await reportHas(app, 'Tax by invoice date', 'GST 5%,642.50,12850.00', 'PST 6%,771.00,12850.00');
  await reportHas(app, 'Tax by payment date', 'GST 5%,400.00,8000.00', 'PST 6%,480.00,8000.00');
});
