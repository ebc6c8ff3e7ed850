import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { layout } from '../../styles/layout.js';
import { Icon } from '../atoms/Icon.jsx';
import { Tappable } from '../atoms/Tappable.jsx';
import { Words } from '../atoms/Words.jsx';

export const FareTile = memo(function FareTile({ fare, price, chosen, disabled, onPick }) {
  const { colors, tones } = useTheme();
  const ink = chosen ? colors.onPrimary : colors.onSurface;
  const look = { backgroundColor: chosen ? colors.primary : colors.surface, borderColor: tones.brand.solid };
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPick(fare)}
      style={[styles.tile, look]}
    >
      <Words bold color={ink}>
        {fare.name}
      </Words>
      <View style={layout.row}>
        <Words size="heading" color={chosen ? ink : colors.primary} style={layout.fill}>
          {price}
        </Words>
        {chosen ? <Icon name="valid" color={ink} /> : null}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, minHeight: 84, padding: 10, gap: 4, justifyContent: 'space-between', borderLeftWidth: 8 },
});
