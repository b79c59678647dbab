import type { AppDevice } from '../src/hooks/app';
import { images } from '../src/phone/images';
import { database } from './stand-ins/database';
import { files, openForWriting, readBlob } from './stand-ins/files';
import { openLink } from './stand-ins/links';
import { readBrowserLocale } from './stand-ins/locale';
import { recordingMonitor, type MonitorCall } from './stand-ins/monitor';
import { PageView } from './stand-ins/PageView';
import { pickers } from './stand-ins/pickers';
import { printer } from './stand-ins/printer';
import { reminders } from './stand-ins/reminders';
import { share } from './stand-ins/sharing';
import { streamingZip } from './stand-ins/zip';

// Type `monitorCalls` in the browser's console to see what a phone would have reported.
const monitorCalls: MonitorCall[] = [];
Object.assign(window, { monitorCalls });

/** The phone's own services where their libraries work in a browser, and stand-ins for the rest. */
export const browserDevice: AppDevice = {
  database,
  files,
  zip: streamingZip({ readBlob, openForWriting }),
  pickers,
  images,
  printer,
  reminders,
  monitor: recordingMonitor(monitorCalls),
  PageView,
  share,
  openLink,
  locale: readBrowserLocale(),
  now: () => new Date(),
  randomUuid: () => crypto.randomUUID(),
};
