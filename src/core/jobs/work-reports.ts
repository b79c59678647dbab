import type { Updateable } from 'kysely';
import { array, boolean, object, string, type InferType } from 'yup';
import type { Timestamp } from '../base/calendar';
import { sumBy } from '../base/money';
import { found, refuse } from '../base/refusal';
import { signedAt, type SignatureInput } from '../base/signature';
import { LONG_TEXT, optionalText, requiredDate, validate, wholeNumber } from '../base/validation';
import { fromJson, toJson } from '../db/columns';
import { insertMany } from '../db/insert-many';
import type { Schema } from '../db/schema';
import type { Reader, Writer } from '../db/store';
import type { WorkReportKind } from '../db/tables/jobs';
import { lineSchema } from '../pricing/lines';
import { readJobHead } from './job-rows';
import { advanceJob, logJob } from './status';
import { MAX_MINUTES_SPENT, stopTimer } from './time';

export const WORK_REPORT_LABELS: Record<WorkReportKind, string> = {
  workOrder: 'Work order',
  serviceReport: 'Service report',
};

const TIME = 'Enter whole hours and minutes, up to 9,999 hours.';

const reportSchema = object({
  id: string().required(),
  date: requiredDate(),
  tasks: array(
    object({
      text: string().trim().ensure().max(LONG_TEXT, `Use at most ${LONG_TEXT} characters.`),
      done: boolean().default(false),
    }),
  ).required(),
  materials: array(lineSchema.pick(['description', 'quantityMilli'])).required(),
  notes: optionalText(LONG_TEXT),
  minutesSpent: wholeNumber(0, MAX_MINUTES_SPENT, TIME).required(TIME),
  timerStartedAt: string().datetime().nullable().default(null),
  /** By photo. */
  captions: array(object({ id: string().required(), caption: optionalText(500) })).default([]),
});

export type ReportInput = InferType<typeof reportSchema>;
export type WorkReport = Awaited<ReturnType<typeof readWorkReport>>;
export type ReportPhoto = WorkReport['photos'][number];

async function readReports(r: Reader, by: 'id' | 'jobId', id: string) {
  const rows = await r.db
    .selectFrom('workReports')
    .selectAll()
    .where(by, '=', id)
    .orderBy('id')
    .execute();
  if (rows.length === 0) return [];
  const photos = await r.db
    .selectFrom('reportPhotos')
    .selectAll()
    .where(
      'reportId',
      'in',
      rows.map((row) => row.id),
    )
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    tasks: fromJson(row.tasks),
    materials: fromJson(row.materials),
    signature: row.signature && fromJson(row.signature),
    photos: photos.filter((photo) => photo.reportId === row.id),
  }));
}

export const readJobReports = (r: Reader, jobId: string) => readReports(r, 'jobId', jobId);

export async function readWorkReport(r: Reader, id: string) {
  const [report] = await readReports(r, 'id', id);
  return found(report, 'report');
}

/** What was signed cannot change while the signature stands. */
export async function readUnsignedReport(r: Reader, id: string): Promise<WorkReport> {
  const report = await readWorkReport(r, id);
  return report.signature ? refuse('This report is signed. Choose Edit to change it.') : report;
}

async function updateReport(w: Writer, id: string, changes: Updateable<Schema['workReports']>) {
  await w.db.updateTable('workReports').set(changes).where('id', '=', id).execute();
}

/** Leaves out each work order that a service report has taken over. */
const withoutTakenOver = (reports: WorkReport[]) =>
  reports.filter(({ id }) => !reports.some((other) => other.workOrderId === id));

/** A service report takes over from the job's work order, running timer included. */
export async function addReport(w: Writer, jobId: string, kind: WorkReportKind): Promise<string> {
  const job = await readJobHead(w, jobId);
  const earlier = kind === 'serviceReport' ? withoutTakenOver(await readJobReports(w, jobId)) : [];
  const order = earlier.findLast((report) => report.kind === 'workOrder');
  const id = w.newId();
  await w.db
    .insertInto('workReports')
    .values({
      id,
      jobId,
      kind,
      workOrderId: order?.id,
      date: kind === 'workOrder' ? (job.scheduledOn ?? w.today) : w.today,
      tasks: toJson(order?.tasks ?? []),
      materials: toJson(order?.materials ?? []),
      notes: order?.notes,
      minutesSpent: order?.minutesSpent ?? 0,
      timerStartedAt: order?.timerStartedAt,
      createdAt: w.now,
    })
    .execute();
  if (order) {
    await updateReport(w, order.id, stopTimer(order, w.now));
    const photos = order.photos.map((photo) => ({ ...photo, id: w.newId(), reportId: id }));
    await insertMany(w.db, 'reportPhotos', photos);
  }
  return id;
}

/** The job's latest report of this kind, or a new one. */
export async function openReport(w: Writer, jobId: string, kind: WorkReportKind): Promise<string> {
  const latest = (await readJobReports(w, jobId)).findLast((report) => report.kind === kind);
  return latest?.id ?? addReport(w, jobId, kind);
}

/** Rows left blank are dropped. Starting the timer starts the job. */
export async function saveReport(w: Writer, input: ReportInput): Promise<void> {
  const { id, tasks, materials, captions, ...report } = validate(reportSchema, input);
  const before = await readUnsignedReport(w, id);
  await updateReport(w, id, {
    ...report,
    tasks: toJson(tasks.filter((task) => task.text)),
    materials: toJson(materials.filter((material) => material.description)),
  });
  for (const photo of before.photos) {
    const { caption } = captions.find((typed) => typed.id === photo.id) ?? photo;
    if (caption === photo.caption) continue;
    await w.db.updateTable('reportPhotos').set({ caption }).where('id', '=', photo.id).execute();
  }
  if (report.timerStartedAt && !before.timerStartedAt)
    await advanceJob(w, before.jobId, 'InProgress');
}

/** Signing stops the timer, so that the time signed for cannot grow. */
export async function signReport(w: Writer, id: string, input: SignatureInput): Promise<void> {
  const signature = signedAt(w.now, input);
  const report = await readUnsignedReport(w, id);
  await updateReport(w, id, { ...stopTimer(report, w.now), signature: toJson(signature) });
  const happening = `${WORK_REPORT_LABELS[report.kind]} signed by ${signature.signer}`;
  await logJob(w, await readJobHead(w, report.jobId), happening);
}

export async function clearSignature(w: Writer, id: string): Promise<void> {
  const { signature, kind, jobId } = await readWorkReport(w, id);
  if (!signature) return;
  await updateReport(w, id, { signature: null });
  await logJob(w, await readJobHead(w, jobId), `${WORK_REPORT_LABELS[kind]} signature cleared`);
}

export async function deleteReport(w: Writer, id: string): Promise<void> {
  await readUnsignedReport(w, id);
  await w.db.deleteFrom('workReports').where('id', '=', id).execute();
}

/** The time and materials on all of a job's reports, each counted once. Timers count up to `now`. */
export async function readRecordedWork(r: Reader, jobId: string, now?: Timestamp) {
  const reports = withoutTakenOver(await readJobReports(r, jobId));
  return {
    minutes: sumBy(reports, (report) => (now ? stopTimer(report, now) : report).minutesSpent),
    materials: reports.flatMap((report) => report.materials),
  };
}
