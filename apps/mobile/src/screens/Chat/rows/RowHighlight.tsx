import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';

const DURATION_MS = 2500;

/** Marks the row that a jump led to. The time counts from when the row is rendered. */
export function RowHighlight({ onEnd }: { onEnd(): void }): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    const timer = setTimeout(onEnd, DURATION_MS);
    return () => clearTimeout(timer);
  }, [onEnd]);
  return <View testID="row-highlight" style={[StyleSheet.absoluteFill, styles.highlight]} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  highlight: { top: spacing.xxs, bottom: -spacing.xs, backgroundColor: colors.primaryTint },
}));
