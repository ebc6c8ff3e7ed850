import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../core/theme.js';
import { IconAction } from '../atoms/IconAction.jsx';

/** Something between a step back and a step on. Each step is the props of its button. */
export function Stepper({ back, on, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.stepper, { borderColor: colors.outline, backgroundColor: colors.surface }, style]}>
      <IconAction icon="previous" {...back} />
      <View style={styles.middle}>{children}</View>
      <IconAction icon="next" {...on} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS },
  middle: { flexGrow: 1, flexShrink: 1, minWidth: 28 },
});
