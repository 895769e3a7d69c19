import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../../components/overlay/MenuButton';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { useIsOwner } from '../../../hooks/group/useIsOwner';
import { useConfirmedRequest } from '../../../hooks/request/useConfirmedRequest';
import { useReportSheet } from '../../../hooks/safety/useReportSheet';
import { useRemoveReviewMutation } from '../../../services/api/moderationApi';

/** Has no Block action, which would reveal the review's author. */
export function ReviewMenu({
  group,
  restaurant: { id: restaurantId },
  handle,
}: GroupRestaurantProps & { handle: string }): ReactElement {
  const { t } = useTranslation('safety');
  const isOwner = useIsOwner(group);
  const sendConfirmed = useConfirmedRequest();
  const { listSafetyActions, reportSheet } = useReportSheet(group.id);
  const [removeReview, { isLoading }] = useRemoveReviewMutation();

  const actions = listSafetyActions({ targetType: 'review', targetId: handle, restaurantId });
  if (isOwner) {
    const onPress = (): void =>
      void sendConfirmed({
        title: t('review.removeTitle'),
        message: t('review.removeMessage'),
        confirmLabel: t('review.remove'),
        icon: faTrash,
        isDestructive: true,
        send: () => removeReview({ groupId: group.id, restaurantId, handle }),
        successMessage: t('review.removed'),
      });
    actions.push({ label: t('review.remove'), icon: faTrash, isDestructive: true, onPress });
  }

  return (
    <>
      <MenuButton label={t('review.options')} actions={actions} isLoading={isLoading} />
      {reportSheet}
    </>
  );
}
