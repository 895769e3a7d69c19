import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { PressableArea } from '../PressableArea';
import { Star } from '../Star';
import { STAR_VALUES } from '../Stars';

interface StarInputProps {
  label: string;
  value: number | null;
  onChange(value: number): void;
  starSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function StarInput({
  label,
  value,
  onChange,
  starSize = 38,
  style,
}: StarInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {STAR_VALUES.map((starValue) => (
        <PressableArea
          key={starValue}
          role="radio"
          label={t('starCount', { count: starValue })}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          style={styles.star}
        >
          <Star size={starSize} isFilled={starValue <= (value ?? 0)} />
        </PressableArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
