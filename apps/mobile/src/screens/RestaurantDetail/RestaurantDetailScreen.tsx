import { type ReactElement, useState } from 'react';

import { RestaurantLoader } from '../../components/restaurant/RestaurantLoader';
import { useRemoveRestaurant } from '../../hooks/restaurant/useRemoveRestaurant';
import type { RootScreenProps } from '../../navigation/types';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { RestaurantDetail } from './RestaurantDetail';

export function RestaurantDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RestaurantDetail'>): ReactElement {
  const { groupId, restaurantId, isRating = false } = route.params;
  const { removeRestaurant, removingId } = useRemoveRestaurant(groupId);
  // Stays on screen during the back transition, after the list has dropped it.
  const [removalTarget, setRemovalTarget] = useState<RestaurantResponse>();

  async function removeAndGoBack(restaurant: RestaurantResponse): Promise<void> {
    setRemovalTarget(restaurant);
    if (!(await removeRestaurant(restaurant))) setRemovalTarget(undefined);
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <RestaurantLoader
      groupId={groupId}
      restaurantId={restaurantId}
      fallbackRestaurant={removalTarget}
    >
      {(props) => (
        <RestaurantDetail
          key={restaurantId}
          {...props}
          isRatingInitially={isRating}
          isRemoving={removingId !== null}
          onRemove={() => void removeAndGoBack(props.restaurant)}
        />
      )}
    </RestaurantLoader>
  );
}
