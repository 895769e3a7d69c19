import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

const VARIANTS = {
  neutral: { fill: 'surface', content: 'text' },
  accent: { fill: 'surface', content: 'primary' },
  primary: { fill: 'primaryFill', content: 'onFill' },
  plain: { fill: null, content: 'textSecondary' },
  floating: { fill: 'card', content: 'text' },
  onGradient: { fill: 'onGradientFill', content: 'onFill' },
  onMedia: { fill: 'mediaOverlay', content: 'onFill' },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export type IconButtonVariant = keyof typeof VARIANTS;

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
  shape?: 'circle' | 'square';
  isLoading?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  shape = 'circle',
  isLoading = false,
  isDisabled = false,
  isRepeatable,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, content } = VARIANTS[variant];

  return (
    <PressableArea
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled || isLoading}
      isRepeatable={isRepeatable}
      aria-busy={isLoading}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.body,
          styles[shape],
          fill && { backgroundColor: colors[fill] },
          variant === 'floating' && styles.floating,
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[content]} />
        ) : (
          <Icon icon={icon} size={18} color={content} />
        )}
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ radii, shadows }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  body: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: 40, height: 40, borderRadius: radii.pill },
  square: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radii.control },
  floating: { boxShadow: shadows.raised },
}));
