import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { layout } from '../../styles/layout.js';

/** The band at the foot of a screen, where the thumb rests. */
export function Footer({ style, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
    >
      <View style={[layout.column, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: { flexShrink: 1, gap: 8, paddingVertical: 8 },
});
