import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Star } from './Star';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function Stars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('ratingLabel', { rating })} style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <Star key={starValue} size={16} isFilled={starValue <= Math.round(rating)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
