import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { STAR_VALUES } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

export function RatingDistribution({ ratings }: { ratings: readonly number[] }): ReactElement {
  const { t } = useTranslation(['common', 'restaurantDetail']);
  const styles = useStyles();

  if (ratings.length === 0) {
    return (
      <Card variant="outlined" style={styles.empty}>
        <Text variant="rowTitle">{t('noRatings')}</Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('restaurantDetail:reviews.beFirst')}
        </Text>
      </Card>
    );
  }

  const average = (ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length).toFixed(1);
  const countLabel = t('ratingCount', { count: ratings.length });
  return (
    <Card variant="outlined" style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`${t('ratingLabel', { rating: average })}, ${countLabel}`}
        style={styles.summary}
      >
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
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  empty: { alignItems: 'center', gap: spacing.xxs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
  summary: { alignItems: 'center' },
  bars: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  starValue: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6, backgroundColor: colors.separator, borderRadius: radii.pill },
  fill: { height: '100%', backgroundColor: colors.rating, borderRadius: radii.pill },
}));
