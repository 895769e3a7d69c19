import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface RatingSummaryProps {
  /** Null without ratings. */
  average: number | null;
  variant?: TextVariant;
}

export function RatingSummary({
  average,
  variant = 'labelStrong',
}: RatingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();

  if (average === null) {
    return (
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {t('noRatings')}
        </Text>
      </View>
    );
  }
  const rating = average.toFixed(1);
  return (
    <View accessible role="img" aria-label={t('ratingLabel', { rating })} style={styles.row}>
      <Icon icon={faStar} size={theme.typography[variant].fontSize + 1} color="rating" />
      <Text variant={variant}>{rating}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
