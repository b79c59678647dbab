import { draftJobInvoice } from '../src/core/billing/job-invoices';
import { saveLead } from '../src/core/contacts/leads';
import { saveJob } from '../src/core/jobs/jobs';
import { line } from '../testing/book';
import { expect, test } from './support/app';

test('duplicates are found, compared and merged', async ({ app }) => {
  await app.seed(async (book) => {
    await book.customer('Dana Sample', { phone: '202 555 0143' });
    const copy = await book.customer('D Sample', {
      phone: '+1 202-555-0143',
      email: 'dana@example.com',
    });
    await book.invoice(copy, [line(8000)]);
    await book.customer('Sample Lettings');
    await book.write(saveLead, { name: 'Mrs Sample', phone: '555 0199' });
    await book.write(saveLead, { name: 'Lee Lodger', phone: '555 0199' });
  });
  await app.open();
  await app.tap('Settings', 'Find duplicates', /^Mrs Sample and Lee Lodger/, 'Not the same');
  await app.tap(/^Dana Sample and D Sample Same phone/);
  await app.sees('Fills the blank', 'Kept in a note');
  await app.tap('Keep the other one');
  await expect(app.text('Fills the blank')).toHaveCount(0);
  await app.tap('Keep the other one');
  await app.sees('Fills the blank');
  await app.tap('Merge', 'Merge them');
  await app.sees('No duplicates found');
  await app.tap('Open');
  await app.sees(
    'Dana Sample',
    /dana@example\.com/,
    '$80.00',
    /^Merged with the customer D Sample/,
  );

  await app.tap('More actions', 'Merge duplicate');
  await app.fill({ 'Search leads and customers': 'mrs' });
  await app.tap(/^Mrs Sample/, 'Merge', 'Merge them');
  await app.sees(/^Merged with the lead Mrs Sample/);

  await app.tap('More actions', 'Merge duplicate');
  await app.fill({ 'Search leads and customers': 'lettings' });
  await app.tap(/^Sample Lettings/, 'Keep the other one', 'Merge', 'Merge them');
  await app.sees('Sample Lettings', '$80.00', /^Merged with the customer Dana Sample/);
  await app.tap('Back');
  await app.sees('Duplicates');
});

test('records are archived, restored and deleted', async ({ app }) => {
  await app.seed(async (book) => {
    await book.invoice(await book.customer('Dana Sample'), [line(8000)]);
    await book.write(saveJob, { customerId: await book.customer('Omar Sample'), title: 'Fit tap' });
    await book.write(saveLead, { name: 'Lee Sample', phone: '555 0111' });
  });
  await app.open('/customers');
  await app.tap(/^Dana Sample/, 'More actions', 'Delete');
  await app.sees(/has documents, so it cannot be deleted/);
  await app.tap('OK', 'More actions', 'Archive');
  await app.sees(/They owe \$80\.00/);
  await app.tap('Archive anyway');
  await app.sees(/is archived/);
  await app.tap('Back');
  await expect(app.text('Dana Sample')).toHaveCount(0);
  await app.tap('Archived', /^Dana Sample/, 'Restore');
  await expect(app.text(/is archived/)).toHaveCount(0);
  await app.tap('Back');
  await app.sees('No archived customers');
  await app.tap('Archived');

  await app.tap(/^Omar Sample/, 'More actions', 'Delete');
  await app.sees(/This also deletes 1 job, 1 timeline item\..*snapshots/);
  await app.tap('Delete permanently');
  await app.sees('Customer deleted', 'Dana Sample');
  await expect(app.text('Omar Sample')).toHaveCount(0);

  await app.tap('Leads', /^Lee Sample/, 'More actions', 'Archive', 'Undo');
  await app.sees('Lead restored');
  await app.tap('More actions', 'Archive');
  await app.sees(/is archived/);
  await app.tap('Back', 'Home', 'Settings', 'Archived records', 'Leads');
  await app.tap(/^Lee Sample/, 'Delete', 'Delete permanently');
  await app.sees('No archived leads');
});

