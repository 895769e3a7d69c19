import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDistanceText } from '../../hooks/restaurant/useDistanceText';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFullName } from '../../utils/restaurantName';
import { type AccessibilityActionProps, ListRow } from '../ListRow';
import { NoteChip } from '../NoteChip';
import { RatingSummary } from '../RatingSummary';
import { RestaurantTile } from '../RestaurantTile';
import { Text } from '../Text';

interface RestaurantRowProps extends AccessibilityActionProps {
  restaurant: RestaurantResponse;
  subtitle: string;
  onPress(): void;
}

export function RestaurantRow({
  restaurant,
  subtitle,
  ...rowProps
}: RestaurantRowProps): ReactElement {
  const { t } = useTranslation(['restaurants', 'common']);
  const styles = useStyles();
  const { formatShortDate } = useDateFormatter();
  const distance = useDistanceText(restaurant);

  const { averageRating, lastVisitedOn, note } = restaurant;
  const title = getFullName(restaurant);
  const lastVisit = lastVisitedOn && t('lastVisit', { date: formatShortDate(lastVisitedOn) });
  const rating =
    averageRating === null
      ? t('common:noRatings')
      : t('common:ratingLabel', { rating: averageRating.toFixed(1) });

  return (
    <ListRow
      {...rowProps}
      isTopAligned
      title={title}
      subtitle={subtitle}
      label={[title, subtitle, rating, distance, lastVisit, note].filter(Boolean).join(', ')}
      leading={<RestaurantTile restaurant={restaurant} />}
      trailing={
        <View style={styles.trailing}>
          <RatingSummary average={averageRating} />
          {distance && (
            <Text variant="caption" color="textSecondary">
              {distance}
            </Text>
          )}
        </View>
      }
    >
      {lastVisit && (
        <Text variant="caption" color="textSecondary">
          {lastVisit}
        </Text>
      )}
      {note && <NoteChip text={note} style={styles.note} />}
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  trailing: { alignItems: 'flex-end', gap: spacing.xxs, paddingTop: spacing.xxs },
  note: { marginTop: spacing.xs },
}));
