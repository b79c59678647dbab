import { localDate } from '../base/calendar';
import type { Device } from '../base/device';
import { Refusal } from '../base/refusal';
import { describeError } from './error-report';

// The choice belongs to the phone. Kept as a file, it outlasts a restore and a failed database.
const CONSENT = 'usage/allowed';
const DAYS_SENT = 'usage/sent';

export type Feature = 'save' | 'backup' | 'restore' | 'import' | 'export';
export type Monitoring = ReturnType<typeof createMonitoring>;

/** The one gate to `device.monitor`. While the switch is off, that is never called. */
export function createMonitoring({ files, monitor, now }: Device) {
  let isOn = false;
  let screen = '/';

  function turn(on: boolean) {
    if (on === isOn) return;
    isOn = on;
    if (on) monitor.start();
    else monitor.stop();
  }
  const exists = async (path: string) => (await files.size(path)) !== null;

  return {
    isOn: () => isOn,
    /** Takes up the saved choice. */
    load: async () => turn(await exists(CONSENT)),

    choose: async (on: boolean) => {
      if (!on) await files.remove(CONSENT);
      else if (!(await exists(CONSENT))) await files.writeText(CONSENT, '');
      turn(on);
    },

    report: (error: unknown) => {
      if (isOn && !(error instanceof Refusal)) monitor.captureError(describeError(error));
    },

    /** Takes a route's pattern, such as `/customer/[id]`, and never its address. */
    sawScreen: (pattern: string) => {
      screen = pattern;
      if (isOn) monitor.addBreadcrumb('screen', pattern);
    },

    usedFeature: (feature: Feature) => {
      if (isOn) monitor.addBreadcrumb('feature', feature === 'save' ? `save ${screen}` : feature);
    },

    /** Breadcrumbs leave only with an event, so an empty one goes at most once a day. */
    sendUsage: async () => {
      const today = `${DAYS_SENT}/${localDate(now())}`;
      if (!isOn || (await exists(today))) return;
      await files.remove(DAYS_SENT);
      await files.writeText(today, '');
      if (isOn) monitor.captureUsage();
    },
  };
}
