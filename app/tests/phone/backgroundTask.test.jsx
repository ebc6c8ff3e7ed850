import { render, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import App from '../../App.js';
import { signOut } from '../../src/stores/signIn.js';
import { prepare } from './launch.jsx';

const fix = (metresNorth, secondsAgo) => ({
  coords: { latitude: metresNorth / 111_195, longitude: 0, accuracy: 5 },
  timestamp: Date.now() - secondsAgo * 1000,
});

test('started with no screen, the task thins, stores and sends positions; a screen restarts it, and sign-out stops it', async () => {
  const startedAt = new Date(Date.now() - 100_000).toISOString();
  const shift = { id: 'shift', startedAt, trackingConsent: true, consentedAt: startedAt };
  const body = { shift, availability: 'available' };
  const stored = { 'cache:co_1:us_1:read:["shift"]': { key: ['shift'], page: { askedAt: 1, body } } };
  const standIn = await prepare({ stored, roles: ['driver'], records: { shift: body } });
  AppState.currentState = 'background';
  require('../../index.js');
  const [[, task]] = TaskManager.defineTask.mock.calls;

  await task({ data: { locations: [fix(-900, 200), fix(0, 90), fix(20, 80), fix(25, 50), fix(90, 45)] } });
  expect(standIn.synced.map(({ payload }) => Math.round(payload.lat * 111_195))).toEqual([0, 25, 90]);
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  const { unmount } = render(<App />);
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalled());
  unmount();

  await task({ error: new Error('No signal') });
  await signOut();
  Location.stopLocationUpdatesAsync.mockClear();
  await task({ data: { locations: [fix(600, 0)] } });
  expect([standIn.synced.length, Location.stopLocationUpdatesAsync.mock.calls.length]).toEqual([3, 1]);
});
