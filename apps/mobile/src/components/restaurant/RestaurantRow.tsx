import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useDistanceText } from '../../hooks/restaurant/useDistanceText';
import { useHoursSummary } from '../../hooks/restaurant/useHoursSummary';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { CityResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatPriceBand, type PriceBand } from '../../utils/price';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';
import { type AccessibilityActionProps, ListRow } from '../ListRow';
import { NoteChip } from '../NoteChip';
import { RatingSummary } from '../RatingSummary';
import { RestaurantTile } from '../RestaurantTile';
import { Text } from '../Text';
import { HoursLine } from './HoursLine';

export const ROW_TILE_SIZE = 72;
const MIN_LARGE_TILE_WINDOW_WIDTH = 360;

interface RestaurantRowProps extends AccessibilityActionProps {
  restaurant: RestaurantResponse;
  city: CityResponse;
  subtitle: string;
  onPress(): void;
}

export function RestaurantRow({
  restaurant,
  city,
  subtitle,
  ...rowProps
}: RestaurantRowProps): ReactElement {
  const { t } = useTranslation(['restaurants', 'common', 'facts']);
  const styles = useStyles();
  const { formatShortDate } = useDateFormatter();
  const tileSize = useWindowDimensions().width < MIN_LARGE_TILE_WINDOW_WIDTH ? 56 : ROW_TILE_SIZE;
  const distance = useDistanceText(restaurant);
  const hoursSummary = useHoursSummary(restaurant.hours, city);

  const { addedByName, averageRating, lastVisitedOn, note, priceBand, tip } = restaurant;
  const price = priceBand && t(`facts:price.${priceBand as PriceBand}`);
  const quotedTip = tip && joinDetails([t('facts:tip.quote', { tip }), addedByName]);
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
      subtitle={joinDetails([subtitle, formatPriceBand(priceBand, city.countryCode)])}
      label={[
        title,
        subtitle,
        price,
        rating,
        hoursSummary.text,
        distance,
        lastVisit,
        quotedTip,
        note,
      ]
        .filter(Boolean)
        .join(', ')}
      leading={<RestaurantTile restaurant={restaurant} size={tileSize} />}
      trailing={
        <View style={styles.trailing}>
          <RatingSummary average={averageRating} />
        </View>
      }
    >
      {/* Without hours, the last visit fits beside the distance. */}
      <HoursLine
        summary={hoursSummary}
        details={joinDetails([distance, !hoursSummary.text && lastVisit])}
      />
      {hoursSummary.text && lastVisit && (
        <Text variant="caption" color="textSecondary">
          {lastVisit}
        </Text>
      )}
      {quotedTip && (
        <Text variant="caption" numberOfLines={2}>
          {quotedTip}
        </Text>
      )}
      {note && <NoteChip text={note} style={styles.note} />}
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  trailing: { paddingTop: spacing.xxs },
  note: { marginTop: spacing.xs },
}));
