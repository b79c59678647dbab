import { randomUUID } from 'expo-crypto';
import type { AppDevice } from '../hooks/app';
import { database } from './database';
import { files } from './files';
import { images } from './images';
import { openLink } from './links';
import { readLocale } from './locale';
import { sentryMonitor } from './monitor';
import { PageView } from './PageView';
import { pickers } from './pickers';
import { printer } from './printer';
import { reminders } from './reminders';
import { share } from './sharing';
import { zip } from './zip';

export const phoneDevice: AppDevice = {
  database,
  files,
  zip,
  pickers,
  images,
  printer,
  reminders,
  monitor: sentryMonitor(process.env.EXPO_PUBLIC_SENTRY_DSN),
  PageView,
  share,
  openLink,
  locale: readLocale(),
  now: () => new Date(),
  randomUuid: randomUUID,
};
