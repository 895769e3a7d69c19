import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { StarInput } from '../../../components/form/StarInput';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { ReviewSheet, type ReviewDraft } from '../../../components/restaurant/ReviewSheet';
import { Text } from '../../../components/Text';
import { useListReviewsQuery } from '../../../services/api/restaurantsApi';
import { spacing } from '../../../theme/tokens';

/** Shows only the viewer's own rating. It waits for that, so that saving replaces none unseen. */
export function RatingCard({ group, restaurant }: GroupRestaurantProps): ReactNode {
  const { t } = useTranslation(['plan', 'restaurantDetail']);
  const { currentData: reviews } = useListReviewsQuery({
    groupId: group.id,
    restaurantId: restaurant.id,
  });
  const [draft, setDraft] = useState<ReviewDraft | null>(null);
  if (!reviews) return null;

  const { ownReview } = reviews;
  const title = ownReview ? t('restaurantDetail:reviews.own') : t('outcome.rate');
  return (
    <Card variant="outlined" style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <StarInput
        label={title}
        value={ownReview?.rating ?? null}
        onChange={(rating) => setDraft({ rating })}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('restaurantDetail:reviews.anonymous')}
      </Text>
      <ReviewSheet
        group={group}
        restaurant={restaurant}
        ownReview={ownReview}
        draft={draft}
        onClose={() => setDraft(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: spacing.sm } });
