import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../../../components/Text';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';

export const DAY_SEPARATOR_HEIGHT = 38;

interface DaySeparatorProps {
  timestamp: string;
  style?: StyleProp<ViewStyle>;
}

export function DaySeparator({ timestamp, style }: DaySeparatorProps): ReactElement {
  const { formatDayLabel } = useDateFormatter();
  return (
    <View style={[styles.separator, style]}>
      <Text role="heading" variant="captionStrong" color="textSecondary" align="center">
        {formatDayLabel(timestamp)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { height: DAY_SEPARATOR_HEIGHT, justifyContent: 'flex-end' },
});
