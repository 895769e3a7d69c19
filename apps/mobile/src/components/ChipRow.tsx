import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

interface ChipRowProps {
  ref?: Ref<ScrollView>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipRow({ ref, style, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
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
