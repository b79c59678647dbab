import { line } from '../testing/book';
import { addJob, weekly } from '../testing/jobs';
import { expect, test } from './support/app';
import { onboard, pickNewCustomer } from './support/steps';

const TODAY = '2027-03-10';

test('check 9: completing a weekly job on 3 June schedules a new one for 10 June', async ({
  app,
}) => {
  await onboard(app);
  await app.tap('Jobs', 'Add job');
  await pickNewCustomer(app, 'Dana Sample');
  await app.fill({ Title: 'Mow the lawn' });
  await app.tap('Weekly', 'Save');
  await app.sees('A repeating job needs a date.');
  await app.tap(/^Date:/, 'Next month', 'Next month', 'Next month', 'Thursday, June 3', 'Save');
  await app.sees('Scheduled', 'Every week');

  await app.tap('Complete');
  await app.control('Status: Completed').waitFor();
  await app.tap('Back');
  await expect(app.control(/^Mow the lawn/)).toHaveText([/Jun10$/, /Jun3$/]);
  await app.tap(/^Mow the lawn.*Jun 10$/);
  await app.control('Status: Scheduled').waitFor();
  await app.sees('Thursday, June 10', 'Next visit Thu, Jun 17');
});

test('a job is booked around a clash, found again and driven to', async ({ app }) => {
  await app.seed(async (book) => {
    const customerId = await book.customer('Dana Sample', { phone: '202 555 0143' });
    const site = { customerId, siteAddress: '14 Alder Road' };
    await addJob(book, {
      ...site,
      title: 'Fit a tap',
      scheduledOn: '2027-03-11',
      scheduledTime: '09:00',
      lengthMinutes: 120,
    });
    await addJob(book, { customerId, title: 'Price the bathroom' });
    await addJob(book, { customerId, title: 'Bleed radiators', scheduledOn: '2027-03-08' });
  });
  await app.open();
  await app.sees('Late jobs', 'Bleed radiators');

  await app.tap('Jobs', 'Thursday, March 11, 1 job', 'Add job', /^Customer:/, /^Dana Sample/);
  await app.fill({ Title: 'Clear the drain' });
  await app.tap('14 Alder Road', /^Time:/, /^8\sAM$/, 'Done', /^Length:/, '1 h 30 min');
  await app.sees(/^Clashes with “Fit a tap” for Dana Sample at 9:00/);
  await app.tap('Save', 'Directions', 'On my way');
  await expect
    .poll(() => app.openedLinks())
    .toEqual([
      expect.stringContaining('14%20Alder%20Road'),
      expect.stringMatching(
        /^sms:2025550143\?&body=Hello%20Dana.*Sample%20Plumbing.*on%20my%20way/,
      ),
    ]);
  await app.tap('Back');
  await expect(app.control(/Clash/)).toHaveText([/^Clear the drain/, /^Fit a tap/]);

  await app.tap('No date');
  await expect(app.control(/Dana Sample/)).toHaveText([/^Price the bathroom/]);
  await app.tap(/^Price the bathroom/, 'Schedule', 'Friday, March 12', 'Save');
  await app.tap('Start');
  await app.control('Status: In progress').waitFor();
  await app.tap('More actions', 'Cancel job', 'Undo');
  await app.control('Status: In progress').waitFor();

  await app.tap('Back', 'Find a job');
  await app.fill({ 'Search jobs': 'radia' });
  await expect(app.control(/Dana Sample/)).toHaveText([/^Bleed radiatorsLate/]);
});

test('later visits are projected, and can be skipped, moved and ended', async ({ app }) => {
  await app.seed((book) =>
    addJob(book, { scheduledOn: TODAY, recurrence: weekly(), lines: [line(4500)] }),
  );
  const busyDays = (...days: number[]) =>
    expect(app.control(/, 1 job$/)).toHaveText(days.map(String));
  await app.open('/jobs');
  await app.tap('March 2027, show the month');
  await busyDays(10, 17, 24, 31);

  await app.tap(/March 17/, /^Mow the lawn/, /^Skip this visit/);
  await busyDays(10, 24, 31);
  await app.tap(
    /March 24/,
    /^Mow the lawn/,
    'Move',
    'Friday, March 26',
    'Save',
    /^Only this visit/,
  );
  await app.control('Add job').waitFor();
  await busyDays(10, 26, 31);

  await app.tap(
    /March 10/,
    /^Mow the lawn/,
    'Edit',
    /^Date:/,
    'Tuesday, March 9',
    'Save',
    /^This and later/,
  );
  await app.sees('Tuesday, March 9', 'Next visit Fri, Mar 26');
  await app.tap('More actions', 'Cancel visit');
  await app.sees('Skip this visit', 'End the series');
  await app.tap('Close', 'Back');
  await busyDays(9, 26, 30);

  await app.tap(/March 30/, /^Mow the lawn/, /^End the series/, 'End the series');
  await busyDays(9, 26);
  await app.tap('Next month');
  await app.sees('April 2027');
  await busyDays();
});

test('taps: a whole day is moved in 4, and its series stay put', async ({ app }) => {
  await app.seed(async (book) => {
    await addJob(book, { title: 'Trim the hedge', scheduledOn: '2027-03-11' });
    await addJob(book, { scheduledOn: '2027-03-11', recurrence: weekly() });
    await addJob(book, { title: 'Weed the beds', scheduledOn: '2027-03-04', recurrence: weekly() });
  });
  await app.open();
  await app.tap('Jobs', 'Thursday, March 11, 3 jobs', 'Move day', 'Friday, March 12');
  await app.sees('3 jobs moved to Fri, Mar 12', 'No jobs on this day');
  expect(app.taps).toBe(4);
  await app.control('Friday, March 12, 3 jobs').waitFor();

  await app.tap('Next week');
  await app.control('Thursday, March 18, 2 jobs').waitFor();
  await app.tap('Undo');
  await app.sees('Trim the hedge', 'Mow the lawn', 'Weed the beds');
});

test('the calendar moves on to the new week while the app stays open', async ({ app, page }) => {
  await app.seed((book) => book.customer());
  await app.open('/jobs');
  await app.control(/^Wednesday, March 10/).waitFor();
  await page.clock.setSystemTime(new Date('2027-03-15T12:00:00Z'));
  await app.control(/^Monday, March 15/).waitFor();
});

test('choosing Once withdraws the demand for a date', async ({ app }) => {
  const customerId = await app.seed((book) => book.customer());
  await app.open(`/job/edit?customerId=${customerId}`);
  await app.fill({ Title: 'Hedge' });
  await app.tap('Weekly', 'Save');
  await app.sees('A repeating job needs a date.');
  await app.tap('Once');
  await expect(app.text('A repeating job needs a date.')).toHaveCount(0);
});
