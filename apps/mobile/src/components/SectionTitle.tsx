import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  right?: ReactNode;
}

export function SectionTitle({ title, right }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
