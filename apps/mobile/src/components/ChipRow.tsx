import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

interface ChipRowProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipRow({ style, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
