import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Text } from '../Text';

export function FormHeading({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.xs, marginVertical: spacing.sm },
}));
