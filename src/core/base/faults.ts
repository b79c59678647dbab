/** Each platform words and wraps these its own way, so they are known by their text. */

export const isDiskFull = (error: unknown) =>
  /disk is full|no space|enough space|out of space|ENOSPC|QuotaExceeded/i.test(String(error));

export const isDamagedDatabase = (error: unknown) =>
  /disk image is malformed|malformed database schema|not a database/i.test(String(error));

export const DAMAGED_RECORDS =
  'The records on this phone are damaged. Restore a snapshot or a backup.';
