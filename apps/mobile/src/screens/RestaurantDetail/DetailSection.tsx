import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface DetailSectionProps {
  title: string;
  children: ReactNode;
}

/** A heading under a hairline. It has no box, so an empty section is only a line of text. */
export function DetailSection({ title, children }: DetailSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  section: {
    gap: spacing.xs,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
