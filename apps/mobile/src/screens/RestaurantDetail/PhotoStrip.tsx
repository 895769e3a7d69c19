import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { GalleryUploadTile } from '../../components/photo/GalleryUploadTile';
import { PhotoTile } from '../../components/photo/PhotoTile';
import { PhotoViewer } from '../../components/photo/PhotoViewer';
import { Thumbnail } from '../../components/photo/Thumbnail';
import { PressableArea } from '../../components/PressableArea';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import { Text } from '../../components/Text';
import { TextActionButton } from '../../components/TextActionButton';
import { useAddPhotos } from '../../hooks/photo/useAddPhotos';
import { useGallery } from '../../hooks/photo/useGallery';
import { useVisibleCover } from '../../hooks/safety/useVisibleCover';
import { createThemedStyles } from '../../theme/createThemedStyles';

const MAX_TILE_COUNT = 8;
const TILE_SIZE = 96;

/** The newest photos, in a row that extends over the screen margin. Without any it is one line. */
export function PhotoStrip({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const navigation = useNavigation();
  const { photos, uploads } = useGallery(group.id, restaurant);
  const { addPhotos, overlay } = useAddPhotos();
  const [viewedKey, setViewedKey] = useState<string | null>(null);
  const target = { groupId: group.id, restaurantId: restaurant.id };
  const cover = useVisibleCover(restaurant.cover);
  const isEmpty = !cover && photos.length === 0 && uploads.length === 0;

  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {t('title')}
        </Text>
        {isEmpty ? (
          <Button
            label={t('add')}
            icon={faCamera}
            variant="text"
            size="small"
            onPress={() => addPhotos(target)}
          />
        ) : (
          <TextActionButton
            label={photos.length > 0 ? t('seeAllCount', { total: photos.length }) : t('seeAll')}
            color="primary"
            onPress={() => navigation.navigate('Gallery', target)}
          />
        )}
      </View>
      {!isEmpty && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.tiles}
        >
          <PressableArea label={t('add')} onPress={() => addPhotos(target)} style={styles.addTile}>
            <Icon icon={faCamera} size={20} color="primary" />
          </PressableArea>
          {uploads.map((upload) => (
            <GalleryUploadTile key={upload.photo.id} upload={upload} style={styles.tile} />
          ))}
          {photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
            <PhotoTile
              key={photo.photoKey}
              photo={photo}
              index={index}
              count={photos.length}
              onPress={() => setViewedKey(photo.photoKey)}
              style={styles.tile}
            />
          ))}
          {/* The cover stands in until the list has loaded. "See all" shows a failure. */}
          {photos.length === 0 && cover && <Thumbnail photo={cover} style={styles.tile} />}
        </ScrollView>
      )}
      {overlay}
      <PhotoViewer
        groupId={group.id}
        photos={photos}
        initialKey={viewedKey}
        onClose={() => setViewedKey(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  strip: { marginHorizontal: -spacing.screen },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.tile },
  addTile: {
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
}));
