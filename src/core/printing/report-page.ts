import { formatFor, type Format } from '../base/format';
import type { Files } from '../base/services/files';
import type { Printable } from '../base/services/printer';
import { inlineImage } from '../base/stored-images';
import { readLetterhead } from '../billing/sealing';
import type { Reader } from '../db/store';
import type { Material, Task } from '../db/tables/jobs';
import { readJobHead } from '../jobs/job-rows';
import { describeMinutes } from '../jobs/time';
import { readWorkReport, WORK_REPORT_LABELS, type ReportPhoto } from '../jobs/work-reports';
import { readProfile } from '../settings/profile';
import { html, type Html } from './html';
import { paragraph, printablePage, signatureBlock, titled } from './page';

const SIGNED_AS = { workOrder: 'Approved by', serviceReport: 'Signed off by' };

/** A work order or service report, ready to preview or print. It shows no prices. */
export async function readReportPage(r: Reader, files: Files, id: string): Promise<Printable> {
  const profile = await readProfile(r);
  const format = formatFor(r.locale, profile.currency);
  const { kind, tasks, signature, minutesSpent, ...report } = await readWorkReport(r, id);
  const job = await readJobHead(r, report.jobId);
  const letterhead = await readLetterhead(r, profile, WORK_REPORT_LABELS[kind], job);
  const done = tasks.filter((task) => task.done).length;

  return printablePage({
    fileName: `${WORK_REPORT_LABELS[kind]} ${report.date} ${letterhead.to.name}`,
    paper: profile.paper,
    letterhead,
    logo: await inlineImage(files, profile.logoPath),
    reference: job.title,
    addressedAs: 'Customer',
    siteAddress: job.siteAddress,
    facts: [
      ['Date', format.date(report.date)],
      ['Time spent', minutesSpent ? describeMinutes(minutesSpent) : null],
      ['Tasks done', done ? `${done} of ${tasks.length}` : null],
    ],
    body: html`${taskTable(tasks)} ${materialTable(report.materials, format)}
      <div class="columns">
        <div>${titled('Technician notes', report.notes)}</div>
        ${signature && html`<div class="side">${signatureBlock(SIGNED_AS[kind], signature, format)}</div>`}
      </div>
      ${await photoSection(files, report.photos)}`,
  });
}

const tickBox = (done: boolean) =>
  html`<svg
    viewBox="0 0 16 16"
    width="15"
    height="15"
    fill="none"
    stroke="currentColor"
    stroke-width="1.4"
    style="vertical-align: middle"
    role="img"
    aria-label="${done ? 'Done' : 'Not done'}"
  >
    <rect x="1" y="1" width="14" height="14" rx="3" />
    ${done && html`<path d="M4.5 8.2 7 10.8l4.5-5.5" />`}
  </svg>`;

function table(headings: [string, string], rows: [text: string, figure: string | Html][]) {
  if (rows.length === 0) return null;
  return html`<table>
    <thead>
      <tr>
        <th>${headings[0]}</th>
        <th class="figure">${headings[1]}</th>
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        ([text, figure]) =>
          html`<tr>
            <td>${paragraph(text)}</td>
            <td class="figure">${figure}</td>
          </tr>`,
      )}
    </tbody>
  </table>`;
}

const taskTable = (tasks: Task[]) =>
  table(
    ['Task', 'Done'],
    tasks.map(({ text, done }) => [text, tickBox(done)]),
  );

const materialTable = (materials: Material[], format: Format) =>
  table(
    ['Material', 'Qty'],
    materials.map((used) => [used.description, format.quantity(used.quantityMilli)]),
  );

const PHOTO_STYLE =
  'display: block; max-width: 100%; max-height: 160pt; margin-bottom: 4pt; border-radius: 4pt';

/** Two to a row. A row is never split by a page break. */
async function photoSection(files: Files, photos: ReportPhoto[]) {
  if (photos.length === 0) return null;
  const figures: Html[] = [];
  for (const { smallPath, caption } of photos) {
    const source = await inlineImage(files, smallPath);
    const picture = source
      ? html`<img src="${source}" alt="Photo ${figures.length + 1}" style="${PHOTO_STYLE}" />`
      : paragraph('This photo’s file is missing.');
    figures.push(html`${picture}${paragraph(caption, 'muted')}`);
  }
  const rows = figures.map(
    (left, index) =>
      index % 2 === 0 &&
      html`<div class="columns" style="margin: 0 0 10pt">
        <div>${left}</div>
        <div>${figures[index + 1]}</div>
      </div>`,
  );
  return html`<section class="block">
    <h2>Photos</h2>
    ${rows}
  </section>`;
}
