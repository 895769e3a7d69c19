import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme/tokens';

export interface NoticeProps {
  title: string;
  message: string;
}

/** Says why the die is at rest without a result. */
export function Notice({ title, message }: NoticeProps): ReactElement {
  useAnnouncement(`${title} ${message}`);
  return (
    <View style={styles.notice}>
      <Text role="heading" variant="title" color="onFill" align="center">
        {title}
      </Text>
      <Text variant="bodySmall" color="onFill" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.sm, paddingHorizontal: spacing.sm } });
