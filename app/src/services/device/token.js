import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// With the default setting a locked iPhone cannot read the token, and tracking could not sync.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);

export const clearToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);

export async function saveToken(token) {
  // Overwriting would keep the old entry's accessibility.
  await clearToken();
  await SecureStore.setItemAsync(KEY, token, OPTIONS);
}
