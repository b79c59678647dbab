import { randomUUID } from 'expo-crypto';
import type { AppDevice } from '../hooks/app';
import { database } from './database';
import { files } from './files';
import { images } from './images';
import { openLink } from './links';
import { readLocale } from './locale';
import { PageView } from './PageView';
import { pickers } from './pickers';
import { printer } from './printer';
import { reminders } from './reminders';
import { share } from './sharing';

export const phoneDevice: AppDevice = {
  database,
  files,
  pickers,
  images,
  printer,
  reminders,
  PageView,
  share,
  openLink,
  locale: readLocale(),
  now: () => new Date(),
  randomUuid: randomUUID,
};
