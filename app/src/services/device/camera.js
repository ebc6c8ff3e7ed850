import { Camera } from 'expo-camera';
import { Linking, Platform } from 'react-native';
import { prepareDecoder } from './decoder';

export { CameraView as CameraPreview } from 'expo-camera';

/** "granted", "refused" (it may be asked for again) or "blocked" (only the phone's settings can allow it). */
export async function cameraAccess({ ask }) {
  await prepareDecoder();
  let permission = await Camera.getCameraPermissionsAsync().catch(() => ({ canAskAgain: true }));
  if (ask && !permission.granted && permission.canAskAgain)
    permission = await Camera.requestCameraPermissionsAsync();
  if (permission.granted) return 'granted';
  return permission.canAskAgain || Platform.OS === 'web' ? 'refused' : 'blocked';
}

export const openPhoneSettings = () => Linking.openSettings();

/** The text of a scan. On Android `data` is text made for display, and `raw` is the code's own. */
export function scannedText({ raw, data }) {
  const text = raw ?? data;
  return typeof text === 'string' ? text : '';
}
