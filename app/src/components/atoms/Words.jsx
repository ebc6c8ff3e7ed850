import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** Text in one of the app's sizes. `muted` is for what supports the main line. */
export function Words({ size = 'body', bold, muted, centred, color, style, ...props }) {
  const { colors } = useTheme();
  const ink = { color: color ?? (muted ? colors.onSurfaceVariant : colors.onSurface) };
  return (
    <Text style={[styles[size], bold && styles.bold, centred && styles.centred, ink, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  small: { fontSize: 14 },
  body: { fontSize: 16 },
  title: { fontSize: 18, fontWeight: 'bold' },
  heading: { fontSize: 22, fontWeight: 'bold' },
  display: { fontSize: 32, fontWeight: 'bold' },
  bold: { fontWeight: 'bold' },
  centred: { textAlign: 'center' },
});
