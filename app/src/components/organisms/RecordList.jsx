import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { Footer } from '../molecules/Footer.jsx';
import { Placeholder } from '../molecules/Placeholder.jsx';
import { ReadState } from '../molecules/ReadState.jsx';

/** A virtualised list of a cached read's items, with its states, pull to refresh, and further pages as it scrolls. */
export function RecordList({ read, items = read.data?.items, renderItem, empty, header, footer }) {
  const [pulled, setPulled] = useState(false);
  async function refresh() {
    setPulled(true);
    await read.refresh();
    setPulled(false);
  }

  return (
    <View style={layout.fill}>
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        contentContainerStyle={layout.column}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          read.stale || header ? (
            <View style={layout.stack}>
              {read.stale ? <ReadState read={read} /> : null}
              {header}
            </View>
          ) : null
        }
        ListEmptyComponent={read.data ? <Placeholder text={empty} /> : <ReadState read={read} />}
        onEndReached={read.loadMore}
        onEndReachedThreshold={4}
        windowSize={5}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        refreshing={pulled}
        onRefresh={refresh}
      />
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}
