import { globSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { expo } from './expo';

/** Every permission in the built app, and what uses it. */
const ANDROID = {
  CAMERA: 'photos for jobs and reports',
  READ_CONTACTS: 'the details of the one contact that is picked',
  POST_NOTIFICATIONS: 'follow-up reminders',
  SCHEDULE_EXACT_ALARM: 'reminders that come on time',
  RECEIVE_BOOT_COMPLETED: 'reminders that outlast a restart',
  VIBRATE: 'reminders',
  WRITE_EXTERNAL_STORAGE: 'the camera, on Android 9 and older',
  INTERNET: 'crash reports, once the owner turns them on',
  ACCESS_NETWORK_STATE: 'holding crash reports until there is a signal',
};

const { android, ios } = JSON.parse(expo(['config', '--type', 'introspect', '--json']))._internal
  .modResults;

test('Android asks only for what the app uses', () => {
  const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const blocked = own
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  // The build merges each library's manifest into the app's.
  const merged = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').flatMap(
    (path) =>
      [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(
        (match) => match[1],
      ),
  );
  const asked = new Set([...own.map((entry) => entry['android:name']), ...merged]).difference(
    new Set(blocked),
  );
  expect(asked).toEqual(new Set(Object.keys(ANDROID).map((name) => `android.permission.${name}`)));
});

test('iOS gives the purpose of each permission, and has no push or background modes', () => {
  const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(purposes)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('photos for your jobs'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('your logo'),
    NSContactsUsageDescription: expect.stringContaining('contact you pick'),
    NSLocalNetworkUsageDescription: expect.stringContaining('Dev Launcher'),
  });
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});
