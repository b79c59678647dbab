import { DatabaseSync } from 'node:sqlite';

/** Finds a record of each sort in a generated book. */
const RECORDS: Record<string, string> = {
  customer: 'select min(id) from customers',
  otherCustomer: 'select max(id) from customers',
  lead: 'select max(id) from leads',
  campaign: 'select max(id) from campaigns',
  tag: 'select min(id) from tags',
  followUp: 'select max(id) from followUps',
  note: "select max(id) from activities where type = 'note'",
  visit: "select max(id) from jobs where seriesKey is not null and status = 'Scheduled'",
  finishedJob: 'select max(jobId) from workReports',
  unbilledCustomer: 'select customerId from jobs where id = (select max(jobId) from workReports)',
  workReport: 'select max(id) from workReports',
  invoice: "select max(id) from documents where status = 'Unpaid' and kind = 'standard'",
  sentQuote: "select max(id) from documents where status = 'Sent'",
  acceptedQuote: "select max(id) from documents where status = 'Accepted'",
  shortDraft: "select max(id) from documents where status = 'Draft'",
  longDraft: "select min(id) from documents where status = 'Draft'",
  payment: 'select max(id) from payments',
  rate: 'select min(id) from taxRates',
  priceItem: 'select max(id) from priceItems where listed',
};

const QUARTER = 'from=2027-01-01&to=2027-03-31';

/** Every screen of a business that is set up, by name. A test checks that no route is missing. */
export const SCREENS = {
  home: '/',
  search: '/search',
  'follow-ups': '/follow-ups',
  'follow-up-form': '/follow-up/edit?id={followUp}',

  leads: '/leads?view=list',
  pipeline: '/leads?view=board',
  lead: '/lead/{lead}',
  'lead-form': '/lead/edit?id={lead}',
  campaigns: '/campaigns',
  campaign: '/campaign/{campaign}',
  'campaign-form': '/campaign/edit?id={campaign}',
  customers: '/customers',
  customer: '/customer/{customer}',
  'customer-form': '/customer/edit?id={customer}',
  'note-form': '/note/edit?id={note}',
  duplicates: '/duplicates',
  merge: '/merge?kind=customer&id={customer}&otherKind=customer&otherId={otherCustomer}',
  tags: '/tags',
  'tag-form': '/tag/edit?id={tag}',

  jobs: '/jobs',
  job: '/job/{visit}',
  'finished-job': '/job/{finishedJob}',
  'job-form': '/job/edit?id={visit}',
  'move-job': '/job/move?id={visit}',
  'work-report': '/work-report/{workReport}',
  'sign-report': '/work-report/sign?id={workReport}',
  'report-preview': '/work-report/preview?id={workReport}',
  'to-invoice': '/to-invoice',
  'customer-to-invoice': '/to-invoice/customer?id={unbilledCustomer}',
  'drafts-to-issue': '/to-invoice/drafts',
  'to-share': '/to-share',

  money: '/money',
  invoice: '/document/{invoice}',
  quote: '/document/{acceptedQuote}',
  editor: '/document/edit?id={shortDraft}',
  'long-editor': '/document/edit?id={longDraft}',
  preview: '/document/preview?id={invoice}',
  amend: '/document/amend?id={invoice}',
  'sign-quote': '/document/sign?id={sentQuote}',
  stage: '/document/stage?id={acceptedQuote}',
  credit: '/document/credit?id={invoice}',
  'write-off': '/document/adjust?id={invoice}&kind=writeOff',
  'pay-code': '/document/code?id={invoice}',
  chasing: '/chasing',
  chase: '/document/chase?id={invoice}',
  payment: '/payment/{payment}',
  'payment-form': '/payment/new?invoiceId={invoice}',
  'lump-sum': '/payment/lump-sum?customerId={customer}',
  'opening-balance': '/payment/opening-balance?customerId={customer}',
  statement: '/statement?customerId={customer}',
  'statement-preview': `/statement/preview?customerId={customer}&${QUARTER}`,
  reports: '/reports',
  'sales-report': '/reports/sales',
  'debt-report': '/reports/debt',
  'tax-report': '/reports/taxReceived',
  'customers-report': '/reports/customers',
  'report-records': `/reports/records?source=invoiced&title=Invoiced&${QUARTER}`,

  settings: '/settings',
  profile: '/settings/profile?part=business',
  'payment-settings': '/settings/profile?part=payment',
  'document-settings': '/settings/profile?part=documents',
  numbering: '/settings/profile?part=numbering',
  tax: '/settings/tax',
  'rate-form': '/settings/rate?id={rate}',
  'price-list': '/settings/prices',
  'price-form': '/settings/price?id={priceItem}',
  archive: '/settings/archive',
  backup: '/settings/backup',
  restore: '/settings/restore',
  import: '/settings/import',
  export: '/settings/export',
  privacy: '/settings/privacy',
};

/** The address of each screen for the generated book in this file. */
export function screensOf(bookPath: string): typeof SCREENS {
  const book = new DatabaseSync(bookPath, { readOnly: true });
  const idOf = (_: string, name: string) => {
    const [id] = Object.values(book.prepare(RECORDS[name] ?? '').get() ?? {});
    if (typeof id !== 'string') throw new Error(`The book has no ${name}`);
    return id;
  };
  const screens = Object.entries(SCREENS).map(([name, url]) => [
    name,
    url.replace(/\{(\w+)\}/g, idOf),
  ]);
  book.close();
  return Object.fromEntries(screens) as typeof SCREENS;
}
