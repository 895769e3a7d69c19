import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGroup } from '../../hooks/group/useGroup';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import type { GroupResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { FullHeightScrollView } from '../FullHeightScrollView';
import { OfflineBanner } from '../OfflineBanner';
import { QueryState } from '../QueryState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { RestaurantSkeleton } from './RestaurantSkeleton';

export interface GroupRestaurantProps {
  group: GroupResponse;
  restaurant: RestaurantResponse;
}

interface RestaurantLoaderProps {
  groupId: string;
  restaurantId: string;
  /** Rendered if the list lacks the restaurant, in place of the removed state. */
  fallbackRestaurant?: RestaurantResponse;
  children(props: GroupRestaurantProps): ReactNode;
}

/** Renders a restaurant from the group's cached list, or a loading, error or removed screen. */
export function RestaurantLoader({
  groupId,
  restaurantId,
  fallbackRestaurant,
  children,
}: RestaurantLoaderProps): ReactNode {
  const { t } = useTranslation('restaurantDetail');
  const navigation = useNavigation();
  const { data, error, isFetching, refetch } = useListRestaurantsQuery({ groupId });
  const group = useGroup(groupId);
  const restaurant = useRestaurant(groupId, restaurantId) ?? fallbackRestaurant;
  if (group && restaurant) return children({ group, restaurant });

  // The cached list may predate the save, so only a fresh list proves a removal.
  const freshList = isFetching || restaurant ? undefined : data;
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <OfflineBanner />
      <QueryState
        query={{ data: freshList, error, isFetching, refetch }}
        skeleton={<RestaurantSkeleton />}
      >
        {() => (
          <FullHeightScrollView>
            <EmptyState
              icon={faTrash}
              hue="brown"
              title={t('removed.title')}
              message={t('removed.message')}
            >
              <Button label={t('removed.back')} variant="tinted" onPress={navigation.goBack} />
            </EmptyState>
          </FullHeightScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
