import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { line, openBook, type Book } from '../../../testing/book';
import { attachFiles, listAttachments } from '../attachments/attachments';
import { readCustomerBalance } from '../billing/document-list';
import { saveDraft } from '../billing/drafts';
import { convertLead } from '../billing/lead-conversion';
import { listCustomers, readCustomer } from '../contacts/customers';
import { readLead, saveLead } from '../contacts/leads';
import { saveFollowUp } from '../follow-ups/follow-ups';
import { saveJob } from '../jobs/jobs';
import { readTagsOf, setTags } from '../tags/tag-links';
import { addNote } from '../timeline/notes';
import { listTimeline } from '../timeline/timeline';
import { listArchived, readLooseEnds, setArchived } from './archive';
import { deleteRecord, previewDeletion } from './deletion';
import { mergeContacts } from './merge';

/** These tests read the schema, so a new table that refers to a record fails them until handled. */

const select = (book: Book, query) => book.read(async (r) => (await query.execute(r.db)).rows);

async function referencesTo(book: Book, table: string) {
  const rows = await select(
    book,
    sql`select t.name || '.' || k."from" as place
    from sqlite_schema t, pragma_foreign_key_list(t.name) k where k."table" = ${table}`,
  );
  return rows.map(({ place }) => place).sort();
}

/** How many rows hold this id, for every column of every table that has any. */
async function mentionsOf(book: Book, id: string) {
  const columns = await select(
    book,
    sql`select t.name || '.' || c.name as place, t.name
    from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table'`,
  );
  const counts = {};
  for (const { place, name } of columns) {
    const rows = await select(
      book,
      sql`select 1 from ${sql.table(name)} where instr(${sql.ref(place)}, ${id})`,
    );
    if (rows.length) counts[place] = rows.length;
  }
  return counts;
}

async function childrenOf(book: Book, id: string) {
  const mentions = Object.entries(await mentionsOf(book, id));
  return Object.fromEntries(mentions.filter(([place]) => !/\.(id|recordId)$/.test(place)));
}

async function furnish(book: Book, owner) {
  await book.write(setTags, owner, ['Landlord']);
  await book.write(attachFiles, owner, [
    { name: 'a', filePath: 'files/a', mime: 'a/b', sizeBytes: 1 },
  ]);
  await book.write(saveFollowUp, { owner, dueOn: '2027-03-11', dueTime: '09:00', done: true });
  await book.write((w) => w.db.insertInto('cameraTarget').values(owner).execute());
}

async function furnishedLead(book: Book) {
  const leadId = await book.write(saveLead, { name: 'Lee Sample', phone: '555 0111' });
  await furnish(book, { leadId });
  return leadId;
}

/** A customer with everything but money. */
async function furnishedCustomer(book: Book, signature = null) {
  const leadId = await furnishedLead(book);
  const customerId = await book.write(convertLead, leadId);
  const jobId = await book.write(saveJob, { customerId, title: 'Fit tap', lines: [line(100)] });
  await furnish(book, { jobId });
  const report = {
    jobId,
    signature,
    kind: 'serviceReport',
    tasks: '[]',
    materials: '[]',
    minutesSpent: 0,
  };
  await book.write((w) =>
    w.db
      .insertInto('workReports')
      .values({ ...report, id: w.newId(), date: w.today, createdAt: w.now })
      .execute(),
  );
  return { leadId, customerId, jobId };
}

const customer = (id: string) => ({ kind: 'customer', id });
const lead = (id: string) => ({ kind: 'lead', id });

test('merging customers moves every reference in the schema', async () => {
  const book = await openBook();
  const { customerId } = await furnishedCustomer(book);
  const invoiceId = await book.invoice(customerId, [line(9000)]);
  await book.pay(invoiceId, 2000);
  const [before, { letterhead }] = [
    await childrenOf(book, customerId),
    await book.document(invoiceId),
  ];
  expect(Object.keys(before).sort()).toEqual(await referencesTo(book, 'customers'));

  const kept = await book.customer('Dana Sample');
  await book.write(mergeContacts, customer(kept), customer(customerId));
  expect(await childrenOf(book, customerId)).toEqual({});
  const withNote = before['activities.customerId'] + 1;
  expect(await childrenOf(book, kept)).toEqual({ ...before, 'activities.customerId': withNote });
  expect(await book.read(readCustomerBalance, kept)).toMatchObject({ owedCents: 7000 });
  expect(await book.document(invoiceId)).toMatchObject({ letterhead });
});

test.each(['lead', 'customer'])('merging a lead into a %s moves every reference', async (kind) => {
  const book = await openBook();
  const leadId = await furnishedLead(book);
  await book.quote(null, [line(100)], { leadId });
  const before = Object.keys(await childrenOf(book, leadId));
  // Only a converted lead has a customer, and it merges as that customer.
  expect([...before, 'customers.leadId'].sort()).toEqual(await referencesTo(book, 'leads'));

  const id = await (kind === 'lead'
    ? book.write(saveLead, { name: 'L', phone: '1' })
    : book.customer());
  await book.write(mergeContacts, { kind, id }, lead(leadId));
  expect(await childrenOf(book, leadId)).toEqual({});
  expect(Object.keys(await childrenOf(book, id))).toEqual(
    before.map((place) => place.replace('lead', kind)),
  );
});

