import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterChips } from '../../../components/filter/FilterChips';
import { FilterNotice } from '../../../components/filter/FilterNotice';
import { NoteSheet } from '../../../components/restaurant/NoteSheet';
import { RestaurantMap } from '../../../components/restaurant/RestaurantMap';
import { RestaurantRow } from '../../../components/restaurant/RestaurantRow';
import type { PullToRefreshProps } from '../../../hooks/request/usePullToRefresh';
import { useRemoveRestaurant } from '../../../hooks/restaurant/useRemoveRestaurant';
import { useRestaurantFilter } from '../../../hooks/restaurant/useRestaurantFilter';
import { useRestaurantSubtitle } from '../../../hooks/restaurant/useRestaurantSubtitle';
import { useLanguage } from '../../../i18n/useLanguage';
import type { GroupResponse, RestaurantResponse } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { filterRestaurants } from '../../../utils/filters/matching';
import { type SortOrder, sortRestaurants } from '../../../utils/sortRestaurants';
import { ListActionBar } from './ListActionBar';
import { ListToolbar } from './ListToolbar';
import { NoMatches } from './NoMatches';
import { RestaurantList } from './RestaurantList';

interface RestaurantBrowserProps extends PullToRefreshProps {
  group: GroupResponse;
  onAdd(): void;
}

/** The search, the filters and their results, as a list or on the map. */
export function RestaurantBrowser({
  group,
  onAdd,
  ...refreshProps
}: RestaurantBrowserProps): ReactElement {
  const { id: groupId, city } = group;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const language = useLanguage();
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const controls = useRestaurantFilter(groupId);
  const { filter, context, restaurants, matches, clearFilter } = controls;
  const { removeRestaurant, removingId } = useRemoveRestaurant(groupId);

  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const [isMapVisible, setIsMapVisible] = useState(false);
  const [noteRestaurant, setNoteRestaurant] = useState<RestaurantResponse | null>(null);

  const results = useMemo(
    () => sortRestaurants(matches, sortOrder, language),
    [language, matches, sortOrder],
  );
  const hasMap = isMapVisible && results.length > 0;

  const openRestaurant = useCallback(
    ({ id }: RestaurantResponse) =>
      navigation.navigate('RestaurantDetail', { groupId, restaurantId: id }),
    [groupId, navigation],
  );

  function renderResults(): ReactElement {
    if (results.length === 0) {
      return (
        <NoMatches
          isCausedBySearch={filterRestaurants(restaurants, filter, context).length > 0}
          radiusMeters={filter.radius?.meters}
          onReset={clearFilter}
        />
      );
    }
    if (hasMap) {
      return (
        <RestaurantMap
          restaurants={results}
          city={city}
          bottomInset={insets.bottom}
          renderCard={(restaurant) => (
            <RestaurantRow
              restaurant={restaurant}
              city={city}
              subtitle={formatSubtitle(restaurant)}
              onPress={() => openRestaurant(restaurant)}
            />
          )}
        />
      );
    }
    return (
      <RestaurantList
        {...refreshProps}
        restaurants={results}
        city={city}
        criteriaKey={JSON.stringify([filter, sortOrder])}
        removingId={removingId}
        getSubtitle={formatSubtitle}
        onOpen={openRestaurant}
        onEditNote={setNoteRestaurant}
        onRemove={removeRestaurant}
      />
    );
  }

  return (
    <View style={styles.container}>
      <ListToolbar
        controls={controls}
        sortOrder={sortOrder}
        onSortOrderChange={setSortOrder}
        isMapVisible={isMapVisible}
        onMapToggle={() => setIsMapVisible(!isMapVisible)}
      />
      <FilterChips groupId={groupId} />
      <FilterNotice result={controls} style={styles.notice} />
      <View style={styles.results}>{renderResults()}</View>
      {!hasMap && <ListActionBar group={group} onAdd={onAdd} />}
      <NoteSheet
        groupId={groupId}
        restaurant={noteRestaurant}
        onClose={() => setNoteRestaurant(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flex: 1 },
  notice: { paddingHorizontal: spacing.screen },
  results: { flex: 1, marginTop: spacing.xs },
}));
