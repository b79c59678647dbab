import type { Locator } from '@playwright/test';
import { saveCampaign } from '../src/core/campaigns/campaigns';
import { saveLead } from '../src/core/contacts/leads';
import { saveFollowUp } from '../src/core/follow-ups/follow-ups';
import { expect, test, type App } from './support/app';
import { trace } from './support/touch';

const LEE = { name: 'Lee Sample', phone: '202 555 0111', estValueCents: 120_000 };

const column = (app: App, stage: string) =>
  app.page.getByRole('group', { name: stage, exact: true });

/** Takes a card with one finger, waits at the right edge for a column, and drops it there. */
async function dragCard(app: App, part: Locator, stage: string, { holdMs = 0 } = {}) {
  const { page } = app;
  await part.tap({ trial: true });
  const grip = await part.boundingBox();
  const session = await page.context().newCDPSession(page);
  const y = grip.y + grip.height / 2;
  const touch = (type, x?: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y }] : [] });
  const start = grip.x + grip.width / 2;
  const nearEdge = page.viewportSize().width - 42;

  await touch('touchStart', start);
  await page.waitForTimeout(holdMs);
  for (let x = start + 10; x < nearEdge; x += 10) await touch('touchMove', x);
  await touch('touchMove', nearEdge);
  const left = async () => (await column(app, stage).boundingBox()).x;
  await expect.poll(left, { intervals: [30] }).toBeLessThan(260);
  await touch('touchMove', 200);
  await touch('touchMove', Math.max(80, (await left()) + 40));
  // Lifting a moving finger starts a fling, and Chromium swallows the tap that follows one.
  await page.waitForTimeout(200);
  await touch('touchEnd');
}

test('taps: a new enquiry is saved from Home in 3', async ({ app }) => {
  await app.seed(async () => undefined);
  await app.open();
  await app.tap('New', 'Lead');
  await app.fill({ Name: 'Lee Sample', Phone: '202 555 0111' });
  await app.tap('Save');
  await app.sees('Lee Sample', 'Convert to customer');
  expect(app.taps).toBe(3);
});

test('check 2: a lead with only a name is asked for a phone or an email', async ({ app }) => {
  await app.seed(async () => undefined);
  await app.open('/leads');
  await app.sees('No leads yet');
  await app.tap('Add lead');
  await app.fill({ Name: 'Lee Sample' });
  await app.tap('Save');
  await app.sees('Enter a phone or an email.');
  await expect(app.field('Name')).toHaveValue('Lee Sample');
  await app.tap('Back', 'Discard');
  await app.sees('No leads yet');
});

test('check 3: the duplicate warning lists the customer with that email', async ({ app }) => {
  await app.seed((book) => book.customer('Dana Sample', { email: 'user@example.com' }));
  await app.open();
  await app.tap('New', 'Lead');
  await app.fill({ Name: 'D. Sample', Email: 'user@example.com' });
  await app.tap('Save');
  await app.sees('Possible duplicate', 'Dana Sample · Customer · Same email');

  await app.tap(/^Open existing/);
  await app.sees('Dana Sample', 'Payments');
  await app.tap('Back', 'Save', 'Save anyway');
  await app.tap('Convert to customer', /^Link to Dana Sample/, 'Open customer');
  await app.sees('Dana Sample', 'Converted to a customer');
});

test('check 4: dragging a lead from New to Qualified moves it and logs it', async ({ app }) => {
  await app.seed(async (book) => {
    const leadId = await book.write(saveLead, LEE);
    await book.write(saveFollowUp, { owner: { leadId }, dueOn: '2027-03-11', dueTime: '09:00' });
  });
  await app.open('/leads');
  await app.tap('Board');
  await expect(column(app, 'New')).toContainText('1 lead · $1,200.00');
  await app.sees('$1,200.00 · Added today', /^Tomorrow, 9:00/);

  await dragCard(app, app.page.getByRole('img', { name: 'Drag Lee Sample' }), 'Qualified');
  await expect(column(app, 'Qualified')).toContainText(/1 lead · \$1,200\.00.*Lee Sample/);
  await expect(column(app, 'New')).toContainText('0 leads · $0.00');
  await app.tap(/^Lee Sample/);
  await app.sees('Qualified', 'Moved from New to Qualified');

  await app.tap('Back', 'Move Lee Sample to', 'Won', 'Convert to customer');
  await column(app, 'Won').scrollIntoViewIfNeeded();
  await expect(column(app, 'Won').getByRole('img', { name: 'Converted and locked' })).toBeVisible();
});

