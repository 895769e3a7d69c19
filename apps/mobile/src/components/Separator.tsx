import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

interface SeparatorProps {
  /** Leaves the screen margin free on both sides. */
  isInset?: boolean;
}

export function Separator({ isInset = false }: SeparatorProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  line: { height: 1, backgroundColor: colors.separator },
  inset: { marginHorizontal: spacing.screen },
}));
