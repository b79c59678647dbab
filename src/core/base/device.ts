import type { Database } from './services/database';
import type { Files } from './services/files';
import type { Monitor } from './services/monitor';
import type { Images, Pickers } from './services/pickers';
import type { Printer } from './services/printer';
import type { Reminders } from './services/reminders';
import type { Zip } from './services/zip';

export interface Locale {
  /** BCP 47, such as `en-GB`. */
  tag: string;
  region: string | null;
  currency: string | null;
  decimalMark: '.' | ',';
  weekStartsOn: 'sunday' | 'monday';
}

/** Everything the app needs from the hardware. Each entry builds one and hands it to `Root`. */
export interface Device {
  database: Database;
  files: Files;
  zip: Zip;
  pickers: Pickers;
  images: Images;
  printer: Printer;
  reminders: Reminders;
  monitor: Monitor;
  /** Opens the share sheet for a file in `files`. Cancelling and sharing look the same. */
  share: (path: string, mime: string) => Promise<void>;
  /** Hands a `tel:`, `sms:`, `mailto:` or web link to another app. False when none takes it. */
  openLink: (url: string) => Promise<boolean>;
  locale: Locale;
  now: () => Date;
  randomUuid: () => string;
}
