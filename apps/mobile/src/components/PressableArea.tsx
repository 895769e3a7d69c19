import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useTapShield } from './overlay/useTapShield';

export interface PressableAreaProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'style'
> {
  label: string;
  isDisabled?: boolean;
  /** Accepts the second tap of a double tap, as a stepper must. A toggle does by default. */
  isRepeatable?: boolean;
  /** `highlight` tints the background, which suits rows. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PressableArea({
  label,
  role = 'button',
  isDisabled = false,
  isRepeatable = role === 'checkbox' || role === 'switch',
  feedback = 'opacity',
  style,
  onPress,
  ...pressableProps
}: PressableAreaProps): ReactElement {
  const styles = useStyles();
  const reportPress = useTapShield(isRepeatable);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      onPress={(event) => {
        reportPress(event);
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  opacity: { opacity: 0.65 },
  highlight: { backgroundColor: colors.pressedOverlay },
}));
