import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { Separator } from '../../../components/Separator';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { OtherReviewResponse } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ReviewMenu } from './ReviewMenu';

export function ReviewRow({
  review,
  ...menuProps
}: GroupRestaurantProps & { review: OtherReviewResponse }): ReactElement {
  const styles = useStyles();
  const { formatShortDate } = useDateFormatter();

  return (
    <View role="listitem">
      <Separator />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Stars rating={review.rating} />
          <Text variant="caption" color="textSecondary" align="right" style={styles.date}>
            {formatShortDate(review.writtenOn)}
          </Text>
          <View style={styles.menu}>
            <ReviewMenu {...menuProps} handle={review.handle} />
          </View>
        </View>
        {review.comment && (
          <Text variant="bodySmall" selectable>
            {review.comment}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: 6, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  // The touch target extends into the row's padding.
  menu: { margin: -spacing.md, marginLeft: 0 },
}));
