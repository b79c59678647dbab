import * as Notifications from 'expo-notifications';
import type { ReminderPermission, Reminders } from '../core/base/services/reminders';

const CHANNEL = 'follow-ups';

function toPermission({
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.UNDETERMINED ? 'unasked' : 'refused';
}

export const reminders: Reminders = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 and later prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Follow-ups',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async replaceAll(wanted) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, at, title, body } of wanted) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      });
    }
  },
};
