import { StyleSheet } from 'react-native';
import { RADIUS, TARGET } from '../../core/theme.js';
import { Press } from '../../services/device/Press';

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, role = 'button', ...props }) {
  return <Press role={role} style={[styles.target, style]} {...props} />;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, borderRadius: RADIUS, justifyContent: 'center' },
});
