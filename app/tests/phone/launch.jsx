import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App.js';
import { saveToken } from '../../src/services/device/token';
import { useSignInStore } from '../../src/stores/signIn.js';
import { createStandIn } from '../support/standIn.js';

configure({ asyncUtilTimeout: 20_000 });
afterAll(() => useSignInStore.getState().work?.close());

/** Sets what the server holds. With `stored`, the phone has been signed in to it before, and keeps those values. */
export async function prepare({ stored, ...server } = {}) {
  const standIn = (globalThis.standIn = createStandIn(server));
  AppState.currentState = 'active';
  if (!stored) return standIn;
  const { user, company } = await standIn.api.account();
  const values = { 'kept:phone:user': user, 'kept:phone:company': company, ...stored };
  await AsyncStorage.multiSet(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
  await saveToken('token');
  return standIn;
}

/** Starts the app. Its stores last as long as the test file, so a file starts it once. */
export async function launch(options) {
  const standIn = await prepare(options);
  render(<App />);
  return standIn;
}

export const see = (text) => screen.findAllByText(text);

export async function tap(text) {
  const target = (await see(text)).at(-1);
  await act(async () => fireEvent.press(target));
}

export async function type(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

/** Sends the app to the background or brings it back. */
export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });
