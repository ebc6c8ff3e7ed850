import { View } from 'react-native';
import './press.css';

const PRESS_KEYS = ['Enter', ' '];

/**
 * Leaves the press to the browser. React Native for Web's Pressable draws itself again for every touch, hover and
 * focus.
 *
 * With `atLift` a touch presses as the finger lifts, as on a phone, and not after the mouse events that a browser
 * makes up for it. It is only for a button that does not scroll, as a drag ends in a lift too.
 */
export function Press({ role, disabled, onPress, atLift, ...props }) {
  function pressAtLift(event) {
    const [{ clientX, clientY }] = event.changedTouches;
    if (!event.currentTarget.contains(document.elementFromPoint(clientX, clientY))) return;
    // After a slip the lift cannot be cancelled, and brings no click either.
    if (event.cancelable) event.preventDefault();
    onPress();
  }

  function pressByKey(event) {
    if (!PRESS_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <View
      role={role}
      dataSet={{ press: atLift ? 'lift' : 'click' }}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      onClick={disabled ? undefined : onPress}
      onTouchEnd={atLift && !disabled ? pressAtLift : undefined}
      // The role of a button makes a real one, which the browser presses by key.
      onKeyDown={disabled || role === 'button' ? undefined : pressByKey}
      {...props}
    />
  );
}
