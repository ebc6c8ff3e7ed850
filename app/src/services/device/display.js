import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

// Both are comforts: where the phone or browser refuses them, the screen works as it is.
const ignore = () => {};

/** Keeps the screen on until the returned function is called. */
export function stayAwake(tag) {
  const awake = activateKeepAwakeAsync(tag);
  awake.catch(ignore);
  return () => void awake.then(() => deactivateKeepAwake(tag)).catch(ignore);
}

let changing = Promise.resolve();
// In turn, or a ticket shown right after another would take full brightness for the user's own setting.
const inTurn = (change) => (changing = changing.then(change).catch(ignore));

/** Turns the screen up until the returned function is called. */
export function brighten() {
  let before;
  inTurn(async () => {
    before = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  const restore = () =>
    Platform.OS === 'android'
      ? Brightness.restoreSystemBrightnessAsync()
      : Brightness.setBrightnessAsync(before);
  return () => void inTurn(() => before !== undefined && restore());
}
