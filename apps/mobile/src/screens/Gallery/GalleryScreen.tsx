import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FullHeightScrollView } from '../../components/FullHeightScrollView';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { GalleryUploadTile } from '../../components/photo/GalleryUploadTile';
import { PhotoTile } from '../../components/photo/PhotoTile';
import { PhotoViewer } from '../../components/photo/PhotoViewer';
import { QueryState } from '../../components/QueryState';
import {
  RestaurantLoader,
  type GroupRestaurantProps,
} from '../../components/restaurant/RestaurantLoader';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAddPhotos } from '../../hooks/photo/useAddPhotos';
import { useGallery } from '../../hooks/photo/useGallery';
import { usePullToRefresh } from '../../hooks/request/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/types';
import type { GalleryPhotoResponse } from '../../services/api/generatedApi';
import type { GalleryUpload } from '../../store/outboxSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFullName } from '../../utils/restaurantName';

const COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 9;

type GalleryItem = GalleryUpload | GalleryPhotoResponse;

export function GalleryScreen({ route }: RootScreenProps<'Gallery'>): ReactElement {
  return <RestaurantLoader {...route.params}>{(props) => <Gallery {...props} />}</RestaurantLoader>;
}

function Gallery({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const navigation = useNavigation();
  const { query, photos, uploads } = useGallery(group.id, restaurant);
  const refreshProps = usePullToRefresh(query);
  const { addPhotos, overlay } = useAddPhotos();
  const [viewedKey, setViewedKey] = useState<string | null>(null);
  const items: GalleryItem[] = [...uploads, ...photos];
  const startAdding = (): void => addPhotos({ groupId: group.id, restaurantId: restaurant.id });

  function renderTile(item: GalleryItem, index: number): ReactElement {
    if ('photo' in item)
      return <GalleryUploadTile key={item.photo.id} upload={item} style={styles.tile} />;
    return (
      <PhotoTile
        photo={item}
        index={index - uploads.length}
        count={photos.length}
        onPress={() => setViewedKey(item.photoKey)}
        style={styles.tile}
      >
        {item.photoKey === restaurant.cover?.photoKey && (
          <View style={styles.coverBadge}>
            <Text variant="captionStrong" color="onFill" maxFontSizeMultiplier={1.3}>
              {t('cover')}
            </Text>
          </View>
        )}
      </PhotoTile>
    );
  }

  const skeleton = (
    <View style={[styles.grid, styles.skeleton]}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton height={112} />
        </View>
      ))}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        title={getFullName(restaurant)}
        onBack={navigation.goBack}
        right={
          <IconButton icon={faCamera} label={t('add')} variant="accent" onPress={startAdding} />
        }
      />
      <OfflineBanner />
      <QueryState query={query} skeleton={skeleton}>
        {() =>
          items.length === 0 ? (
            <FullHeightScrollView>
              <EmptyState
                icon={faImages}
                hue="orange"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              >
                <Button label={t('add')} icon={faCamera} onPress={startAdding} />
              </EmptyState>
            </FullHeightScrollView>
          ) : (
            <FlashList
              {...refreshProps}
              data={items}
              numColumns={COLUMN_COUNT}
              keyExtractor={(item) => ('photo' in item ? item.photo.id : item.photoKey)}
              renderItem={({ item, index }) => (
                <View style={styles.cell}>{renderTile(item, index)}</View>
              )}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.grid}
            />
          )
        }
      </QueryState>
      {overlay}
      <PhotoViewer
        groupId={group.id}
        photos={photos}
        initialKey={viewedKey}
        onClose={() => setViewedKey(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { paddingHorizontal: spacing.screen - spacing.xxs, paddingVertical: spacing.xs },
  cell: { padding: spacing.xxs },
  tile: { aspectRatio: 1, borderRadius: radii.control },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '33.33%' },
  coverBadge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
