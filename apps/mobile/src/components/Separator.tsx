import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

interface SeparatorProps {
  /** Leaves the screen margin free on both sides. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Separator({ isInset = false, style }: SeparatorProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset, style]} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  line: { height: 1, backgroundColor: colors.separator },
  inset: { marginHorizontal: spacing.screen },
}));
