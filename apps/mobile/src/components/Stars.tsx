import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function Stars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('ratingLabel', { rating })} style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <Icon
          key={starValue}
          icon={faStar}
          size={15}
          color={starValue <= Math.round(rating) ? 'rating' : 'border'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
