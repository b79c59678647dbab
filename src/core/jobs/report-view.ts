import type { Reader } from '../db/store';
import type { Task } from '../db/tables/jobs';
import { readJob } from './jobs';
import { readWorkReport, type ReportInput, type WorkReport } from './work-reports';

export type ReportView = Awaited<ReturnType<typeof readReportView>>;

export async function readReportView(r: Reader, id: string) {
  const report = await readWorkReport(r, id);
  const { title, customerName, lines } = await readJob(r, report.jobId);
  const quoted = await r.db
    .selectFrom('documents')
    .innerJoin('documentLines', 'documentId', 'id')
    .select('description')
    .where('jobId', '=', report.jobId)
    .where('status', '=', 'Accepted')
    .orderBy('id')
    .orderBy('position')
    .execute();
  const successor = await r.db
    .selectFrom('workReports')
    .select('id')
    .where('workOrderId', '=', id)
    .executeTakeFirst();
  return {
    ...report,
    jobTitle: title,
    customerName,
    /** What was agreed, to start the checklist from. */
    agreedTasks: (quoted.length ? quoted : lines).map((line): Task => ({
      text: line.description,
      done: false,
    })),
    /** The service report that took over from this work order. */
    serviceReportId: successor?.id ?? null,
  };
}

/** A report as its editor holds it. */
export function toReportInput(report: WorkReport): ReportInput {
  const { id, date, tasks, materials, notes, minutesSpent, timerStartedAt } = report;
  const captions = report.photos.map((photo) => ({ id: photo.id, caption: photo.caption }));
  return { id, date, tasks, materials, notes, minutesSpent, timerStartedAt, captions };
}
