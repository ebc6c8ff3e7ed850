import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { layout } from '../../styles/layout.js';
import { Icon } from '../atoms/Icon.jsx';
import { Words } from '../atoms/Words.jsx';

/** A band across the top of the app. */
export function Strip({ tone, icon, text }) {
  const { solid, onSolid } = useTheme().tones[tone];
  return (
    <View role="status" aria-live="polite" style={[layout.row, styles.strip, { backgroundColor: solid }]}>
      <Icon name={icon} color={onSolid} size={16} />
      <Words size="small" bold color={onSolid} maxFontSizeMultiplier={1.5} style={layout.shrink}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingVertical: 4, paddingHorizontal: 12 },
});
