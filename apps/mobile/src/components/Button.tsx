import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'primaryFill', content: 'onFill' },
  tinted: { fill: 'primaryTint', content: 'primary' },
  neutral: { fill: 'surface', content: 'text' },
  destructive: { fill: 'badge', content: 'onFill' },
  destructiveText: { fill: null, content: 'error' },
  text: { fill: null, content: 'primary' },
  onGradient: { fill: 'onFill', content: 'onGradientAccent' },
  onGradientSecondary: { fill: 'onGradientFill', content: 'onFill' },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** `medium` and `small` are pills. */
  size?: 'large' | 'medium' | 'small';
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  isFloating?: boolean;
  /** Replaces `label` for screen readers where several buttons share one `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  isFloating = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { fill, content } = VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <PressableArea
      label={accessibilityLabel}
      onPress={() => onPress()}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.body,
          styles[size],
          fill === null ? styles.unfilled : { backgroundColor: theme.colors[fill] },
          isFloating && styles.floating,
        ]}
      >
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && <Icon icon={icon} size={isSmall ? 14 : 18} color={content} />}
          <Text
            variant={isSmall ? 'labelStrong' : 'rowTitle'}
            color={content}
            align="center"
            numberOfLines={size === 'large' ? undefined : 1}
            style={styles.label}
          >
            {label}
          </Text>
          {trailingIcon && <Icon icon={trailingIcon} size={12} color={content} />}
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={theme.colors[content]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  body: { justifyContent: 'center', paddingVertical: spacing.xs },
  large: { minHeight: 48, borderRadius: radii.control, paddingHorizontal: spacing.md },
  medium: { minHeight: 42, borderRadius: radii.pill, paddingHorizontal: spacing.lg },
  small: { minHeight: 34, borderRadius: radii.pill, paddingHorizontal: 14 },
  unfilled: { paddingHorizontal: spacing.xs },
  floating: { boxShadow: shadows.brand },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  // The label keeps its layout, so the button does not resize while loading.
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
