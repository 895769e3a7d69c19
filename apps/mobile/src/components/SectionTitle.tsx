import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, right, style }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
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
