import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlay/DialogProvider';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';

/** Returns a function that shows the alert, and resolves to true if the user opens the entry. */
export function useDuplicateAlert(): (restaurant?: RestaurantResponse) => Promise<boolean> {
  const { t } = useTranslation(['addRestaurant', 'errors']);
  const confirm = useConfirm();
  const { formatShortDate } = useDateFormatter();
  const userId = useAppSelector(selectUserId);

  function describeSave({ name, addedById, addedByName, createdAt }: RestaurantResponse): string {
    const values = { name, date: formatShortDate(createdAt) };
    if (addedById === userId) return t('duplicate.byYou', values);
    if (addedByName === null) return t('duplicate.byDeletedUser', values);
    return t('duplicate.byMember', { ...values, member: addedByName });
  }

  return (restaurant) =>
    confirm({
      title: t('errors:codes.restaurant_already_saved'),
      message: restaurant && describeSave(restaurant),
      confirmLabel: t('duplicate.open'),
      icon: faBookmark,
    });
}
