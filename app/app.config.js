import { withGradleProperties, withInfoPlist } from 'expo/config-plugins.js';

const {
  SERVER_URL,
  APP_ID = 'com.example.fleetticketing',
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
} = process.env;
const NAVY = '#003F75';

if (SERVER_URL && !/^https?:\/\/[^/]+\/?$/.test(SERVER_URL)) {
  throw new Error(`SERVER_URL must be an address like https://fleet.example.com, not "${SERVER_URL}"`);
}

/** Android caps AsyncStorage at 6 MB, which a full ticket cache and a shift's queue would pass together. */
const withRoomyStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '64' },
    ];
    return gradle;
  });

/** expo-task-manager adds background fetch, which the app does not use. */
const withLocationModeOnly = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = ['location'];
    return plist;
  });

const locationReason =
  'Your company sees where your vehicle is while you share your position during a shift.';

export default {
  name: 'Fleet Ticketing',
  slug: 'fleet-ticketing',
  version: '0.1.0',
  scheme: 'fleetticketing',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: NAVY },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: NAVY },
    // Positions are delivered by a persisted job, and Android ends an app that lacks the boot permission for it.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: [
      'WRITE_SETTINGS',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    withLocationModeOnly,
    withRoomyStorage,
    'expo-asset',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: 'Face ID unlocks the app.' }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the app.' }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera scans tickets.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationReason,
        locationAlwaysAndWhenInUsePermission: locationReason,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
  ],
  extra: {
    serverUrl: SERVER_URL?.replace(/\/$/, ''),
    maps: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};
