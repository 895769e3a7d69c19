import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';

interface PageTitleProps {
  title: string;
  right?: ReactNode;
}

export function PageTitle({ title, right }: PageTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
}));
