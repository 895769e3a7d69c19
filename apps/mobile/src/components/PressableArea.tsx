import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

export interface PressableAreaProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'style'
> {
  label: string;
  isDisabled?: boolean;
  /** `highlight` tints the background, which suits rows. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PressableArea({
  label,
  role = 'button',
  isDisabled = false,
  feedback = 'opacity',
  style,
  ...pressableProps
}: PressableAreaProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  opacity: { opacity: 0.65 },
  highlight: { backgroundColor: colors.pressedOverlay },
}));
