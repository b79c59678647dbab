import type { AppDevice } from '../src/hooks/app';
import { images } from '../src/phone/images';
import { database } from './stand-ins/database';
import { files } from './stand-ins/files';
import { openLink } from './stand-ins/links';
import { readBrowserLocale } from './stand-ins/locale';
import { PageView } from './stand-ins/PageView';
import { pickers } from './stand-ins/pickers';
import { printer } from './stand-ins/printer';
import { reminders } from './stand-ins/reminders';
import { share } from './stand-ins/sharing';

/** The phone's own services where their libraries work in a browser, and stand-ins for the rest. */
export const browserDevice: AppDevice = {
  database,
  files,
  pickers,
  images,
  printer,
  reminders,
  PageView,
  share,
  openLink,
  locale: readBrowserLocale(),
  now: () => new Date(),
  randomUuid: () => crypto.randomUUID(),
};
