import { sql } from 'kysely';
import { openBook } from '../testing/book';
import { backUp } from '../testing/contents';
import { fillBook } from '../testing/full-book';
import { expect, test } from './support/app';
import { restoreAtWelcome } from './support/data';

const MARKER = 'ZQXJ';

test('no record reaches monitoring, and with the switch off there are no calls', async ({
  app,
  page,
}, info) => {
  const book = await openBook({ folder: info.outputPath('phone') });
  const ids = await fillBook(book, MARKER);
  // Faults that quote the user's text, as SQLite's and JSON's own do.
  await book.write(async ({ db }) => {
    await sql`create trigger fault before update on customers begin select raise(abort, new.name); end`.execute(
      db,
    );
    await sql`update documents set signature = ${MARKER} where number = 'INV-0004'`.execute(db);
  });
  const backup = await backUp(book.device);
  const hosts = new Set<string>();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).hostname),
  );

  const takeCalls = () => page.evaluate<unknown[][]>('monitorCalls.splice(0)');
  // The same people are on every tab, so each must be in front before its rows are looked for.
  async function onTab(name: string, ...taps: (string | RegExp)[]) {
    await app.tap(name);
    await page.getByRole('heading', { name, exact: true }).and(app.inFront).waitFor();
    await app.tap(...taps);
  }
  async function useTheApp() {
    await onTab('Leads', /Lee Example/, 'Back');
    await onTab('Money', /INV-0002/, 'Back');
    await onTab('Customers', /Dana Sample/, 'Edit', 'Save');
    await app.sees('That didn’t work');
    await app.tap('Cancel', 'Back', 'Back');
    await onTab('Money', /INV-0004/);
    await app.sees('Something went wrong');
    await app.tap('Back', 'Jobs', 'Home', 'Search');
    await app.fill({ 'Search everything': MARKER });
    await app.tap('Back');
    for (const state of ['hidden', 'visible']) {
      await page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
    }
    await app.tap('Settings', /^Privacy/);
  }

  await app.open();
  await expect(app.control('Share usage data')).not.toBeChecked();
  await restoreAtWelcome(app, backup);
  await app.tap('Done');
  await useTheApp();
  expect(await takeCalls()).toEqual([]);

  await app.tap('Share usage data', 'Back', 'Back');
  await useTheApp();
  const calls = await takeCalls();
  expect(calls).toContainEqual(['addBreadcrumb', 'screen', '/customer/[id]']);
  expect(calls).toContainEqual(['captureUsage']);
  for (const type of ['Error', 'SyntaxError'])
    expect(calls).toContainEqual(['captureError', expect.objectContaining({ type })]);
  expect(JSON.stringify(calls)).not.toMatch(
    new RegExp([MARKER, ...Object.values(ids)].join('|'), 'i'),
  );

  await app.tap('Share usage data', 'Back', 'Back');
  expect(await takeCalls()).toEqual([['stop']]);
  expect([...hosts]).toEqual(['localhost']);
  app.errors.splice(0).forEach((error) => expect(error).toContain(MARKER));
});
