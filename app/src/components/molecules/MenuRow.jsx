import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { layout } from '../../styles/layout.js';
import { Icon } from '../atoms/Icon.jsx';
import { Tappable } from '../atoms/Tappable.jsx';
import { Words } from '../atoms/Words.jsx';

export function MenuRow({ icon, label, active, ...press }) {
  const { colors, tones } = useTheme();
  return (
    <Tappable style={[styles.row, active && { backgroundColor: tones.brand.tint }]} {...press}>
      <Icon name={icon} color={colors.primary} />
      <Words bold={active} style={layout.fill}>
        {label}
      </Words>
      {press['aria-checked'] ? <Icon name="check" color={tones.success.ink} /> : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: 12 },
});
