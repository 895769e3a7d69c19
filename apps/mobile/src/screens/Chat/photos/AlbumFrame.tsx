import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumGrid } from '../../../components/photo/AlbumGrid';
import { getBubbleSize, type Size } from '../../../components/photo/photoSize';
import { spacing } from '../../../theme/tokens';
import { BUBBLE_RADIUS } from '../rows/bubbleStyles';

const ALBUM_WIDTH = 252;

interface AlbumFrameProps<Photo> {
  photos: readonly Photo[];
  renderTile(photo: Photo, index: number): ReactElement;
}

/** The outline of a photo message. A single photo keeps its proportions. */
export function AlbumFrame<Photo extends Size>({
  photos,
  renderTile,
}: AlbumFrameProps<Photo>): ReactElement {
  const [first] = photos;
  if (first && photos.length === 1) {
    return <View style={[styles.frame, getBubbleSize(first)]}>{renderTile(first, 0)}</View>;
  }
  return <AlbumGrid items={photos} renderTile={renderTile} style={[styles.frame, styles.album]} />;
}

export const albumTileStyles = StyleSheet.create({ tile: { flex: 1 } });

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    marginBottom: spacing.xxs,
    overflow: 'hidden',
    borderRadius: BUBBLE_RADIUS,
  },
  album: { width: ALBUM_WIDTH },
});
