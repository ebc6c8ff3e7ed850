import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import * as Print from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { AccessibilityInfo, Linking, Platform, Vibration } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { launch, see, setAppState, tap, type } from './launch.jsx';

test('acceptance 1 and 9: connect, sign in, open a session, sell, share, print, and scan twice', async () => {
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  await launch();
  await type('Product number', 'NOBODY1');
  await tap('Connect');
  await see('Company not found');
  await type('Product number', 'standin1');
  await tap('Connect');
  await type('E-mail', 'ana@test.example');
  await type('Password', 'correct horse');
  await tap('Sign in');
  await tap('Open session');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
  await type('Opening float', '50');
  await tap('Open session');

  await tap('Adult');
  await tap('Confirm €2.50');
  await see('Next sale');
  const code = screen.UNSAFE_getByType(QRCode).props.value;
  await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1));
  await tap('Share');
  expect(Sharing.shareAsync.mock.calls[0]).toEqual([
    expect.stringMatching(/^file:\/\/\/cache\/Test Transit ticket TK1 [\d-]+\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  ]);
  Print.printAsync.mockRejectedValueOnce(new Error('Printing did not complete'));
  await tap('Print');
  expect(Print.printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 164 }));
  expect(screen.queryByText(/could not be printed/)).toBeNull();

  await tap('Check');
  const restored =
    Platform.OS === 'ios' ? [Brightness.setBrightnessAsync, 0.3] : [Brightness.restoreSystemBrightnessAsync];
  await waitFor(() => expect(restored[0]).toHaveBeenLastCalledWith(...restored.slice(1)));
  const camera = await screen.findByTestId('camera');
  const frame = () =>
    act(async () =>
      fireEvent(
        camera,
        'barcodeScanned',
        Platform.OS === 'ios' ? { data: code } : { raw: code, data: 'display text' },
      ),
    );
  for (let frames = 0; frames < 5; frames += 1) await frame();
  await see('Valid');
  await act(() => new Promise((resolve) => setTimeout(resolve, 1600)));
  await frame();
  await see('Already used');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Valid. 1 passenger',
    'Already used. ',
  ]);
  const felt = Platform.OS === 'ios' ? Haptics.notificationAsync : Vibration.vibrate;
  expect(new Set(felt.mock.calls.map(String)).size).toBe(2);

  await AsyncStorage.multiSet.withImplementation(
    () => Promise.reject(new Error('The disk is full')),
    async () => {
      fireEvent(screen.getByLabelText('Ticket code'), 'submitEditing', { nativeEvent: { text: code } });
      await see('Not checked');
    },
  );
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not checked'),
  );

  await setAppState('background');
  expect(screen.queryByTestId('camera')).toBeNull();
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await setAppState('active');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