test('a swipe across a card scrolls the board, and holding it first drags it', async ({
  app,
  page,
}) => {
  await app.seed((book) => book.write(saveLead, LEE));
  await app.open('/leads?view=board');
  const card = app.control(/^Lee Sample/);
  const { x, y } = await card.boundingBox();
  await trace(
    app,
    [160, 130, 100, 70, 40].map((across) => ({ x: x + across, y: y + 20 })),
  );
  await expect.poll(async () => (await card.boundingBox()).x).toBeLessThan(x - 50);
  await expect(column(app, 'New')).toContainText('1 lead');

  await page.reload();
  await dragCard(app, card, 'Qualified', { holdMs: 700 });
  await expect(column(app, 'Qualified')).toContainText(/1 lead.*Lee Sample/);
});

test('check 5: converting makes a linked customer and locks the lead to Won', async ({ app }) => {
  const id = await app.seed((book) =>
    book.write(saveLead, { ...LEE, stage: 'Qualified', tags: ['Landlord'] }),
  );
  await app.open(`/lead/${id}`);
  await app.tap('Convert to customer');
  await app.sees('Won', 'Converted and locked');
  await expect(app.control(/^Stage|^Convert/)).toHaveCount(0);

  await app.tap('Open customer');
  await app.sees('Lee Sample', 'Payments', 'Landlord', 'Moved from Qualified to Won');
  await app.tap(/^Converted to a customer/);
  await app.sees('Converted and locked');
});

test('an enquiry is filled from contacts, reached, noted, quoted and counted', async ({
  app,
  page,
}) => {
  await app.seed(async (book) => {
    await book.write(saveLead, {
      ...LEE,
      campaignId: await book.write(saveCampaign, { name: 'Van sign' }),
    });
  });
  await page.addInitScript(() => {
    window.prompt = () => 'Inés Sample, 202 555 0122, ines@example.com, 3 Elm Court';
  });
  await app.open('/leads');
  await app.tap('Add lead', 'Fill from contacts', 'More');
  await app.fill({
    'What they need': 'New boiler',
    'Estimated value': '2400',
    Source: 'Letterbox',
  });
  await app.tap(/^Campaign:/);
  await app.fill({ 'Search or type a new campaign': 'Spring flyers' });
  await app.tap('Add “Spring flyers”');
  await app.control('Campaign: Spring flyers').waitFor();
  await app.tap('Add tags');
  await app.fill({ 'New tag': 'Urgent' });
  await app.tap('Done', 'Save');
  await app.seesFact('Campaign', 'Spring flyers');

  await app.tap('Call', 'Text', 'Email', 'Directions');
  expect(await app.openedLinks()).toEqual([
    'tel:2025550122',
    'sms:2025550122',
    'mailto:ines@example.com',
    expect.stringContaining('3%20Elm%20Court'),
  ]);

  await app.tap('Log call', 'No answer', 'Save', 'Add note');
  await app.fill({ Note: 'Gate code 1234' });
  await app.tap('Save', /^Gate code/);
  await app.fill({ Note: 'Gate code 4321' });
  await app.tap('Save', /^No answer/, 'Delete call', 'Delete call');
  await app.sees('Gate code 4321');
  await expect(app.text('No answer')).toHaveCount(0);

  await app.tap('Quote');
  await app.fill({ Description: 'Boiler', 'Unit price': '2400' });
  await app.tap('Issue quote');
  await app.sees('Quote Q-0001');
  await app.tap('Back', 'Quotes');
  await app.sees('Proposal', 'Quote Q-0001');
  await app.tap(/^Stage/, 'Won', 'Not yet', 'Back');

  const listed = (count: number) => expect(app.control(/^(Inés|Lee) Sample/)).toHaveCount(count);
  for (const [filter, option] of [
    ['Stage', 'Won'],
    ['Tag', 'Urgent'],
    ['Campaign', 'Spring flyers'],
  ]) {
    await listed(2);
    await app.tap(filter, option);
    await listed(1);
    await app.sees('Inés Sample');
    await app.tap(option, `Any ${filter.toLowerCase()}`);
  }
  await app.fill({ 'Search leads': 'INES' });
  await listed(1);

  await app.tap('Organise', 'Campaigns', /^Spring flyers/);
  await app.seesFact('Won value', '$2,400.00');
  await app.seesFact('Win rate', '100%');
  await app.tap('Delete campaign', 'Delete campaign', 'Add campaign');
  await app.fill({ Name: 'Parish magazine', Channel: 'Print' });
  await app.tap('Save');
  await app.sees('Parish magazine', '0 leads · 0 won', '1 lead · 0 won');
  await expect(app.text('Spring flyers')).toHaveCount(0);
});
