import { LegendList } from '@legendapp/list/react-native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';
import { WhileShown } from '../atoms/WhileShown.jsx';
import { Footer } from '../molecules/Footer.jsx';
import { Placeholder } from '../molecules/Placeholder.jsx';
import { ReadState } from '../molecules/ReadState.jsx';

const NONE = [];
const USUAL_ROW_HEIGHT = 80;

const idOf = (item) => item.id;

/**
 * A list of a cached read's items, with its states, pull to refresh, and further pages as it scrolls.
 * A row that leaves the screen is used again for another item, so rows keep no state.
 */
export function RecordList({ read, items = read.data?.items ?? NONE, renderItem, empty, header, footer }) {
  const { width, height } = useWindowDimensions();
  const [pulled, setPulled] = useState(false);
  async function refresh() {
    setPulled(true);
    await read.refresh();
    setPulled(false);
  }

  // The end may be reached during a refresh or an outage. The next page is then asked for as soon as it can be.
  const [readUpTo, setReadUpTo] = useState(null);
  const loadMore = readUpTo === items.length ? read.loadMore : undefined;
  useEffect(() => void loadMore?.(), [loadMore]);

  return (
    <View style={layout.fill}>
      {/* A browser gives hidden rows no height, so a list that measured them there would lose its place. */}
      <WhileShown>
        <LegendList
          recycleItems
          showImmediately
          estimatedItemSize={USUAL_ROW_HEIGHT}
          drawDistance={height}
          estimatedListSize={{ width, height }}
          data={items}
          extraData={renderItem}
          keyExtractor={idOf}
          renderItem={({ item }) => renderItem(item)}
          style={styles.list}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            read.stale || header ? (
              <View style={[layout.stack, styles.header]}>
                {read.stale ? <ReadState read={read} /> : null}
                {header}
              </View>
            ) : null
          }
          ListEmptyComponent={read.data ? <Placeholder text={empty} /> : <ReadState read={read} />}
          onEndReached={() => setReadUpTo(items.length)}
          onEndReachedThreshold={4}
          refreshing={pulled}
          onRefresh={refresh}
        />
      </WhileShown>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

// In a browser the list is made of plain elements, which lack React Native's defaults. `willChange` lets it scroll
// there while the page is busy drawing rows.
const styles = StyleSheet.create({
  list: { flex: 1, minHeight: 0, willChange: 'scroll-position' },
  content: { ...layout.column, boxSizing: 'border-box', marginLeft: 'auto', marginRight: 'auto' },
  header: { paddingBottom: GAP },
});
