import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlay/DialogProvider';
import { useToast } from '../../components/overlay/ToastProvider';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { useRemoveRestaurantMutation } from '../../services/api/restaurantsApi';
import { useErrorToast } from '../request/useErrorToast';
import { useRestoreRestaurant } from './useRestoreRestaurant';

interface RestaurantRemover {
  /** Asks first and offers Undo afterward. Resolves to true if the restaurant was removed. */
  removeRestaurant(restaurant: RestaurantResponse): Promise<boolean>;
  /** The id of the restaurant whose request is running. */
  removingId: string | null;
}

export function useRemoveRestaurant(groupId: string): RestaurantRemover {
  const { t } = useTranslation(['restaurants', 'common']);
  const restoreRestaurant = useRestoreRestaurant(groupId);
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [requestRemoval, { isLoading, originalArgs }] = useRemoveRestaurantMutation();

  const removeRestaurant = useCallback(
    async ({ id, name }: RestaurantResponse) => {
      const isConfirmed = await confirm({
        title: t('remove.title', { name }),
        message: t('remove.message'),
        confirmLabel: t('common:remove'),
        isDestructive: true,
        icon: faTrash,
      });
      if (!isConfirmed) return false;

      const { error } = await requestRemoval({ groupId, restaurantId: id });
      if (error) {
        showErrorToast(error);
        return false;
      }
      showToast({
        message: t('remove.done', { name }),
        action: { label: t('common:undo'), onPress: () => void restoreRestaurant({ id, name }) },
      });
      return true;
    },
    [confirm, groupId, requestRemoval, restoreRestaurant, showErrorToast, showToast, t],
  );

  return { removeRestaurant, removingId: (isLoading && originalArgs?.restaurantId) || null };
}
