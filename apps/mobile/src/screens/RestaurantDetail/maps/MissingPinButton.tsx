import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/overlay/ToastProvider';
import { PinButton } from '../../../components/restaurant/PinButton';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import type { Coordinate } from '../../../device/types';
import { useUpdateRestaurantMutation } from '../../../services/api/restaurantsApi';

/** Any member can set a missing pin. Moving one is part of editing, which needs `canManage`. */
export function MissingPinButton({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const showToast = useToast();
  const [updateRestaurant] = useUpdateRestaurantMutation();

  async function savePin(coordinate: Coordinate): Promise<void> {
    await updateRestaurant({
      groupId: group.id,
      restaurantId: restaurant.id,
      updateRestaurantRequest: { coordinate },
    }).unwrap();
    showToast({ message: t('pin.saved') });
  }

  return <PinButton place={restaurant} group={group} onConfirm={savePin} />;
}
