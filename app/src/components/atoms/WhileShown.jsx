import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';

const Held = memo(
  function Held({ shown, children }) {
    return shown ? children : null;
  },
  (_, next) => !next.shown,
);

/** Draws its children anew only while their screen is the focused one. Behind another they stay as they were. */
export function WhileShown({ children }) {
  return <Held shown={useIsFocused()}>{children}</Held>;
}
