import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getAlbumRows } from './photoSize';

const GAP = 2;

interface AlbumGridProps<Item> {
  items: readonly Item[];
  /** The tile has a `key` and fills its cell with `flex: 1`. */
  renderTile(item: Item, index: number): ReactElement;
  /** Gives the width and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** Lays out every photo of an album. Its height depends only on their number. */
export function AlbumGrid<Item>({ items, renderTile, style }: AlbumGridProps<Item>): ReactElement {
  return (
    <View style={[styles.grid, style]}>
      {getAlbumRows(items.length).map(({ start, count, aspectRatio }) => (
        <View key={start} style={[styles.row, { aspectRatio }]}>
          {items.slice(start, start + count).map((item, index) => renderTile(item, start + index))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP, overflow: 'hidden' },
  row: { width: '100%', flexDirection: 'row', gap: GAP },
});
