import type { InferType } from 'yup';
import { sumBy } from '../../base/money';
import { found, refuse } from '../../base/refusal';
import type { Provenance } from '../../contacts/contact-fields';
import { customerSchema, type ValidCustomer } from '../../contacts/customers';
import { toFlag } from '../../db/columns';
import type { JobStatus } from '../../db/tables/jobs';
import { updateJob } from '../../jobs/job-rows';
import { insertJobs, jobSchema } from '../../jobs/jobs';
import { JOB_STATUS_LABELS } from '../../jobs/status';
import { lineCents } from '../../pricing/lines';
import { computeTotals } from '../../pricing/totals';
import { fold } from '../../search/words';
import { addressReader } from './addresses';
import { PERSON_ROLES } from './contacts';
import { lines, provenanceOf, type Fields } from './fields';
import { checked, type Importer } from './importer';
import { pricingReader } from './job-lines';
import { saveTags, tagsOf } from './labels';
import { ensureCustomers, findCustomers } from './named-customers';
import { personReader } from './people';
import { scheduleOf } from './schedules';
import type { Row } from './table';

const STILL_TO_INVOICE = /invoicing|(?:to|tobe|not|notyet|un|awaiting|needs)(?:invoice|bill)/;

const STATUSES: Record<JobStatus, RegExp> = {
  Cancelled: /cancel|unsuccessful|lost|declined/,
  Enquiry: /[ei]nquiry|request|unscheduled|^new|^lead/,
  InProgress: /progress|^started|underway|ongoing/,
  Completed: /^complete|^done|^finished|^closed|^invoiced|^paid/,
  Quoted: /quot|estimate/,
  Scheduled: /scheduled|booked|upcoming|planned|confirmed/,
};

const ownFields = jobSchema.omit(['customerId']);

interface JobDraft extends Provenance {
  job: InferType<typeof ownFields>;
  customer: ValidCustomer;
  tags: string[];
  billed: boolean;
  noCharge: boolean;
}

type Visit = Pick<JobDraft['job'], 'title' | 'scheduledOn' | 'scheduledTime' | 'siteAddress'>;

const visitKey = (who: string, { title, scheduledOn, scheduledTime, siteAddress }: Visit) =>
  fold([who, title, scheduledOn, scheduledTime, siteAddress].join('\n'));

/** Finished work from another system was invoiced there, unless the file says otherwise. */
function progressOf(fields: Fields, row: Row) {
  const awaitsInvoice = fields.oneOf(row, 'status', { Completed: STILL_TO_INVOICE });
  const status = fields.oneOf(row, 'status', STATUSES) ?? awaitsInvoice;
  const invoiced = fields.own(row, 'Invoiced');
  return {
    status,
    billed: invoiced ? invoiced === 'Yes' : status === 'Completed' && !awaitsInvoice,
    noCharge: fields.own(row, 'No charge') === 'Yes',
  };
}

export const jobs: Importer<JobDraft> = {
  roles: [
    'title',
    'description',
    'time',
    'date',
    'status',
    ...PERSON_ROLES,
    'amount',
    'minutes',
    'repeats',
    'until',
    'notes',
    'tags',
    'archived',
  ],

  reader(fields, business) {
    const personOf = personReader(fields);
    const siteOf = addressReader(fields, 'site');
    const billingOf = addressReader(fields, 'billing');
    const pricingOf = pricingReader(fields, business);
    return (row) => {
      const { spare, ...person } = personOf(row);
      if (!person.name) refuse('A job needs a customer’s name.');
      const description = fields.value(row, 'description', '\n');
      const title = fields.text(row, 'title') || description.replace(/\n.*/s, '').slice(0, 80);
      if (!title) refuse('A job needs a title or a description.');
      const { status, ...billing } = progressOf(fields, row);
      const unknownStatus = !status && fields.value(row, 'status');
      const names = [person.name, person.company];
      const priced = pricingOf(row, title);
      const job = checked(ownFields, {
        title,
        status,
        ...scheduleOf(fields, row, status),
        siteAddress: siteOf(row, names),
        notes: lines(
          description !== title && description,
          fields.value(row, 'notes', '\n'),
          unknownStatus && `Status: ${unknownStatus}`,
        ),
        ...priced,
      });
      if (priced.lines.length > 0) computeTotals(priced, business.rates);
      return {
        job,
        customer: checked(customerSchema, {
          ...person,
          billingAddress: billingOf(row, names),
          notes: spare,
        }),
        tags: tagsOf(fields, row),
        ...billing,
        ...provenanceOf(fields, row),
      };
    };
  },

  keysOf: ({ job, customer }) => ({
    job: visitKey([customer.name, customer.phone, customer.email].join(), job),
  }),

  async findSaved(r, drafts) {
    const customers = await findCustomers(r, drafts);
    const saved = await r.db
      .selectFrom('jobs')
      .select(['customerId', 'title', 'scheduledOn', 'scheduledTime', 'siteAddress'])
      .where(
        'customerId',
        'in',
        customers.flatMap(({ id }) => id ?? []),
      )
      .execute();
    const keys = new Set(saved.map((job) => visitKey(job.customerId, job)));
    return drafts.map(({ job }, index) => {
      const { id = '', doubt } = customers[index] ?? {};
      return keys.has(visitKey(id, job)) ? 'This customer already has this job' : doubt;
    });
  },

  describe: ({ job, customer }, format) => ({
    title: job.title,
    detail: [
      customer.name,
      job.scheduledOn && format.date(job.scheduledOn),
      job.scheduledTime && format.time(job.scheduledTime),
      job.status ? JOB_STATUS_LABELS[job.status] : null,
      job.lines.length > 0 ? format.money(sumBy(job.lines, lineCents)) : null,
    ],
  }),

  async save(w, drafts) {
    const customerIds = await ensureCustomers(w, drafts);
    const rows = drafts.map(({ job, billed }, index) => ({
      ...job,
      id: w.newId(),
      customerId: found(customerIds[index], 'customer'),
      billed,
    }));
    await insertJobs(w, rows);
    await saveTags(
      w,
      'job',
      rows.map(({ id }) => id),
      drafts,
    );
    for (const [index, { id }] of rows.entries()) {
      const { archived = false, noCharge = false, createdAt } = drafts[index] ?? {};
      if (!archived && !noCharge && !createdAt) continue;
      await updateJob(w, id, {
        archived: toFlag(archived),
        noCharge: toFlag(noCharge),
        createdAt: createdAt ?? w.now,
      });
    }
  },
};
