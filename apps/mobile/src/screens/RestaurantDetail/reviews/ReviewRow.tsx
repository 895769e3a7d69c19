import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Separator } from '../../../components/Separator';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { ReviewResponse } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';

export function ReviewRow({ review }: { review: ReviewResponse }): ReactElement {
  const styles = useStyles();
  const { formatShortDate } = useDateFormatter();

  return (
    <View role="listitem">
      <Separator />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Stars rating={review.rating} />
          <Text variant="caption" color="textSecondary">
            {formatShortDate(review.writtenOn)}
          </Text>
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
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
