import type { Reminder, Reminders } from '../../src/core/base/services/reminders';

const PERMISSIONS = { granted: 'granted', denied: 'refused', default: 'unasked' } as const;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

let timers: number[] = [];
const listeners = new Set<(id: string) => void>();
/** Opening the app at `/?reminder=ID` stands for the tap that launches it on a phone. */
let launchedBy = new URLSearchParams(location.search).get('reminder');

function show({ id, title, body }: Reminder) {
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    for (const listener of listeners) listener(id);
  };
}

/** Browser notifications, which fire only while the tab is open. */
export const reminders: Reminders = {
  permission: async () => PERMISSIONS[Notification.permission],
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  async replaceAll(wanted) {
    for (const timer of timers) clearTimeout(timer);
    timers = wanted.flatMap((reminder) => {
      const wait = reminder.at.getTime() - Date.now();
      return wait > LONGEST_TIMER_MS ? [] : window.setTimeout(() => show(reminder), wait);
    });
  },
  onOpened(listener) {
    if (launchedBy) listener(launchedBy);
    launchedBy = null;
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
