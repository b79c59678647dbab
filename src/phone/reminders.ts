import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Reminder, ReminderPermission, Reminders } from '../core/base/services/reminders';

const CHANNEL = 'follow-ups';

const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Follow-ups',
    importance: Notifications.AndroidImportance.HIGH,
  });

async function permission(): Promise<ReminderPermission> {
  const { granted, canAskAgain, status } = await Notifications.getPermissionsAsync();
  // Android's status reads "denied" before it has ever asked, so it cannot tell the two apart.
  if (!granted) return canAskAgain ? 'unasked' : 'refused';
  // Android can hold the permission while the app's notifications are switched off.
  if (status === Notifications.PermissionStatus.DENIED) return 'refused';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

async function schedule({ id, at, title, body }: Reminder): Promise<void> {
  // Its minute can arrive while earlier ones are being scheduled, and iOS rejects a past date.
  if (at.getTime() <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  });
}

export const reminders: Reminders = {
  permission,

  async requestPermission() {
    const before = await permission();
    if (before === 'refused') await Linking.openSettings();
    if (before === 'inexact') await Notifications.requestExactAlarmPermissionsAsync();
    if (before === 'unasked') {
      // Android 13 and later prompt only once a channel exists.
      await createChannel();
      await Notifications.requestPermissionsAsync();
    }
    return permission();
  },

  // An id that is scheduled again is replaced, so being stopped halfway loses no reminder.
  async replaceAll(wanted) {
    const ids = new Set(wanted.map(({ id }) => id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!ids.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    // iOS can reject a notification that it may not show. A change of permission calls this again.
    if (wanted.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
    await createChannel();
    for (const reminder of wanted) await schedule(reminder);
  },

  onOpened(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    // The tap that launched the app came before anything was listening.
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
