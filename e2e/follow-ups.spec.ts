import type { Page } from '@playwright/test';
import { saveLead } from '../src/core/contacts/leads';
import { saveFollowUp } from '../src/core/follow-ups/follow-ups';
import { saveJob } from '../src/core/jobs/jobs';
import { expect, test } from './support/app';

/** A headless browser shows no notifications, so the page gets ones that a test can see and tap. */
function answerNotificationPrompt(page: Page, answer: 'granted' | 'denied') {
  return page.addInitScript(`window.shown = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = '${answer}');
      constructor(title, { body }) { shown.push(Object.assign(this, { title, body })); }
    }`);
}

test('a reminder fires on time and opens its record, from a cold start too', async ({
  app,
  page,
}) => {
  await answerNotificationPrompt(page, 'granted');
  const onJob = await app.seed(async (book) => {
    await book.write(saveLead, { name: 'Lee Sample', phone: '555 0111' });
    const jobId = await book.write(saveJob, {
      customerId: await book.customer(),
      title: 'Fit tap',
    });
    return book.write(saveFollowUp, {
      owner: { jobId },
      dueOn: '2027-03-20',
      dueTime: '08:00',
      note: 'Order washers',
    });
  });
  await app.open();
  await app.tap('Leads', /^Lee Sample/, 'Later today');
  await app.sees(/^Today, 12:00/);
  await app.tap('Back', 'Home');
  await app.sees('Lee Sample', /^Today, 12:00/);
  await expect(app.text(/^Reminders are off/)).toHaveCount(0);

  await page.clock.fastForward('03:00:00');
  await expect.poll(() => page.evaluate('shown.map(({ title }) => title)')).toEqual(['Lee Sample']);
  await app.sees(/^Overdue · Today, 12:00/);
  await page.evaluate('shown[0].onclick()');
  await app.sees('Convert to customer');

  await app.open(`/?reminder=${onJob}`);
  await app.sees('Fit tap', 'Order washers');
  await app.tap('Back');
  await app.sees('Owed to you');
});

test('with reminders refused, Home still lists what is due, to snooze or finish', async ({
  app,
  page,
}) => {
  await answerNotificationPrompt(page, 'denied');
  await app.seed(async (book) => {
    const owner = { customerId: await book.customer() };
    await book.write(saveFollowUp, {
      owner,
      dueOn: '2027-03-09',
      dueTime: '16:00',
      note: 'Ask about the leak',
    });
  });
  await app.open();
  await app.tap('Turn on reminders');
  await app.sees(/^Reminders are off/, 'Ask about the leak', /^Overdue · Yesterday/);

  await app.tap('Mark done: Dana Sample');
  await app.sees('No follow-ups due');
  await app.tap('Undo', 'Snooze: Dana Sample', /^Next week/);
  await app.sees('No follow-ups due', /^Next: Dana Sample · Wed, Mar 17/);

  await app.tap('See all', 'Add follow-up', 'Save');
  await app.sees('Choose a lead, customer or job.');
  await app.tap(/^For:/);
  await app.fill({ 'Search leads, customers and jobs': 'dan' });
  await app.tap(/^Dana Sample/);
  await app.fill({ Note: 'Send the certificate' });
  await app.tap(
    'Save',
    /^Dana Sample Send the certificate/,
    /^Send the certificate/,
    'Done',
    'Save',
  );
  await app.sees('Followed up: Send the certificate');

  await app.tap(/^Ask about the leak/);
  await app.fill({ Note: 'Never mind' });
  await app.tap('Delete follow-up', 'Delete follow-up');
  await app.sees('Payments');
  await expect(app.text('Ask about the leak')).toHaveCount(0);
});
