import { screen, waitFor } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import { launch, see, setAppState, tap } from './launch.jsx';

async function stayAway() {
  await setAppState('background');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 120_000);
  await setAppState('active');
  later.mockRestore();
}

test('biometric unlock is offered on a later open, is off until chosen, and leaves the password as a way in', async () => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(true);
  await launch({ stored: {} });
  await see('Turn on');
  await stayAway();
  expect([screen.queryByText('Locked'), LocalAuthentication.authenticateAsync.mock.calls]).toEqual([
    null,
    [],
  ]);
  await tap('Turn on');

  LocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await stayAway();
  await see('Locked');
  expect(screen.queryByText('1 Harbour')).toBeNull();
  await tap('Unlock');
  await waitFor(() => expect(screen.queryByText('Locked')).toBeNull());
  await see('1 Harbour');

  LocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success: false, error: 'lockout' });
  await stayAway();
  await tap('Sign in with a password');
  await see('Sign in with your work account.');
});
