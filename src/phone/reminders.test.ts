import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { reminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('Android’s “denied” before the first prompt still leads to one, after the channel', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  await reminders.requestPermission();
  const [channelMade] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [asked] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelMade).toBeLessThan(asked);
});

test('after a final refusal, asking opens the system’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await reminders.requestPermission()).toBe('refused');
  expect(openSettings).toHaveBeenCalled();
});

test('notifications without exact alarms are inexact, and asking offers those', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await reminders.requestPermission()).toBe('inexact');
  expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalled();
});

test('notifications that are switched off count as refused, though the permission is held', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });
  expect(await reminders.permission()).toBe('refused');
});

test('nothing is scheduled without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  await reminders.replaceAll([{ id: 'soon', at: new Date(Date.now() + 3_600_000) }]);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('only stale notifications are cancelled, and a past date is skipped', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'stale' },
    { identifier: 'soon' },
  ]);
  const reminder = (id, wait) => ({
    id,
    at: new Date(Date.now() + wait),
    title: 'Dana',
    body: 'Call',
  });
  const soon = reminder('soon', 3_600_000);
  await reminders.replaceAll([reminder('past', -1), soon]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['stale']]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'soon', trigger: { type: 'date', date: soon.at } }],
  ]);
});

test('the tap that launched the app is reported and cleared, and so are later ones', () => {
  const tapOn = (identifier) => ({ notification: { request: { identifier } } });
  const [listener, remove] = [jest.fn(), jest.fn()];
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn('cold'));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const stop = reminders.onOpened(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('warm'));
  stop();
  expect(listener.mock.calls).toEqual([['cold'], ['warm']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalled();
});
