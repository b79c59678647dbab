import { shiftDate } from '../src/core/base/calendar';
import type { Recurrence } from '../src/core/db/tables/jobs';
import { saveJob, type JobInput } from '../src/core/jobs/jobs';
import { toReportInput } from '../src/core/jobs/report-view';
import { readWorkReport, saveReport, type ReportInput } from '../src/core/jobs/work-reports';
import type { Book } from './book';

export const weekly = (interval = 1, until: string | null = null): Recurrence => ({
  freq: 'weekly',
  interval,
  until,
});

export const monthly = (interval = 1): Recurrence => ({ freq: 'monthly', interval, until: null });

export const runOfDays = (from: string, length: number) =>
  Array.from({ length }, (_, days) => shiftDate(from, { days }));

/** Adds a job, for a new customer unless it names one. */
export async function addJob(book: Book, job: JobInput = {}): Promise<string> {
  const customerId = job.customerId ?? (await book.customer());
  return book.write(saveJob, { title: 'Mow the lawn', ...job, customerId });
}

/** Changes some of a report, as its editor would. */
export async function fillReport(book: Book, id: string, changes: Partial<ReportInput>) {
  await book.write(saveReport, {
    ...toReportInput(await book.read(readWorkReport, id)),
    ...changes,
  });
}
