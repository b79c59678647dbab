import { fixedDecimal, shortDecimal } from '../../base/decimal';
import { QUANTITY_DECIMALS } from '../../base/money';
import type { Material, Recurrence, Task } from '../../db/tables/jobs';
import type { Line } from '../../db/tables/pricing';
import { describeRecurrence } from '../../jobs/recurrence';
import { JOB_STATUS_LABELS } from '../../jobs/status';
import { LINE_COLUMNS } from '../../pricing/lines';
import { nest } from '../csv';
import {
  count,
  customer,
  fromJsonOf,
  JOB,
  labelled,
  LINE,
  lookUp,
  named,
  SIGNATURE,
  tagList,
  taxLabel,
  taxRate,
  yesNo,
  type Sheet,
} from './columns';

const JOB_CUSTOMER = customer(lookUp('jobs', 'customerId', 't.jobId'));

/** Only a series' last stored visit shows its rule, so that importing the file starts one series. */
const ofLastVisit = (sql: string) => `iif(plan is null or exists (select 1 from jobs
  where seriesKey = t.seriesKey and visitNumber > t.visitNumber and status <> 'Cancelled'), null, ${sql})`;

/** Repeats "Job lines" in one cell, so that importing the jobs brings their prices too. */
const LINES = fromJsonOf(
  `(select json_group_array(json_object(${LINE_COLUMNS.map((name) => `'${name}', ${name}`).join()})
    order by position) from jobLines where jobId = t.id)`,
  (lines: Line[], context) =>
    nest(
      lines.map((line) => [
        line.description,
        shortDecimal(line.quantityMilli, QUANTITY_DECIMALS),
        fixedDecimal(line.unitCents, context.format.decimals),
        taxLabel(line.taxRateId, context, 'current'),
      ]),
    ),
);

export const JOB_SHEETS: Sheet[] = [
  {
    name: 'Jobs',
    table: 'jobs',
    columns: {
      ID: 'id',
      Title: 'title',
      ...customer(),
      'Customer phone': lookUp('customers', 'phone', 't.customerId'),
      'Customer email': lookUp('customers', 'email', 't.customerId'),
      'Site address': 'siteAddress',
      Date: 'scheduledOn',
      Time: 'scheduledTime',
      Minutes: count('lengthMinutes'),
      Status: labelled('status', JOB_STATUS_LABELS),
      Repeats: fromJsonOf(ofLastVisit('plan'), (plan: Recurrence, { format }) =>
        describeRecurrence({ ...plan, until: null }, format),
      ),
      'Repeats until': ofLastVisit("plan ->> 'until'"),
      'Series ID': 'seriesKey',
      Lines: LINES,
      'Lines include tax': yesNo('pricesIncludeTax'),
      Notes: 'notes',
      Tags: tagList('jobId'),
      Invoiced: yesNo('billed'),
      'No charge': yesNo('noCharge'),
      Archived: yesNo('archived'),
      Created: 'createdAt',
    },
  },
  {
    name: 'Job lines',
    table: 'jobLines',
    key: ['jobId', 'position'],
    columns: {
      ...JOB,
      ...JOB_CUSTOMER,
      ...LINE,
      Tax: taxRate("ifnull(taxRateId, '')", 'current'),
      'Price includes tax': yesNo(lookUp('jobs', 'pricesIncludeTax', 't.jobId')),
    },
  },
  {
    name: 'Work orders and reports',
    table: 'workReports',
    columns: {
      ID: 'id',
      Type: labelled('kind', { workOrder: 'Work order', serviceReport: 'Service report' }),
      Date: 'date',
      ...JOB,
      ...JOB_CUSTOMER,
      Tasks: fromJsonOf('tasks', (tasks: Task[]) =>
        tasks.map(({ text, done }) => `${done ? 'Done' : 'To do'}: ${text}`).join('\n'),
      ),
      Materials: fromJsonOf('materials', (materials: Material[], { format }) =>
        materials
          .map((each) => `${format.quantity(each.quantityMilli)} × ${each.description}`)
          .join('\n'),
      ),
      Minutes: count('minutesSpent'),
      Notes: 'notes',
      ...SIGNATURE,
    },
  },
  {
    name: 'Report photos',
    table: 'reportPhotos',
    columns: {
      ID: 'id',
      'Report ID': 'reportId',
      ...named('Job', 'jobs', 'title', lookUp('workReports', 'jobId', 't.reportId')),
      Caption: 'caption',
      File: 'filePath',
    },
  },
];
