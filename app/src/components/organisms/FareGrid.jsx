import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { GAP, TEXT_SIZES } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';
import { FareTile, TILE_EDGES } from '../molecules/FareTile.jsx';
import { Placeholder } from '../molecules/Placeholder.jsx';

/** About how wide a bold word is. A phone cannot size a view by its longest word, and would break that word. */
function widthOf(word, size) {
  const ems = (letter) => (letter === letter.toLowerCase() ? 0.58 : 0.72);
  return size * [...word].reduce((sum, letter) => sum + ems(letter), 0);
}

const widest = (words, size) => words.reduce((most, word) => Math.max(most, widthOf(word, size)), 0);

/** The fares as large tiles: two across, or one where a long word, a price or large text needs the room. */
export const FareGrid = memo(function FareGrid({ fares, chosenName, format, empty, disabled, onPick }) {
  const { width, fontScale } = useWindowDimensions();
  const [nameWidth, priceWidth] = useMemo(() => {
    const words = fares.flatMap(({ name }) => name.split(/[ -]/));
    const prices = fares.map(({ price }) => format.money(price));
    return [widest(words, TEXT_SIZES.body * fontScale), widest(prices, TEXT_SIZES.heading * fontScale)];
  }, [fares, format, fontScale]);
  const halfWidth = (Math.min(width, layout.column.maxWidth) - 2 * GAP - layout.stack.gap) / 2;
  const columns = Math.max(nameWidth, priceWidth) + TILE_EDGES <= halfWidth ? 2 : 1;
  return (
    <FlatList
      key={columns}
      role="radiogroup"
      data={fares}
      extraData={[chosenName, disabled]}
      numColumns={columns}
      keyExtractor={(fare) => fare.name}
      renderItem={({ item }) => (
        <FareTile
          fare={item}
          price={format.money(item.price)}
          nameWidth={columns === 1 ? nameWidth : undefined}
          chosen={item.name === chosenName}
          disabled={disabled}
          onPick={onPick}
        />
      )}
      style={styles.grid}
      contentContainerStyle={[layout.column, layout.stack, styles.tiles]}
      columnWrapperStyle={columns > 1 ? layout.stack : undefined}
      ListEmptyComponent={<Placeholder text={empty} />}
    />
  );
});

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexBasis: 108, flexShrink: 0 },
  tiles: { paddingTop: 4 },
});
