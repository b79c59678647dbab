import * as Sentry from '@sentry/react-native';
import { sentryMonitor } from './monitor';

const DSN = 'http://key@localhost/1';
const FRAME = '    at save (address at index.android.bundle:1:2345)';
const mockSent = [];

// Sentry's own SDK, with a transport that keeps what it would have sent.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async ([, items]) => void mockSent.push(...items.map(([, event]) => event)),
    flush: async () => true,
  });
  // These two reach for the dev server and for React Native's global handlers.
  const integrations = (all) =>
    all.filter(({ name }) => !/DebugSymbolicator|ErrorHandlers/.test(name));
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, transport, integrations })) };
});

async function sentAfter(work: () => void) {
  work();
  await Sentry.flush();
  return mockSent.splice(0);
}

test('with no DSN, Sentry is never started', () => {
  const monitor = sentryMonitor(undefined);
  monitor.start();
  monitor.captureUsage();
  monitor.stop();
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('events hold types, codes, frames and screen names, and nothing once stopped', async () => {
  const monitor = sentryMonitor(DSN);
  monitor.start();
  monitor.addBreadcrumb('screen', '/customer/[id]');
  Sentry.addBreadcrumb({ category: 'console', message: 'SECRET' });
  Sentry.setUser({ id: 'SECRET' });
  Sentry.setContext('device', { name: 'SECRET’s phone', model: 'Pixel' });

  const message = 'SECRET\n    at SECRET (Main Street:9:30)';
  const uncaught = Object.assign(new TypeError(message), {
    stack: `TypeError: ${message}\n${FRAME}`,
  });
  const sent = await sentAfter(() => {
    Sentry.captureException(uncaught);
    Sentry.captureException({ SECRET: 'SECRET' });
    monitor.captureError({ type: 'RangeError', code: 'ERR_UNZIP', stack: FRAME });
    monitor.captureUsage();
  });
  expect(JSON.stringify(sent)).not.toContain('SECRET');
  const stacktrace = { frames: [{ function: 'save' }] };
  expect(sent).toMatchObject([
    { exception: { values: [{ type: 'TypeError', stacktrace }] } },
    { exception: { values: [{ type: 'NonError' }] } },
    { exception: { values: [{ type: 'RangeError', value: 'ERR_UNZIP', stacktrace }] } },
    { message: 'usage', breadcrumbs: [{ category: 'screen', message: '/customer/[id]' }] },
  ]);

  monitor.stop();
  expect(await sentAfter(() => Sentry.captureException(new Error()))).toEqual([]);
});
