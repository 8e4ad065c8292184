import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    },
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listAttributes(elements: { $: Record<string, string> }[]) {
  return elements.map((element) => element.$);
}

test('names the app and supports tablets', () => {
  expect(config).toMatchObject({
    name: 'Paddlekin',
    ios: { bundleIdentifier: 'app.paddlekin', supportsTablet: true },
    android: { package: 'app.paddlekin' },
  });
});

test('refers only to images that exist', () => {
  const imagePaths =
    JSON.stringify([config.icon, config.android, config.plugins]).match(/\.\/assets\/[\w-]+\.png/g) ?? [];

  expect(imagePaths.map(existsSync)).toEqual([true, true, true, true]);
});

test('explains each iOS permission in its own words', () => {
  // expo-dev-client adds the local network text, and removes it from release builds.
  const keys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
  );

  expect(Object.fromEntries(keys.map((key) => [key, infoPlist[key]]))).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Paddlekin .*camera/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Paddlekin .*location/),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Paddlekin .*sound/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Paddlekin .*photos/),
  });
});

test('requests only the Android permissions that the app uses', () => {
  const names = listAttributes(manifest['uses-permission'])
    .filter((attributes) => attributes['tools:node'] !== 'remove')
    .map((attributes) => attributes['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('takes the Google Maps key from the environment', () => {
  expect(listAttributes(manifest.application[0]['meta-data'])).toContainEqual({
    'android:name': 'com.google.android.geo.API_KEY',
    'android:value': 'android-key',
  });
});
