import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { restaurantsApi } from '../../services/api/restaurantsApi';
import { useAppDispatch } from '../../store/hooks';
import { useErrorToast } from '../request/useErrorToast';

type RestoreRestaurant = (restaurant: { id: string; name: string }) => Promise<void>;

/** Returns a function that reports its outcome in a toast, and outlives its screen. */
export function useRestoreRestaurant(groupId: string): RestoreRestaurant {
  const { t } = useTranslation('restaurants');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return useCallback<RestoreRestaurant>(
    async function restoreRestaurant({ id, name }): Promise<void> {
      const arg = { groupId, restaurantId: id };
      const { error } = await dispatch(
        restaurantsApi.endpoints.restoreRestaurant.initiate(arg, { track: false }),
      );
      if (error) showErrorToast(error, () => void restoreRestaurant({ id, name }));
      else showToast({ message: t('remove.restored', { name }) });
    },
    [dispatch, groupId, showErrorToast, showToast, t],
  );
}
