// Stand-ins for the native side of each module. Everything of ours above them, the adapters included, is real.

const mockResolving = (value) => jest.fn(async () => value);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'https://fleet.example', maps: {} } },
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: mockResolving({ isConnected: true }),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  Camera: {
    getCameraPermissionsAsync: mockResolving({ granted: true }),
    requestCameraPermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: mockResolving(),
  createAudioPlayer: () => ({ seekTo: async () => {}, play() {}, addListener() {} }),
}));
jest.mock('expo-haptics', () => ({
  notificationAsync: mockResolving(),
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: mockResolving(),
  deactivateKeepAwake: mockResolving(),
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: mockResolving(0.3),
  setBrightnessAsync: mockResolving(),
  restoreSystemBrightnessAsync: mockResolving(),
}));

jest.mock('expo-print', () => ({
  printToFileAsync: mockResolving({ uri: 'file:///cache/uuid.pdf' }),
  printAsync: mockResolving(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: mockResolving() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts) {
    return { uri: parts.join('/'), exists: false, move: async () => {} };
  },
}));

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: mockResolving(true),
  isEnrolledAsync: mockResolving(false),
  authenticateAsync: mockResolving({ success: true }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: mockResolving(true) }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: mockResolving({ granted: true }),
  requestBackgroundPermissionsAsync: mockResolving({ granted: false }),
  getForegroundPermissionsAsync: mockResolving({ granted: true }),
  hasServicesEnabledAsync: mockResolving(true),
  hasStartedLocationUpdatesAsync: mockResolving(true),
  startLocationUpdatesAsync: mockResolving(),
  stopLocationUpdatesAsync: mockResolving(),
}));
jest.mock('react-native-maps', () => {
  const { createElement } = require('react');
  const { View } = require('react-native');
  const named = (testID) =>
    Object.assign((props) => createElement(View, { ...props, testID }), { displayName: testID });
  return { __esModule: true, default: named('map'), Marker: named('marker'), PROVIDER_GOOGLE: 'google' };
});

// The API client is the in-memory stand-in, which a test puts in `globalThis.standIn`.
jest.mock('../../src/services/api/client.js', () => {
  const real = jest.requireActual('../../src/services/api/client.js');
  const call = (name) => [name, (...values) => globalThis.standIn.api[name](...values)];
  return { createClient: () => Object.fromEntries(Object.keys(real.createClient()).map(call)) };
});
