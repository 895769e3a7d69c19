import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { STAR_VALUES } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const MIN_HISTOGRAM_RATING_COUNT = 5;
const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

export function RatingDistribution({ ratings }: { ratings: readonly number[] }): ReactElement {
  const { t } = useTranslation(['common', 'restaurantDetail']);
  const styles = useStyles();

  if (ratings.length === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('restaurantDetail:reviews.beFirst')}
      </Text>
    );
  }

  const average = (ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length).toFixed(1);
  const countLabel = t('ratingCount', { count: ratings.length });
  const summaryProps = {
    accessible: true,
    role: 'img',
    'aria-label': `${t('ratingLabel', { rating: average })}, ${countLabel}`,
  } as const;

  if (ratings.length < MIN_HISTOGRAM_RATING_COUNT) {
    return (
      <View {...summaryProps} style={styles.line}>
        <Icon icon={faStar} size={15} color="rating" />
        <Text variant="labelStrong">{average}</Text>
        <Text variant="caption" color="textSecondary">
          {countLabel}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.histogram}>
      <View {...summaryProps} style={styles.summary}>
        <Text variant="display">{average}</Text>
        <Text variant="caption" color="textSecondary">
          {countLabel}
        </Text>
      </View>
      <View style={styles.bars}>
        {DESCENDING_STAR_VALUES.map((starValue) => {
          const count = ratings.filter((rating) => rating === starValue).length;
          return (
            <View
              key={starValue}
              accessible
              role="img"
              aria-label={`${t('starCount', { count: starValue })}: ${t('ratingCount', { count })}`}
              style={styles.bar}
            >
              <Text variant="micro" color="textSecondary" style={styles.starValue}>
                {starValue}
              </Text>
              <View style={styles.track}>
                <View style={[styles.fill, { width: `${(count / ratings.length) * 100}%` }]} />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  histogram: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  summary: { alignItems: 'center' },
  bars: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  starValue: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6, backgroundColor: colors.separator, borderRadius: radii.pill },
  fill: { height: '100%', backgroundColor: colors.rating, borderRadius: radii.pill },
}));
