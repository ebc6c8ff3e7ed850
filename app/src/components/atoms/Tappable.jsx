import { Pressable, StyleSheet } from 'react-native';
import { RADIUS, TARGET } from '../../core/theme.js';

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, borderRadius: RADIUS, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
