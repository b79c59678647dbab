import { attachFiles } from '../src/core/attachments/attachments';
import { adjustInvoice } from '../src/core/billing/adjustments';
import { issueCreditNote } from '../src/core/billing/credit-notes';
import { saveDraft } from '../src/core/billing/drafts';
import { addOpeningBalance } from '../src/core/billing/opening-balances';
import { convertQuote, signQuote } from '../src/core/billing/quotes';
import { issueReceipt } from '../src/core/billing/receipts';
import { billStage } from '../src/core/billing/stages';
import { voidDocument } from '../src/core/billing/voiding';
import { saveCampaign } from '../src/core/campaigns/campaigns';
import { makeCustomerOfLead } from '../src/core/contacts/conversion';
import { saveLead } from '../src/core/contacts/leads';
import { saveFollowUp } from '../src/core/follow-ups/follow-ups';
import { saveJob } from '../src/core/jobs/jobs';
import { putReportPhoto } from '../src/core/jobs/report-photos';
import { setJobStatus } from '../src/core/jobs/status';
import { addReport, saveReport, signReport } from '../src/core/jobs/work-reports';
import { savePriceItem } from '../src/core/pricing/price-list';
import { saveProfile } from '../src/core/settings/profile';
import { setTags } from '../src/core/tags/tag-links';
import { line, type Book } from './book';

const DATE = '2027-03-10';
const STROKES = 'M10 10L90 60';

/** Stores a small file and gives its path. */
export async function addStoredFile({ device }: Book, text: string, extension = 'txt') {
  const path = `files/${device.randomUuid()}.${extension}`;
  await device.files.writeText(path, text);
  return path;
}

const addPicture = (book: Book, fill: string) =>
  addStoredFile(
    book,
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><path d="M0 0h9v9H0" fill="${fill}"/></svg>`,
    'svg',
  );

/** Adds every kind of record. `mark` goes into each piece of text, for tests that trace it. */
export async function fillBook(book: Book, mark = '') {
  const { write, tax } = book;
  const t = (text: string) => mark + text;
  const contact = (name: string, phone: string) => ({
    name: t(name),
    company: t(`${name} Lettings`),
    phone: t(phone),
    email: t(`${name.replace(' ', '.').toLowerCase()}@example.com`),
    notes: t('Side gate'),
  });
  await write(saveProfile, {
    name: t('Sample Plumbing'),
    contactLines: t('1 Example Yard'),
    taxId: t('00-0000000'),
    licence: t('L-1'),
    paymentInstructions: t('Pay by bank transfer'),
    quoteTerms: t('Half up front'),
    invoiceTerms: t('Due in 14 days'),
    logoPath: await addPicture(book, 'navy'),
  });
  await write(savePriceItem, {
    description: t('Call-out'),
    unitCents: 8000,
    taxRateId: tax,
    pricesIncludeTax: false,
  });

  const campaignId = await write(saveCampaign, {
    name: t('Spring flyers'),
    channel: t('Post'),
    startDate: DATE,
  });
  const leadFields = {
    campaignId,
    source: t('Flyer'),
    address: t('9 Example Row'),
    estValueCents: 184_050,
  };
  const leadId = await write(saveLead, { ...contact('Lee Example', '555-0101'), ...leadFields });
  await write(
    makeCustomerOfLead,
    await write(saveLead, { ...contact('Robin Example', '555-0102'), ...leadFields }),
  );
  const customerId = await book.customer(t('Dana Sample'), {
    ...contact('Dana Sample', '555-0103'),
    billingAddress: t('2 Example Street\nSpringfield'),
    taxId: t('11-1111111'),
  });
  await write(setTags, { customerId }, [t('Landlord')]);
  await write(saveFollowUp, {
    owner: { leadId },
    dueOn: DATE,
    dueTime: '16:00',
    note: t('Ring back'),
  });
  const filePath = await addStoredFile(book, 'Plan');
  await write(attachFiles, { customerId }, [
    { name: t('Plan.txt'), filePath, mime: 'text/plain', sizeBytes: 4 },
  ]);

  const lines = [line(5000, tax, 2, t('Labour')), line(2000, null, 1, t('Permit'))];
  const jobId = await write(saveJob, {
    customerId,
    title: t('Service the boiler'),
    siteAddress: t('3 Example Court'),
    notes: t('Key under the mat'),
    scheduledOn: DATE,
    scheduledTime: '08:30',
    recurrence: { freq: 'weekly', interval: 2, until: '2027-12-31' },
    lines,
  });
  await write(addReport, jobId, 'workOrder');
  const reportId = await write(addReport, jobId, 'serviceReport');
  await write(saveReport, {
    id: reportId,
    date: DATE,
    tasks: [{ text: t('Clean the burner'), done: true }],
    materials: [{ description: t('Seal'), quantityMilli: 2000 }],
    notes: t('All well'),
    minutesSpent: 45,
    timerStartedAt: null,
    captions: [],
  });
  const photo = {
    filePath: await addPicture(book, 'teal'),
    smallPath: await addPicture(book, 'aqua'),
  };
  await write(putReportPhoto, { id: book.newId(), reportId, caption: t('After'), ...photo });
  await write(signReport, reportId, { signer: t('Dana'), strokes: STROKES });

  const quoteId = await book.quote(customerId, lines, {
    jobId,
    notes: t('Thank you'),
    orderReference: t('PO-7'),
  });
  await write(signQuote, quoteId, { signer: t('Dana'), strokes: STROKES });
  const depositId = await write(billStage, {
    quoteId,
    description: t('Deposit'),
    kind: 'amount',
    value: 3000,
  });
  const paymentId = await book.pay(depositId, 3000, { reference: t('Deposit') });
  await write(issueReceipt, paymentId);
  const invoiceId = await write(convertQuote, quoteId);
  await write(setJobStatus, jobId, 'Completed');

  const returnedId = await book.invoice(customerId, lines);
  await book.pay(returnedId, 13_000);
  await write(issueCreditNote, {
    invoiceId: returnedId,
    lineCents: [0, 2000],
    notes: t('Not needed'),
  });
  const adjustment = { amountCents: 500, date: DATE, method: 'bank', note: t('Agreed') } as const;
  await write(adjustInvoice, { ...adjustment, invoiceId: returnedId, kind: 'refund' });
  await write(adjustInvoice, { ...adjustment, invoiceId, kind: 'writeOff' });
  await write(addOpeningBalance, {
    customerId,
    amountCents: 4000,
    date: '2027-01-01',
    notes: t('From paper'),
  });
  await write(voidDocument, await book.invoice(customerId, lines));
  await write(saveDraft, { type: 'invoice', customerId, lines });

  return { campaignId, leadId, customerId, jobId, reportId, quoteId, invoiceId, paymentId };
}
