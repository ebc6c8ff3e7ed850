import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { launch, see, setAppState, tap } from './launch.jsx';

test('sharing asks for "while using" and then "always", says when location is off, and stops at End shift', async () => {
  const standIn = await launch({
    stored: {},
    roles: ['driver'],
    records: { shift: { shift: null, availability: 'available' } },
  });
  await see('Start shift');
  standIn.mode = 'timeOut';
  await tap('Start shift');
  await tap('Share position');
  await see('Sharing your position');
  const [whileUsing, always] = [
    Location.requestForegroundPermissionsAsync,
    Location.requestBackgroundPermissionsAsync,
  ];
  expect(whileUsing.mock.invocationCallOrder[0]).toBeLessThan(always.mock.invocationCallOrder[0]);
  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Sharing your position' },
  });

  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await setAppState('active');
  await see('Position sharing is off: turn location on');
  Location.stopLocationUpdatesAsync.mockClear();
  await tap('End shift');
  await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled());
  expect(screen.queryByText(/Position sharing is off|Sharing your position/)).toBeNull();
});
