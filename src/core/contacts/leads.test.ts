import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { openBook } from '../../../testing/book';
import { attachFiles, listAttachments } from '../attachments/attachments';
import { sumBy } from '../base/money';
import { convertLead } from '../billing/lead-conversion';
import { deleteCampaign, readCampaign, saveCampaign, winRate } from '../campaigns/campaigns';
import { LEAD_STAGES } from '../db/tables/contacts';
import { listFollowUps, listFollowUpsOf } from '../follow-ups/follow-up-list';
import { saveFollowUp } from '../follow-ups/follow-ups';
import { setArchived } from '../records/archive';
import { deleteRecord } from '../records/deletion';
import { mergeContacts } from '../records/merge';
import { readTagsOf, setTags } from '../tags/tag-links';
import { addNote, editNote } from '../timeline/notes';
import { listTimeline } from '../timeline/timeline';
import { readCustomer } from './customers';
import { listLeads, readStageTotals } from './lead-list';
import { moveLead, readLead, saveLead } from './leads';

const LEE = { name: 'Lee Sample', phone: '555 0111' };

test('a lead needs a name, and a phone or email that is not blank', async () => {
  const book = await openBook();
  await expect(book.write(saveLead, { name: ' ', phone: ' ', email: '' })).rejects.toMatchObject({
    fields: { name: 'Enter a name.', phone: 'Enter a phone or an email.' },
  });
  await book.write(saveLead, { name: 'Lee', email: 'lee@example.com' });
  expect(await book.read(listLeads, {})).toMatchObject([{ name: 'Lee', stage: 'New' }]);
});

test('a lead converts once, and is then locked to Won', async () => {
  const book = await openBook();
  const id = await book.write(saveLead, { ...LEE, address: '3 Elm Court' });
  const customerId = await book.write(convertLead, id);

  expect(await book.read(readCustomer, customerId)).toMatchObject({
    ...LEE,
    leadId: id,
    billingAddress: '3 Elm Court',
  });
  await expect(book.write(convertLead, id)).rejects.toThrow('already a customer');
  await expect(book.write(moveLead, id, 'Lost')).rejects.toThrow('stays at Won');
  await expect(book.write(saveLead, { ...LEE, id, stage: 'New' })).rejects.toThrow('stays at Won');
  const force = (w) => w.db.updateTable('leads').set({ stage: 'Lost' }).execute();
  await expect(book.write(force)).rejects.toThrow('convertedIsWon');
});

test('the customer shows the lead’s history, tags, files and follow-ups, once each', async () => {
  const book = await openBook();
  const customer = { customerId: await book.customer('L. Sample') };
  await book.write(setTags, customer, ['Landlord']);
  const lead = { leadId: await book.write(saveLead, { ...LEE, tags: ['LANDLORD', 'Urgent'] }) };
  await book.write(attachFiles, lead, [
    { name: 'a.pdf', filePath: 'files/a.pdf', mime: 'application/pdf', sizeBytes: 1 },
  ]);
  await book.write(saveFollowUp, { owner: lead, dueOn: '2027-03-10', dueTime: '10:00' });
  await book.write(convertLead, lead.leadId, customer.customerId);
  await book.write(addNote, lead, { type: 'call', summary: 'No answer' });

  for (const owner of [lead, customer]) {
    const timeline = await book.read(listTimeline, owner);
    expect(timeline.map(({ summary }) => summary)).toEqual([
      'No answer',
      'Converted to a customer',
      'Moved from New to Won',
    ]);
    expect(await book.read(readTagsOf, owner)).toMatchObject([
      { label: 'Landlord' },
      { label: 'Urgent' },
    ]);
    expect(await book.read(listAttachments, owner)).toHaveLength(1);
    expect(await book.read(listFollowUpsOf, owner)).toHaveLength(1);
  }
  expect(await book.read(listFollowUps, 'due')).toMatchObject([{ contactName: 'L. Sample' }]);
});

test('an entry that the app wrote cannot be edited as a note', async () => {
  const book = await openBook();
  const leadId = await book.write(saveLead, LEE);
  await book.write(moveLead, leadId, 'Qualified');
  const [entry] = await book.read(listTimeline, { leadId });
  expect(entry.type).toBe('stage_change');
  await expect(book.write(editNote, entry.id, { type: 'note', summary: 'x' })).rejects.toThrow(
    'no longer exists',
  );
});

test('the board’s totals equal its cards after any run of changes', async () => {
  const change = fc.record({
    step: fc.constantFrom('add', 'add', 'edit', 'move', 'archive', 'restore', 'delete'),
    which: fc.nat(),
    stage: fc.constantFrom(...LEAD_STAGES),
    estValueCents: fc.nat(),
  });
  const holds = fc.asyncProperty(
    fc.array(change, { minLength: 25, maxLength: 35 }),
    async (changes) => {
      const book = await openBook();
      const ids = [];
      for (const { step, which, ...lead } of changes) {
        const id = ids[which % ids.length];
        if (!id || step === 'add') ids.push(await book.write(saveLead, { ...LEE, ...lead }));
        else if (step === 'edit') await book.write(saveLead, { ...LEE, ...lead, id });
        else if (step === 'move') await book.write(moveLead, id, lead.stage);
        else if (step !== 'delete')
          await book.write(setArchived, { leadId: id }, step === 'archive');
        else await book.write(deleteRecord, { leadId: ids.pop() });
      }
      for (const total of await book.read(readStageTotals)) {
        const cards = await book.read(listLeads, { stage: total.stage });
        expect(total).toMatchObject({
          count: cards.length,
          valueCents: sumBy(cards, (card) => card.estValueCents),
        });
      }
    },
  );
  await fc.assert(holds, { seed: 1, numRuns: 12 });
});

test('a campaign counts archived leads but not merged ones, and deleting it keeps them', async () => {
  const book = await openBook();
  const backwards = { name: 'Flyers', startDate: '2027-03-02', endDate: '2027-03-01' };
  await expect(book.write(saveCampaign, backwards)).rejects.toThrow('on or after the start');
  const campaignId = await book.write(saveCampaign, { name: 'Flyers' });
  expect(winRate(await book.read(readCampaign, campaignId))).toBe(0);

  const add = (stage, estValueCents) =>
    book.write(saveLead, { ...LEE, campaignId, stage, estValueCents });
  const [won, open, copy] = [await add('Won', 500), await add('New', 70), await add('New', 70)];
  await add('Won', 300);
  await book.write(setArchived, { leadId: won }, true);
  await book.write(mergeContacts, { kind: 'lead', id: open }, { kind: 'lead', id: copy });

  const results = await book.read(readCampaign, campaignId);
  expect([results, winRate(results)]).toMatchObject([
    { leadCount: 3, wonCount: 2, wonCents: 800 },
    67,
  ]);
  await book.write(deleteCampaign, campaignId);
  expect(await book.read(readLead, open)).toMatchObject({ campaignId: null });
});
