import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import type { ModalProps } from './ModalOverlay';

export function ModalHeading({
  title,
  message,
}: Pick<ModalProps, 'title' | 'message'>): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.xs },
}));
