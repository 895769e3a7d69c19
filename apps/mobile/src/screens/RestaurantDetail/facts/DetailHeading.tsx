import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RatingSummary } from '../../../components/RatingSummary';
import { HoursLine } from '../../../components/restaurant/HoursLine';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { Text } from '../../../components/Text';
import { useHoursFormatter } from '../../../hooks/restaurant/useHoursFormatter';
import { useHoursSummary } from '../../../hooks/restaurant/useHoursSummary';
import { useAreaAndTags } from '../../../hooks/restaurant/useRestaurantSubtitle';
import { useTranslatedName } from '../../../hooks/restaurant/useTranslatedName';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { listClosedWeekdays, parseHours } from '../../../utils/hours/weeklyHours';
import { formatPriceBand } from '../../../utils/price';
import { joinDetails } from '../../../utils/text';

export function DetailHeading({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const styles = useStyles();
  const getTranslatedName = useTranslatedName();
  const formatAreaAndTags = useAreaAndTags(group.id);
  const { formatClosedDays } = useHoursFormatter();
  const { averageRating, hours } = restaurant;
  const hoursSummary = useHoursSummary(hours, group.city);
  const details = joinDetails([
    getTranslatedName(restaurant),
    restaurant.branch,
    formatAreaAndTags(restaurant),
    formatPriceBand(restaurant.priceBand, group.city.countryCode),
  ]);

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" selectable style={styles.title}>
          {restaurant.name}
        </Text>
        {averageRating !== null && <RatingSummary average={averageRating} variant="cardTitle" />}
      </View>
      {details !== '' && (
        <Text variant="label" color="textSecondary">
          {details}
        </Text>
      )}
      <HoursLine
        variant="label"
        summary={hoursSummary}
        details={hours && formatClosedDays(listClosedWeekdays(parseHours(hours)))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1 },
}));
