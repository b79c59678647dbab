import { execFileSync } from 'node:child_process';

/** Runs Expo's command line with no network calls, and gives what it printed. */
export function expo(args: string[], cwd = '.'): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