test('a job takes tags and files, and is archived and deleted with them', async ({ app }) => {
  await app.seed(async (book) =>
    book.write(saveJob, { customerId: await book.customer(), title: 'Fit tap' }),
  );
  await app.open('/customers');
  await app.tap(/^Dana Sample/, /^Job added/, 'Add tags');
  await app.fill({ 'New tag': 'Warranty' });
  await app.tap('Done');
  await app.pick('Add file', {
    name: 'manual.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('1'),
  });
  await app.sees('Warranty', 'manual.txt');

  await app.tap('More actions', 'Archive');
  await app.sees(/^This job is archived/);
  await app.tap('More actions', 'Delete');
  await app.sees(/^This also deletes 1 attachment\./);
  await app.tap('Delete permanently');
  await app.sees('Job deleted', 'Payments');
});

test('Back never returns to a record that was deleted further on', async ({ app }) => {
  await app.seed(async (book) => {
    const customerId = await book.customer();
    await book.write(saveJob, { customerId, title: 'Fit tap' });
    await book.pay(await book.invoice(customerId, [line(8000)]), 3000);
  });
  await app.open('/jobs');
  await app.tap(/^Fit tap/, /^Dana Sample/, /^Job added/);
  await app.control('Status: Enquiry').waitFor();
  await app.tap('More actions', 'Delete', 'Delete permanently');
  await app.sees('No jobs yet');

  await app.tap('Money', /INV-0001/, /\$30\.00$/, 'Create receipt', 'Payment');
  await app.tap('Delete payment', 'Delete payment');
  await app.sees('Invoice INV-0001', 'Unpaid');
  await app.tap('Back');
  await app.control('New invoice').waitFor();
});

test('choosing a customer’s tab brings the next one into view', async ({ app }) => {
  await app.open(`/customer/${await app.seed((book) => book.customer())}`);
  await expect(app.control('Tags')).not.toBeInViewport();
  await app.tap('Payments');
  await expect(app.control('Attachments')).toBeInViewport({ ratio: 0.9 });
  await app.tap('Attachments');
  await expect(app.control('Tags')).toBeInViewport({ ratio: 0.5 });
});

test('one search finds people, jobs and documents, and tags group them', async ({ app }) => {
  await app.seed(async (book) => {
    const customerId = await book.customer('Zoë Müller', {
      company: 'Alder Lettings',
      phone: '(202) 555-0143',
      email: 'office@example.com',
      billingAddress: '14 Wharf Street',
    });
    await book.customer('Omar Sample');
    await book.write(saveLead, { name: 'Lee Sample', phone: '555 0111' });
    await book.write(saveJob, { customerId, title: 'Replace boiler' });
    await book.invoice(customerId, [line(8000)]);
  });
  await app.open();
  await app.tap('Search');
  const searches = [
    ...['zoe MULL', 'lettings', '555-0143', 'office@ex', '14 wharf'].map((text) => [
      text,
      'Customers',
      'Zoë Müller',
    ]),
    ['lee', 'Leads', 'Lee Sample'],
    ['boil', 'Jobs', 'Replace boiler'],
    ['inv-0001', 'Documents', '$80.00'],
  ];
  for (const [text, ...expected] of searches) {
    await app.fill({ 'Search everything': '%_"qq' });
    await app.sees('Nothing matches');
    await app.fill({ 'Search everything': text });
    await app.sees(...expected);
  }

  await app.fill({ 'Search everything': 'zoe' });
  await app.tap(/^Zoë Müller Alder/, 'Tags', 'Add tags');
  await app.fill({ 'New tag': 'x'.repeat(31) });
  await app.tap('Done');
  await app.sees('Use at most 30 characters.');
  await app.fill({ 'New tag': 'Landlord' });
  await app.tap('Add this tag', 'Done');
  await app.sees('Edit tags');

  await app.tap('Back', 'Back', 'Customers', 'Tag', 'Landlord');
  await expect(app.text('Omar Sample')).toHaveCount(0);
  await app.tap('Organise', 'Tags', /^Landlord/);
  await app.fill({ Name: 'Agent' });
  await app.tap('Green', 'Save', /^Agent Green/, 'Delete tag', 'Delete tag');
  await app.sees('No tags yet');
});

test('a job’s form says when a draft invoice already sets its price', async ({ app }) => {
  let jobId = '';
  await app.seed(async (book) => {
    const customerId = await book.customer();
    jobId = await book.write(saveJob, { customerId, title: 'Fix the tap', lines: [line(8000)] });
    await book.write(draftJobInvoice, jobId);
  });
  await app.open(`/job/edit?id=${jobId}`);
  await app.sees(/price is set by its draft invoice/);
});
