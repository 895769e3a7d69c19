import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

const TONES = {
  default: {
    selected: { fill: 'primaryFill', content: 'onFill' },
    unselected: { fill: 'surface', content: 'text' },
  },
  onGradient: {
    selected: { fill: 'onFill', content: 'onGradientAccent' },
    unselected: { fill: 'onGradientFill', content: 'onFill' },
  },
} as const;

interface ChipProps {
  label: string;
  /** Without it, the chip is a static tag. */
  onPress?(): void;
  isSelected?: boolean;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  count?: number;
  tone?: keyof typeof TONES;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  count,
  tone = 'default',
  isDisabled,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, content } = TONES[tone][isSelected ? 'selected' : 'unselected'];
  const text = count === undefined ? label : `${label} ${count}`;

  const body = (
    <View
      style={[
        styles.body,
        { backgroundColor: colors[fill] },
        fill === 'surface' && styles.outlined,
      ]}
    >
      {icon && <Icon icon={icon} size={13} color={content} />}
      <Text variant="captionStrong" color={content} numberOfLines={1} style={styles.label}>
        {text}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={12} color={content} />}
    </View>
  );

  if (onPress === undefined) {
    return body;
  }
  return (
    <PressableArea
      label={accessibilityLabel ?? text}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      {body}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderColor: 'transparent',
    borderWidth: 1,
  },
  outlined: { borderColor: colors.border },
  label: { flexShrink: 1 },
}));
