import { memo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { layout } from '../../styles/layout.js';
import { FareTile } from '../molecules/FareTile.jsx';
import { Placeholder } from '../molecules/Placeholder.jsx';

const TILE_WIDTH = 140;

/** The fares as large tiles: two across, or one where large text needs the room. */
export const FareGrid = memo(function FareGrid({ fares, chosenName, format, empty, disabled, onPick }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale >= 2 * TILE_WIDTH ? 2 : 1;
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
