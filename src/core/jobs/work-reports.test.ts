import { expect, test } from 'vitest';
import { openBook } from '../../../testing/book';
import { addJob, fillReport } from '../../../testing/jobs';
import { readJob } from './jobs';
import { putReportPhoto, removeReportPhoto } from './report-photos';
import { setJobStatus } from './status';
import {
  addReport,
  clearSignature,
  deleteReport,
  openReport,
  readRecordedWork,
  readWorkReport,
  signReport,
} from './work-reports';

const SIGNATURE = { signer: 'Dana Sample', strokes: 'M10 10L90 40' };
const SEAL = { description: 'Seal', quantityMilli: 2000 };
const photoOf = (reportId: string, id = 'photo') => ({
  id,
  reportId,
  filePath: 'files/a.jpeg',
  smallPath: 'files/b.jpeg',
  caption: 'Before',
});

async function begin(kind = 'serviceReport') {
  const book = await openBook();
  const jobId = await addJob(book, { scheduledOn: '2027-03-10' });
  return { book, jobId, id: await book.write(addReport, jobId, kind) };
}

test('a service report takes over from its work order, and the work is counted once', async () => {
  const { book, jobId, id: order } = await begin('workOrder');
  const work = {
    tasks: [{ text: 'Drain down', done: true }],
    materials: [SEAL],
    notes: 'Worn',
    minutesSpent: 30,
  };
  await fillReport(book, order, { ...work, tasks: [...work.tasks, { text: ' ', done: false }] });
  await book.write(putReportPhoto, photoOf(order));

  const id = await book.write(openReport, jobId, 'serviceReport');
  expect(await book.write(openReport, jobId, 'serviceReport')).toBe(id);
  expect(await book.read(readWorkReport, id)).toMatchObject({
    ...work,
    photos: [{ caption: 'Before' }],
  });

  await fillReport(book, await book.write(addReport, jobId, 'serviceReport'), { minutesSpent: 15 });
  expect(await book.read(readRecordedWork, jobId)).toEqual({ minutes: 45, materials: [SEAL] });
});

test.each([
  ['signing', '10:30', 100],
  ['completing', '10:30', 100],
  ['signing', '08:00', 10],
])(
  'a timer starts the job, and %s at %s stops it at %i minutes',
  async (how, time, minutesSpent) => {
    const { book, jobId, id } = await begin();
    await fillReport(book, id, {
      minutesSpent: 10,
      timerStartedAt: book.device.now().toISOString(),
    });
    expect((await book.read(readJob, jobId)).status).toBe('InProgress');
    book.device.setClock(`2027-03-10T${time}`);
    await (how === 'signing'
      ? book.write(signReport, id, SIGNATURE)
      : book.write(setJobStatus, jobId, 'Completed'));
    expect(await book.read(readWorkReport, id)).toMatchObject({
      minutesSpent,
      timerStartedAt: null,
    });
  },
);

test('nothing on a signed report changes until its signature is cleared', async () => {
  const { book, jobId, id } = await begin();
  await book.write(putReportPhoto, photoOf(id));
  await book.write(signReport, id, SIGNATURE);
  expect((await book.read(readWorkReport, id)).signature).toEqual({
    ...SIGNATURE,
    signedAt: book.device.now().toISOString(),
  });

  const changes = [
    () => fillReport(book, id, { notes: 'Added later' }),
    () => book.write(putReportPhoto, photoOf(id, 'another')),
    () => book.write(removeReportPhoto, photoOf(id)),
    async () => addJob(book, { id: jobId, customerId: await book.customer('Someone Else') }),
    () => book.write(deleteReport, id),
  ];
  for (const change of changes) await expect(change()).rejects.toThrow('signed');
  await book.write(clearSignature, id);
  for (const change of changes) await change();
});

test('unreadable numbers are refused beside their fields', async () => {
  const { book, id } = await begin();
  const refusal = await fillReport(book, id, {
    minutesSpent: NaN,
    materials: [{ ...SEAL, quantityMilli: 0 }],
  }).catch((error) => error);
  expect(Object.keys(refusal.fields).sort()).toEqual(['materials.0.quantityMilli', 'minutesSpent']);
});

test('the 51st photo is refused', async () => {
  const { book, id } = await begin();
  for (let count = 0; count < 50; count += 1)
    await book.write(putReportPhoto, photoOf(id, `${count}`));
  await expect(book.write(putReportPhoto, photoOf(id))).rejects.toThrow('at most 50 photos');
});
