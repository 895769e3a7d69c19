import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GalleryUploadTile } from '../../components/photo/GalleryUploadTile';
import { PhotoTile } from '../../components/photo/PhotoTile';
import { Text } from '../../components/Text';
import type { GalleryPhotoResponse } from '../../services/api/generatedApi';
import type { GalleryUpload } from '../../store/outboxSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';

const MAX_TILE_COUNT = 3;
const GAP = 3;

interface VisitCollageProps {
  photos: readonly GalleryPhotoResponse[];
  uploads: readonly GalleryUpload[];
  onOpen(photoKey: string): void;
}

/** One large photo beside up to two small ones, above a row of the unfinished uploads. */
export function VisitCollage({ photos, uploads, onOpen }: VisitCollageProps): ReactElement {
  const styles = useStyles();
  const hiddenCount = photos.length - MAX_TILE_COUNT;
  const [largeTile, ...smallTiles] = photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
    <PhotoTile
      key={photo.photoKey}
      photo={photo}
      index={index}
      count={photos.length}
      onPress={() => onOpen(photo.photoKey)}
      style={index === 0 ? styles.large : styles.small}
    >
      {index === MAX_TILE_COUNT - 1 && hiddenCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.remainder]}>
          <Text variant="cardTitle" color="onFill">{`+${hiddenCount}`}</Text>
        </View>
      )}
    </PhotoTile>
  ));

  return (
    <View style={styles.frame}>
      {largeTile && (
        <View style={styles.collage}>
          {largeTile}
          {smallTiles.length > 0 && <View style={styles.column}>{smallTiles}</View>}
        </View>
      )}
      {uploads.length > 0 && (
        <View style={styles.uploads}>
          {uploads.map((upload) => (
            <GalleryUploadTile key={upload.photo.id} upload={upload} style={styles.upload} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
  collage: {
    flexDirection: 'row',
    gap: GAP,
    aspectRatio: 1.9,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  large: { flex: 2 },
  column: { flex: 1, gap: GAP },
  small: { flex: 1 },
  remainder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mediaOverlay,
  },
  uploads: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  upload: { width: 96, height: 96, borderRadius: radii.control },
}));
