import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT, TEXT_SIZES } from '../../core/theme.js';

/** Text in one of the app's sizes. `muted` is for what supports the main line. */
export const Words = memo(function Words({ size = 'body', bold, muted, centred, color, style, ...props }) {
  const { colors } = useTheme();
  const ink = { color: color ?? (muted ? colors.onSurfaceVariant : colors.onSurface) };
  return (
    <Text
      style={[styles.start, styles[size], bold && styles.bold, centred && styles.centred, ink, style]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  // A name in a right-to-left script would otherwise jump to the other side.
  start: { textAlign: 'left', fontFamily: FONT },
  small: { fontSize: TEXT_SIZES.small },
  body: { fontSize: TEXT_SIZES.body },
  title: { fontSize: TEXT_SIZES.title, fontWeight: 'bold' },
  heading: { fontSize: TEXT_SIZES.heading, fontWeight: 'bold' },
  display: { fontSize: TEXT_SIZES.display, fontWeight: 'bold' },
  bold: { fontWeight: 'bold' },
  centred: { textAlign: 'center' },
});
