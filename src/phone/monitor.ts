import * as Sentry from '@sentry/react-native';
import { BREADCRUMB_CATEGORIES, type Monitor } from '../core/base/services/monitor';
import { describeError } from '../core/settings/error-report';

const USAGE_EVENT = 'usage';
const ABOUT_THE_BUILD = [
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;
const APP_CODE = /\.(js)?bundle$/;

/** What the native SDKs gather or send by themselves never passes `beforeSend`, so it is all off. */
const NATIVE_OFF = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableActivityLifecycleBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
} satisfies Sentry.ReactNativeOptions;

function ownBreadcrumb({ category, message, timestamp }: Sentry.Breadcrumb) {
  return BREADCRUMB_CATEGORIES.some((own) => own === category)
    ? { category, message, timestamp }
    : null;
}

/** Builds the event anew from what is allowed, since uncaught errors reach Sentry whole. */
function allowedPart(event: Sentry.ErrorEvent, thrown: unknown): Sentry.ErrorEvent {
  const { os, device } = event.contexts ?? {};
  const about = {
    ...Object.fromEntries(ABOUT_THE_BUILD.map((key) => [key, event[key]])),
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => ownBreadcrumb(breadcrumb) ?? []),
  };
  if (!event.exception) return { ...about, message: USAGE_EVENT };

  const { type, code, stack } = describeError(thrown);
  // Sentry's parser can take a line of the message for a frame.
  const isReal = ({ function: name, filename = '' }: Sentry.StackFrame) =>
    APP_CODE.test(filename) && stack.includes(`at ${name} (`);
  const values = event.exception.values?.map(({ stacktrace, mechanism }) => ({
    type,
    value: code ?? '',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.filter(isReal) },
  }));
  return { ...about, exception: { values } };
}

/** With no DSN, Sentry is never started. */
export function sentryMonitor(dsn: string | undefined): Monitor {
  let isRunning = false;
  return {
    start() {
      if (!dsn) return;
      isRunning = true;
      Sentry.init({
        dsn,
        ...NATIVE_OFF,
        sendClientReports: false,
        attachStacktrace: false,
        beforeBreadcrumb: ownBreadcrumb,
        // Closing flushes first, so what is still on its way is dropped here.
        beforeSend: (event, hint) =>
          isRunning ? allowedPart(event, hint.originalException) : null,
      });
    },
    stop() {
      if (!isRunning) return;
      isRunning = false;
      void Sentry.close();
    },
    captureError({ type: name, code, stack }) {
      const error = Object.assign(new Error(), { name, code, stack: `${name}\n${stack}` });
      if (isRunning) Sentry.captureException(error);
    },
    addBreadcrumb(category, message) {
      if (isRunning) Sentry.addBreadcrumb({ category, message });
    },
    captureUsage() {
      if (isRunning) Sentry.captureMessage(USAGE_EVENT);
    },
  };
}
