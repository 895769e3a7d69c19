import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { useIsBlocked } from '../../../hooks/safety/useIsBlocked';
import type { MessageResponse } from '../../../services/api/generatedApi';
import { joinDetails } from '../../../utils/text';
import { BubblePressable } from './BubblePressable';
import { useBubbleStyles } from './bubbleStyles';

interface BlockedBubbleProps {
  message: MessageResponse;
  onLongPress(): void;
  children: ReactElement;
}

/** Replaces `children` while their sender is blocked, until a press reveals them. */
export function BlockedBubble({ message, onLongPress, children }: BlockedBubbleProps): ReactNode {
  const { t } = useTranslation('safety');
  const styles = useBubbleStyles();
  const isBlocked = useIsBlocked();
  // An id instead of a flag, because the list recycles this row for other messages.
  const [revealedId, setRevealedId] = useState<string | null>(null);
  if (!isBlocked(message.senderId) || message.isDeleted || revealedId === message.id) {
    return children;
  }

  return (
    <BubblePressable
      label={joinDetails([t('blocked.message'), t('blocked.show')])}
      onPress={() => setRevealedId(message.id)}
      onLongPress={onLongPress}
      style={[styles.received, styles.padded, styles.outlined, styles.touchTarget]}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('blocked.message')}
        {'  '}
        <Text variant="bodySmall" color="primary">
          {t('blocked.show')}
        </Text>
      </Text>
    </BubblePressable>
  );
}
