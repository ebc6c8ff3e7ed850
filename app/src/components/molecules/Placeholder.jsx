import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../core/theme.js';
import { Icon } from '../atoms/Icon.jsx';
import { Words } from '../atoms/Words.jsx';

/** Stands where there is nothing to show, and says what to do next. */
export function Placeholder({ icon = 'empty', text, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} color={colors.outline} size={40} />
      <Words muted centred>
        {text}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ placeholder: { alignItems: 'center', gap: GAP, padding: 24 } });
