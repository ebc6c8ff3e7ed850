import AsyncStorage from '@react-native-async-storage/async-storage';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { waitFor } from '@testing-library/react-native';
import { useSignInStore } from '../../src/stores/signIn.js';
import { launch, see, tap } from './launch.jsx';

test('an unreadable token signs nobody out, and a sale settled under the lock is still told after it', async () => {
  const attempt = 'kept:co_1:us_1:attempt:sale';
  const request = { fareProduct: 'Adult', quantity: 1, unitPrice: '2.50' };
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  LocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success: false });
  await launch({
    stored: { 'kept:co_1:us_1:preferences': { biometric: true }, [attempt]: { key: 'key', request } },
  });
  await tap('Try again');

  await see('Locked');
  await waitFor(() =>
    expect(useSignInStore.getState().work.attempts.sale.store.getState().phase).toBe('undone'),
  );
  expect(await AsyncStorage.getItem(attempt)).not.toBeNull();
  await tap('Unlock');
  await see('Not sold');
  await waitFor(async () => expect(await AsyncStorage.getItem(attempt)).toBeNull());
});
