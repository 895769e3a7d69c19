import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { UndoListScreen } from '../../components/safety/UndoListScreen';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { useConfirmedRequest } from '../../hooks/request/useConfirmedRequest';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { FormerReviewResponse } from '../../services/api/generatedApi';
import {
  useDeleteFormerReviewMutation,
  useListFormerReviewsQuery,
} from '../../services/api/moderationApi';

export function FormerReviewsScreen(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <UndoListScreen
      texts={t('formerReviews', { returnObjects: true })}
      emptyIcon={faStar}
      query={useListFormerReviewsQuery()}
      getKey={({ restaurantId }) => restaurantId}
      renderRow={(review) => <FormerReviewRow review={review} />}
    />
  );
}

function FormerReviewRow({ review }: { review: FormerReviewResponse }): ReactElement {
  const { t } = useTranslation(['safety', 'restaurantDetail', 'common']);
  const { formatShortDate } = useDateFormatter();
  const sendConfirmed = useConfirmedRequest();
  const [deleteReview, { isLoading }] = useDeleteFormerReviewMutation();
  const { restaurantId, restaurantName: name } = review;

  const confirmDeletion = (): void =>
    void sendConfirmed({
      title: t('restaurantDetail:reviews.deleteTitle'),
      message: t('restaurantDetail:reviews.deleteMessage', { name }),
      confirmLabel: t('common:delete'),
      icon: faTrash,
      isDestructive: true,
      send: () => deleteReview({ restaurantId }),
      successMessage: t('restaurantDetail:reviews.deleted'),
    });

  return (
    <ListRow
      title={name}
      subtitle={formatShortDate(review.writtenOn)}
      action={
        <IconButton
          icon={faTrash}
          label={t('review.deleteOwn', { name })}
          variant="plain"
          isLoading={isLoading}
          onPress={confirmDeletion}
        />
      }
      hasSeparator
    >
      <Stars rating={review.rating} />
      {review.comment && <Text variant="bodySmall">{review.comment}</Text>}
    </ListRow>
  );
}
