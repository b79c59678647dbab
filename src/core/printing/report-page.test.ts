import { afterEach, expect, test, vi } from 'vitest';
import { openBook } from '../../../testing/book';
import { addJob, fillReport } from '../../../testing/jobs';
import { putReportPhoto } from '../jobs/report-photos';
import { addReport, signReport } from '../jobs/work-reports';
import { readReportPage } from './report-page';

afterEach(() => vi.unstubAllEnvs());

/** Each file holds its own name, but for the one that is gone. */
const files = {
  size: async (path: string) => (path.includes('gone') ? null : 1),
  readBase64: async (path: string) => btoa(path),
};

test.each(['America/Los_Angeles', 'Pacific/Auckland', 'UTC'])(
  'a report signed late at night in %s inlines its pictures',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const book = await openBook({
      now: '2027-03-10T23:30',
      business: { logoPath: 'files/logo.png' },
    });
    const id = await book.write(
      addReport,
      await addJob(book, { title: '<i>Hedge' }),
      'serviceReport',
    );
    await fillReport(book, id, {
      tasks: [{ text: '<i>Trim', done: true }],
      materials: [{ description: '<i>Twine', quantityMilli: 1500 }],
      notes: '<i>Tidy',
    });
    for (const name of ['before', 'gone', 'later']) {
      const paths = { filePath: 'files/full.jpeg', smallPath: `files/${name}.jpeg` };
      await book.write(putReportPhoto, { ...paths, id: name, reportId: id, caption: '<i>' });
    }
    await book.write(signReport, id, { signer: '<i>Dana', strokes: 'M10 10L90 40' });

    const { html, name } = await book.read(readReportPage, files, id);
    const pictures = [...html.matchAll(/src="data:image\/\w+;base64,(.*?)"/g)].map(([, data]) =>
      atob(data),
    );
    expect(pictures).toEqual(['files/logo.png', 'files/before.jpeg', 'files/later.jpeg']);
    expect(html).toContain('d="M10 10L90 40"');
    expect(html).toContain('This photo’s file is missing.');
    expect(html).not.toContain('<i>');
    expect(name).toBe('Service report 2027-03-10 Dana Sample');
  },
);
