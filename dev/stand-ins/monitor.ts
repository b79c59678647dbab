import type { Monitor } from '../../src/core/base/services/monitor';

export type MonitorCall = [name: keyof Monitor, ...details: unknown[]];

/** Sends nothing, and adds each call to `calls`. */
export function recordingMonitor(calls: MonitorCall[]): Monitor {
  const record =
    (name: keyof Monitor) =>
    (...details: unknown[]) =>
      void calls.push([name, ...details]);
  return {
    start: record('start'),
    stop: record('stop'),
    captureError: record('captureError'),
    addBreadcrumb: record('addBreadcrumb'),
    captureUsage: record('captureUsage'),
  };
}
