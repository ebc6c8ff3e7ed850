import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';
import { Icon } from '../atoms/Icon.jsx';
import { Words } from '../atoms/Words.jsx';
import { DetailRows } from './DetailRows.jsx';

/** A rounded section under a navy title band, holding label and value rows, then anything else. */
export function DetailSection({ icon, title, rows = [], children }) {
  const { colors, brand } = useTheme();
  return (
    <View style={[styles.section, { backgroundColor: colors.surface }]}>
      <View style={[layout.row, styles.band, { backgroundColor: brand.navy }]}>
        <Icon name={icon} color={brand.onNavy} size={18} />
        <Words role="heading" bold color={brand.onNavy} style={layout.fill}>
          {title}
        </Words>
      </View>
      <View style={styles.content}>
        <DetailRows rows={rows} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderRadius: RADIUS, overflow: 'hidden' },
  band: { paddingHorizontal: GAP, paddingVertical: 8 },
  content: { padding: GAP, gap: 8 },
});
