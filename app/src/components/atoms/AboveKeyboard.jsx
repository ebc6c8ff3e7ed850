import { useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { layout } from '../../styles/layout.js';

/**
 * Fills its parent, less what the keyboard covers. React Native reckons as if it began at the top of the window,
 * so it is told how far down the notch, the strips and the header have put it.
 */
export function AboveKeyboard({ style, children }) {
  const frame = useRef(null);
  const [top, setTop] = useState(0);
  const measure = () => frame.current?.measureInWindow((x, y) => setTop(y));
  return (
    <View ref={frame} onLayout={measure} pointerEvents="box-none" style={layout.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        pointerEvents="box-none"
        style={[layout.fill, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
