import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import { RestaurantCover } from '../../components/restaurant/RestaurantCover';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import { Text } from '../../components/Text';
import { useGallery } from '../../hooks/photo/useGallery';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** A cover photo shows the number of photos, and opens the gallery. */
export function DetailCover({
  group,
  restaurant,
  height,
}: GroupRestaurantProps & { height: number }): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { photos } = useGallery(group.id, restaurant);
  const cover = <RestaurantCover restaurant={restaurant} height={height} topInset={insets.top} />;
  if (!restaurant.cover) return cover;

  return (
    <PressableArea
      label={t('title')}
      onPress={() =>
        navigation.navigate('Gallery', { groupId: group.id, restaurantId: restaurant.id })
      }
    >
      {cover}
      {photos.length > 0 && (
        <View style={styles.count}>
          <Icon icon={faImages} size={13} color="onFill" />
          <Text variant="captionStrong" color="onFill">
            {photos.length}
          </Text>
        </View>
      )}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  count: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
