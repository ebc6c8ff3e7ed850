import * as WebBrowser from 'expo-web-browser';
import { Linking } from 'react-native';

export const returnAddress = () => 'fleetticketing://sso';

/** Shows the company's sign-in page. Resolves to the address that it returned to, or null. */
export async function openSignInPage(url) {
  const result = await WebBrowser.openAuthSessionAsync(url, returnAddress(), {
    preferEphemeralSession: true,
  });
  return result.type === 'success' ? result.url : null;
}

/** Android can report a dismissal after a success, or restart the app, so links are listened to as well. */
export function watchReturns(onReturn) {
  Linking.getInitialURL().then((url) => url && onReturn(url));
  const subscription = Linking.addEventListener('url', ({ url }) => onReturn(url));
  return () => subscription.remove();
}
