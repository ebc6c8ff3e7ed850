import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Tappable } from '../atoms/Tappable.jsx';
import { Words } from '../atoms/Words.jsx';

const [PADDING, BAR] = [10, 8];
/** The part of a tile's width that its text cannot use. */
export const TILE_EDGES = 2 * PADDING + BAR;

/** A fare with its price beneath, or with `nameWidth` beside it if that leaves the name so much room. */
export const FareTile = memo(function FareTile({ fare, price, nameWidth, chosen, disabled, onPick }) {
  const { colors, tones } = useTheme();
  const ink = chosen ? colors.onPrimary : colors.onSurface;
  const look = { backgroundColor: chosen ? colors.primary : colors.surface, borderColor: tones.brand.solid };
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPick(fare)}
      style={[styles.tile, nameWidth ? styles.wide : null, look]}
    >
      <Words bold color={ink} style={[styles.name, { flexBasis: nameWidth }]}>
        {fare.name}
      </Words>
      <Words size="heading" color={chosen ? ink : colors.primary}>
        {price}
      </Words>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 84,
    padding: PADDING,
    gap: 4,
    justifyContent: 'space-between',
    borderLeftWidth: BAR,
  },
  wide: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
