import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { InviteFriendsButton } from '../../../components/group/InviteFriendsButton';
import { QueryState } from '../../../components/QueryState';
import { ROW_TILE_SIZE } from '../../../components/restaurant/RestaurantRow';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { usePullToRefresh } from '../../../hooks/request/usePullToRefresh';
import { useRemovedRestaurants } from '../../../hooks/restaurant/useRemovedRestaurants';
import type { GroupResponse } from '../../../services/api/generatedApi';
import { useListRestaurantsQuery } from '../../../services/api/restaurantsApi';
import { RestaurantBrowser } from './RestaurantBrowser';

export function RestaurantsTab({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation(['restaurants', 'imports']);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const query = useListRestaurantsQuery({ groupId: group.id });
  const refreshProps = usePullToRefresh(query);

  const addRestaurant = (): void => navigation.navigate('AddRestaurant', { groupId: group.id });

  return (
    <QueryState query={query} skeleton={<SkeletonRows tileSize={ROW_TILE_SIZE} />}>
      {(restaurants) =>
        restaurants.length > 0 ? (
          <RestaurantBrowser {...refreshProps} group={group} onAdd={addRestaurant} />
        ) : (
          <ScrollView
            refreshControl={<RefreshControl {...refreshProps} />}
            contentContainerStyle={[styles.empty, { paddingBottom: insets.bottom }]}
          >
            <EmptyState title={t('empty.title')} message={t('empty.message')}>
              <Button icon={faPlus} label={t('addRestaurant')} onPress={addRestaurant} />
              <Button
                icon={faFileImport}
                label={t('imports:open')}
                variant="tinted"
                onPress={() => navigation.navigate('ImportPlaces', { groupId: group.id })}
              />
              <InviteFriendsButton group={group} />
              <RemovedPlacesButton groupId={group.id} />
            </EmptyState>
          </ScrollView>
        )
      }
    </QueryState>
  );
}

/** An empty list has no menu, so this is the way to a place that was the last one. */
function RemovedPlacesButton({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation('restaurants');
  const navigation = useNavigation();
  const { data: removedRestaurants = [] } = useRemovedRestaurants(groupId);
  if (removedRestaurants.length === 0) return null;
  return (
    <Button
      label={t('removed.title')}
      variant="text"
      onPress={() => navigation.navigate('RemovedRestaurants', { groupId })}
    />
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
