export interface Reminder {
  id: string;
  at: Date;
  title: string;
  body: string;
}

/** `inexact` is Android allowing notifications, but not at the minute asked for. */
export type ReminderPermission = 'granted' | 'inexact' | 'refused' | 'unasked';

/** Local notifications. Nothing here uses a push service. */
export interface Reminders {
  permission: () => Promise<ReminderPermission>;
  /** Asks for what is missing, with a prompt or else by opening the system's settings. */
  requestPermission: () => Promise<ReminderPermission>;
  /** Makes these, which must lie in the future, the only scheduled notifications. */
  replaceAll: (reminders: Reminder[]) => Promise<void>;
  /** Reports the id of each reminder that is tapped, starting with one that launched the app. */
  onOpened: (listener: (id: string) => void) => () => void;
}
