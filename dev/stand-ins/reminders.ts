import type { Reminders } from '../../src/core/base/services/reminders';

const PERMISSIONS = { granted: 'granted', denied: 'refused', default: 'unasked' } as const;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

let timers: number[] = [];

/** Browser notifications, which fire only while the tab is open. */
export const reminders: Reminders = {
  permission: async () => PERMISSIONS[Notification.permission],
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  async replaceAll(wanted) {
    for (const timer of timers) clearTimeout(timer);
    timers = wanted.flatMap(({ id, at, title, body }) => {
      const wait = at.getTime() - Date.now();
      if (wait > LONGEST_TIMER_MS) return [];
      return window.setTimeout(() => new Notification(title, { body, tag: id }), wait);
    });
  },
};
