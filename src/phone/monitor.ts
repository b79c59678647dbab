import * as Sentry from '@sentry/react-native';
import { BREADCRUMB_CATEGORIES, type Monitor } from '../core/base/services/monitor';
import { describeError } from '../core/settings/error-report';

const USAGE_EVENT = 'usage';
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
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } =
    event;
  const { os, device } = event.contexts ?? {};
  const about = {
    ...{ type: undefined, event_id, timestamp, level, platform },
    ...{ release, dist, environment, sdk, debug_meta },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => ownBreadcrumb(breadcrumb) ?? []),
  };
  if (!event.exception) return { ...about, message: USAGE_EVENT };

  const { type, code } = describeError(thrown);
  const values = event.exception.values?.map(({ stacktrace, mechanism }) => ({
    type,
    value: code ?? '',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // Sentry's parser can take a line of the message for a frame.
    stacktrace: {
      frames: stacktrace?.frames?.filter(({ filename = '' }) => APP_CODE.test(filename)),
    },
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
        sendDefaultPii: false,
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
