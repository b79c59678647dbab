import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { copyFileSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sampleBook } from '../bench/sample/cache';
import { nodeDevice } from '../testing/node-device';
import { screensOf } from '../testing/screens';
import { launch, sees } from './support/app';

const settle = () => act(() => jest.advanceTimersByTimeAsync(50));

test('every route renders with data', async () => {
  const book = await sampleBook('demo', 1);
  const errors = jest.spyOn(console, 'error');
  const { folder } = nodeDevice();
  const databasePath = join(folder, 'book.db');
  mkdirSync(folder, { recursive: true });
  copyFileSync(book, databasePath);
  // From the copy, since the other preset's run may replace a book that was just generated.
  const urls = Object.values(screensOf(databasePath));
  const app = await launch(nodeDevice({ folder, databasePath }));
  await sees('Owed to you');

  // Onboarding is the first step of the main job's test.
  const rendered = new Set(['welcome']);
  for (const url of urls) {
    await act(() => router.navigate(url));
    await settle();
    await waitFor(() => screen.getAllByRole('heading', { name: /\w/ }), { timeout: 60_000 });
    await settle();
    expect({ url, errors: errors.mock.calls }).toEqual({ url, errors: [] });
    rendered.add(app.getSegments().join('/'));
    if (router.canDismiss()) await act(() => router.dismissAll());
  }

  const routes = readdirSync('src/app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !/_layout|\+not-found/.test(path))
    .map((path) => path.replaceAll('\\', '/').replace(/(\/index)?\.tsx$/, ''));
  expect([...rendered].sort()).toEqual(routes.sort());
});
