import { faCompress } from '@fortawesome/free-solid-svg-icons/faCompress';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlay/ActionSheet';
import { RestaurantMap } from '../../components/restaurant/RestaurantMap';
import { Separator } from '../../components/Separator';
import { useBackHandler } from '../../hooks/device/useBackHandler';
import type { PullToRefreshProps } from '../../hooks/request/usePullToRefresh';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MapPreview } from './MapPreview';
import { SavedPlaceRow } from './SavedPlaceRow';
import type { SavedCity, SavedEntry, SavedPlace } from './savedPlaces';

/** One city's places, as a list under a map preview or on the expanded map. */
export function CityPlaces({
  city,
  places,
  ...refreshProps
}: SavedCity & PullToRefreshProps): ReactElement {
  const { t } = useTranslation('saved');
  const styles = useStyles();
  const navigation = useNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [ambiguousPlace, setAmbiguousPlace] = useState<SavedPlace | null>(null);
  useBackHandler(useIsFocused() && isMapExpanded, () => setIsMapExpanded(false));

  const openEntry = useCallback(
    ({ id, group }: SavedEntry) =>
      navigation.navigate('RestaurantDetail', { groupId: group.id, restaurantId: id }),
    [navigation],
  );
  const openPlace = useCallback(
    (place: SavedPlace) => (place.entries.length > 1 ? setAmbiguousPlace(place) : openEntry(place)),
    [openEntry],
  );

  return (
    <View style={styles.container}>
      {isMapExpanded ? (
        <View style={[styles.container, { marginBottom: tabBarHeight }]}>
          <RestaurantMap
            restaurants={places}
            city={city}
            renderCard={(place) => <SavedPlaceRow place={place} onOpen={openPlace} />}
          />
          <IconButton
            icon={faCompress}
            label={t('collapseMap')}
            variant="floating"
            onPress={() => setIsMapExpanded(false)}
            style={styles.collapseButton}
          />
        </View>
      ) : (
        <FlashList
          {...refreshProps}
          key={city.id}
          data={places}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <>
              <SavedPlaceRow place={item} onOpen={openPlace} />
              <Separator isInset />
            </>
          )}
          ListHeaderComponent={
            <MapPreview city={city} places={places} onExpand={() => setIsMapExpanded(true)} />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: tabBarHeight }}
        />
      )}
      <ActionSheet
        isVisible={ambiguousPlace !== null}
        onClose={() => setAmbiguousPlace(null)}
        title={ambiguousPlace?.name ?? ''}
        message={t('chooseGroup')}
        actions={(ambiguousPlace?.entries ?? []).map((entry) => ({
          label: entry.group.name,
          icon: faUserGroup,
          onPress: () => openEntry(entry),
        }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flex: 1 },
  collapseButton: { position: 'absolute', top: spacing.sm, right: spacing.md },
}));
