export interface Reminder {
  id: string;
  at: Date;
  title: string;
  body: string;
}

export type ReminderPermission = 'granted' | 'refused' | 'unasked';

/** Local notifications. Nothing here uses a push service. */
export interface Reminders {
  permission: () => Promise<ReminderPermission>;
  requestPermission: () => Promise<ReminderPermission>;
  /** Makes these, which must lie in the future, the only scheduled notifications. */
  replaceAll: (reminders: Reminder[]) => Promise<void>;
}
