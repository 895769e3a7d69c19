import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StarInput } from '../../../components/form/StarInput';
import { IconButton } from '../../../components/IconButton';
import { InlineAlert } from '../../../components/InlineAlert';
import type { QueryResult } from '../../../components/QueryState';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { type ReviewDraft, ReviewSheet } from '../../../components/restaurant/ReviewSheet';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useErrorMessage } from '../../../hooks/request/useErrorMessage';
import { toApiError } from '../../../services/api/apiError';
import type { ReviewListResponse } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RatingDistribution } from './RatingDistribution';
import { ReviewRow } from './ReviewRow';

interface ReviewsSectionProps extends GroupRestaurantProps {
  query: QueryResult<ReviewListResponse>;
  draft: ReviewDraft | null;
  onDraftChange(draft: ReviewDraft | null): void;
}

export function ReviewsSection({
  group,
  restaurant,
  query,
  draft,
  onDraftChange,
}: ReviewsSectionProps): ReactElement {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();

  if (!query.data) {
    return query.error && !query.isFetching ? (
      toApiError(query.error).code === 'offline' ? (
        <InlineAlert tone="info" message={t('reviews.offline')} />
      ) : (
        <InlineAlert
          message={getErrorMessage(query.error)}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      )
    ) : (
      <View accessible role="progressbar" aria-label={t('common:loading')}>
        <Skeleton height={72} radius={12} />
      </View>
    );
  }

  const { ownReview, otherReviews } = query.data;
  const reviews = ownReview ? [ownReview, ...otherReviews] : otherReviews;
  return (
    <>
      <RatingDistribution ratings={reviews.map(({ rating }) => rating)} />
      <View style={styles.ownRating}>
        <View>
          <Text variant="bodySmall">{t('reviews.own')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('reviews.anonymous')}
          </Text>
        </View>
        <StarInput
          label={t('reviews.own')}
          value={ownReview?.rating ?? null}
          onChange={(rating) => onDraftChange({ rating })}
          style={styles.stars}
        />
      </View>
      {ownReview && (
        <View style={styles.ownComment}>
          <Text
            variant="bodySmall"
            color={ownReview.comment ? 'text' : 'textSecondary'}
            style={styles.commentText}
          >
            {ownReview.comment ?? t('reviews.commentPlaceholder')}
          </Text>
          <IconButton
            icon={faPen}
            label={t('reviews.edit')}
            variant="plain"
            onPress={() => onDraftChange({})}
          />
        </View>
      )}
      {otherReviews.length > 0 && (
        <View role="list">
          {otherReviews.map((review) => (
            <ReviewRow key={review.handle} group={group} restaurant={restaurant} review={review} />
          ))}
        </View>
      )}
      <ReviewSheet
        group={group}
        restaurant={restaurant}
        ownReview={ownReview}
        draft={draft}
        onClose={() => onDraftChange(null)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  ownRating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The stars are 5 points smaller than their touch targets on each side.
  stars: { marginHorizontal: -5 },
  ownComment: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
  },
  commentText: { flex: 1, paddingVertical: spacing.md },
}));
