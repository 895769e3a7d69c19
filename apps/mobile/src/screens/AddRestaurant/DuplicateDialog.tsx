import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlay/Dialog';
import { useAreaName } from '../../hooks/restaurant/useAreaName';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { getFullName } from '../../utils/restaurantName';

export interface Duplicate {
  restaurantId: string;
  isCertain: boolean;
}

interface DuplicateDialogProps {
  duplicate: Duplicate | null;
  /** The saved entry, if the cached list has it yet. */
  restaurant: RestaurantResponse | undefined;
  onOpen(restaurantId: string): void;
  onSaveAnyway(): void;
  onClose(): void;
}

export function DuplicateDialog({
  duplicate,
  restaurant,
  onOpen,
  onSaveAnyway,
  onClose,
}: DuplicateDialogProps): ReactElement {
  const { t } = useTranslation(['addRestaurant', 'errors', 'common']);
  const { formatShortDate } = useDateFormatter();
  const getAreaName = useAreaName();
  const userId = useAppSelector(selectUserId);

  function describeSave(saved: RestaurantResponse): string {
    const values = { name: getFullName(saved), date: formatShortDate(saved.createdAt) };
    if (saved.addedById === userId) return t('duplicate.byYou', values);
    if (saved.addedByName === null) return t('duplicate.byDeletedUser', values);
    return t('duplicate.byMember', { ...values, member: saved.addedByName });
  }

  // The location lets the user judge whether it is the same place.
  const location =
    !duplicate?.isCertain && restaurant && (restaurant.address ?? getAreaName(restaurant));
  const message = [restaurant && describeSave(restaurant), location].filter(Boolean).join('\n');

  return (
    <Dialog
      isVisible={duplicate !== null}
      onClose={onClose}
      title={t('errors:codes.restaurant_already_saved')}
      message={message}
      icon={faBookmark}
    >
      {duplicate && (
        <>
          <Button label={t('duplicate.open')} onPress={() => onOpen(duplicate.restaurantId)} />
          {!duplicate.isCertain && (
            <Button label={t('duplicate.different')} variant="tinted" onPress={onSaveAnyway} />
          )}
          <Button label={t('common:cancel')} variant="neutral" onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
