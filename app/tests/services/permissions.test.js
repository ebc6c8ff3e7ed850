import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { expo } from '../../../scripts/setup.js';

const [command, args, options] = expo('config', '--type', 'introspect', '--json');
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  SERVER_URL: 'https://fleet.example/',
  GOOGLE_MAPS_ANDROID_KEY: 'key',
};
const config = JSON.parse(execFileSync(command, args, { ...options, env, maxBuffer: 2 ** 26 }));
const { android, ios } = config._internal.modResults;

test('a phone build takes its server and its map key from the environment', () => {
  assert.deepEqual(
    [config.extra.serverUrl, config.extra.maps],
    ['https://fleet.example', { android: true, ios: false }],
  );
  assert.ok(android.gradleProperties.some(({ key }) => key === 'AsyncStorage_db_size_in_MB'));
});

test('Android asks for what the app uses, and nothing else', () => {
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(asked.sort(), [
    ...[
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
    ],
    ...[
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ],
    ...['USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'],
  ]);
  assert.equal(application[0].$['android:allowBackup'], 'false');
});

test('iOS asks for what the app uses, and allows no plain HTTP', () => {
  const { infoPlist } = ios;
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ],
  );
  assert.deepEqual(
    [infoPlist.UIBackgroundModes, infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads],
    [['location'], false],
  );
});
