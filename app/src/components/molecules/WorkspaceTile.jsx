import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';
import { Icon } from '../atoms/Icon.jsx';
import { Tappable } from '../atoms/Tappable.jsx';
import { Words } from '../atoms/Words.jsx';

export function WorkspaceTile({ icon, title, text, onPress }) {
  const { colors, brand } = useTheme();
  return (
    <Tappable
      testID="workspace-tile"
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.icon, { backgroundColor: brand.navy }]}>
        <Icon name={icon} color={brand.gold} size={30} />
      </View>
      <View style={layout.fill}>
        <Words size="heading">{title}</Words>
        <Words size="small" muted>
          {text}
        </Words>
      </View>
      <Icon name="next" color={colors.outline} size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  icon: { width: 60, height: 60, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
