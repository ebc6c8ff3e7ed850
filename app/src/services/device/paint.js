import { AppState } from 'react-native';

/** Resolves after the next frame has been painted. In the background there are no frames to wait for. */
export function painted() {
  return new Promise((resolve) => {
    if (AppState.currentState === 'background') resolve();
    else requestAnimationFrame(() => setTimeout(resolve));
  });
}