test('kept values win, blanks fill, losing values go in a note, and tags unite', async () => {
  const book = await openBook();
  const customerId = await book.customer('Dana Sample', { phone: '555 0100' });
  await book.write(setTags, { customerId }, ['Landlord', 'Regular']);
  await book.write(setArchived, { customerId }, true);
  const leadId = await book.write(saveLead, {
    name: 'Dana Sample',
    phone: '555 0199',
    address: '3 Elm Court',
    estValueCents: 5000,
    tags: ['Landlord', 'Urgent'],
  });

  expect(await book.write(mergeContacts, lead(leadId), customer(customerId))).toEqual({
    customerId,
  });
  expect(await book.read(readCustomer, customerId)).toMatchObject({
    phone: '555 0100',
    billingAddress: '3 Elm Court',
    archived: 0,
  });
  expect(await book.read(readTagsOf, { customerId })).toHaveLength(3);
  expect(await book.read(listTimeline, { customerId })).toMatchObject([
    {
      summary:
        'Merged with the lead Dana Sample\nPhone: 555 0199\nEstimated value: $50.00\nStage: New',
    },
  ]);
  expect(await book.read(readLead, leadId)).toMatchObject({ archived: 1, merged: 1 });
  await expect(book.write(mergeContacts, customer(customerId), lead(leadId))).rejects.toThrow(
    'already been merged',
  );
});

test('a customer cannot be merged with its own lead', async () => {
  const book = await openBook();
  const { leadId, customerId } = await furnishedCustomer(book);
  await expect(book.write(mergeContacts, customer(customerId), lead(leadId))).rejects.toThrow(
    'the same record',
  );
});

test.each(['customer', 'lead', 'job'])('deleting a %s leaves its id nowhere', async (kind) => {
  const book = await openBook();
  const [ids, bystander] = [await furnishedCustomer(book), await furnishedCustomer(book)];
  const id = ids[`${kind}Id`];
  const untouched = await mentionsOf(book, bystander[`${kind}Id`]);
  const deletable = (await referencesTo(book, `${kind}s`)).filter(
    (place) => !/^(documents|payments|invoiceSources)\./.test(place),
  );
  expect(Object.keys(await childrenOf(book, id)).sort()).toEqual(deletable);

  await book.write(deleteRecord, { [`${kind}Id`]: id });
  for (const gone of kind === 'customer' ? Object.values(ids) : [id]) {
    expect(await mentionsOf(book, gone)).toEqual({});
  }
  expect(await mentionsOf(book, bystander[`${kind}Id`])).toEqual(untouched);
  const customersFiles = await book.read(listAttachments, { customerId: ids.customerId });
  expect(customersFiles).toHaveLength(kind === 'customer' ? 0 : 1);
});

test('the confirmation counts what goes with a record', async () => {
  const book = await openBook();
  const { customerId } = await furnishedCustomer(book);
  expect((await book.read(previewDeletion, { customerId })).contents).toEqual({
    job: 1,
    lead: 1,
    report: 1,
    'follow-up': 2,
    attachment: 2,
    'timeline item': 5,
  });

  const leadId = await furnishedLead(book);
  await book.write(addNote, { leadId }, { type: 'note', summary: 'Gate code' });
  expect((await book.read(previewDeletion, { leadId })).contents).toMatchObject({
    job: 0,
    'timeline item': 2,
  });
  await book.write(deleteRecord, { leadId });
  expect(await mentionsOf(book, leadId)).toEqual({});
});

test('a document or a signed report blocks deletion', async () => {
  const book = await openBook();
  const { leadId, customerId, jobId } = await furnishedCustomer(book, '{}');
  for (const owner of [{ customerId }, { jobId }]) {
    await expect(book.write(deleteRecord, owner)).rejects.toThrow('a signed report');
  }
  await book.quote(customerId, [line(100)], { jobId, leadId });
  for (const owner of [{ customerId }, { jobId }, { leadId }]) {
    await expect(book.write(deleteRecord, owner)).rejects.toThrow('has documents');
  }
});

test('archiving warns of debts and open jobs, and only moves a customer between lists', async () => {
  const book = await openBook();
  const { customerId } = await furnishedCustomer(book);
  await book.invoice(customerId, [line(8000)]);
  expect(await book.read(readLooseEnds, { customerId })).toEqual({ owedCents: 8000, openJobs: 1 });

  await book.write(setArchived, { customerId }, true);
  expect(await book.read(listCustomers, {})).toEqual([]);
  expect(await book.read(listCustomers, { archived: true })).toMatchObject([
    { balanceCents: 8000 },
  ]);
  expect(await book.read(listArchived, 'customer')).toMatchObject([{ name: 'Lee Sample' }]);
  await book.write(setArchived, { customerId }, false);
  expect(await book.read(listCustomers, {})).toHaveLength(1);
});

test('a draft that names only a customer’s job blocks their deletion too', async () => {
  const book = await openBook();
  const customerId = await book.customer();
  const jobId = await book.write(saveJob, { customerId, title: 'Fence' });
  await book.write(saveDraft, { type: 'invoice', jobId });
  await expect(book.write(deleteRecord, { customerId })).rejects.toThrow('has documents');
});
