import { expect, test } from 'vitest';
import { nodeDevice } from '../../../testing/node-device';
import { temporaryFolder } from '../../../testing/phones';
import { Refusal } from '../base/refusal';
import { describeError } from './error-report';
import { createMonitoring } from './monitoring';

async function launch(device) {
  const monitoring = createMonitoring(device);
  await monitoring.load();
  monitoring.sawScreen('/customer/[id]');
  monitoring.usedFeature('save');
  monitoring.report(new Refusal('Not a fault'));
  monitoring.report(new TypeError('Dana'));
  await monitoring.sendUsage();
  return device.monitorCalls.splice(0).map(([name]) => name);
}

test('is silent until switched on, sends usage once a day, and closes when switched off', async () => {
  const device = nodeDevice({ folder: temporaryFolder() });
  expect(await launch(device)).toEqual([]);

  const settings = createMonitoring(device);
  await settings.choose(true);
  expect(device.monitorCalls.splice(0)).toEqual([['start']]);
  const everyLaunch = ['start', 'addBreadcrumb', 'addBreadcrumb', 'captureError'];
  expect(await launch(device)).toEqual([...everyLaunch, 'captureUsage']);
  expect(await launch(device)).toEqual(everyLaunch);
  device.setClock('2027-03-11T00:01');
  expect(await launch(device)).toContain('captureUsage');

  await settings.choose(false);
  expect(await launch(device)).toEqual(['stop']);
});

test.each([
  new Error('SECRET'),
  new Error('Meet\n    at SECRET (Main Street:9:30)'),
  Object.assign(new Error('x'), { name: 'SECRET', code: 'SECRET' }),
  new Error('x', { cause: new Error('SECRET') }),
  { message: 'SECRET', stack: 'SECRET' },
  'SECRET',
])('an error’s words stay on the phone: %#', (error) => {
  expect(JSON.stringify(describeError(error))).not.toContain('SECRET');
});

test('an error keeps its type, code and frames', () => {
  expect(describeError(Object.assign(new RangeError('at'), { code: 'ERR_UNZIP' }))).toEqual({
    type: 'RangeError',
    code: 'ERR_UNZIP',
    stack: expect.stringMatching(/^ {4}at .*monitoring\.test\.ts:\d+/),
  });
});
