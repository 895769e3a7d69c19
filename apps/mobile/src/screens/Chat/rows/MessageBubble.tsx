import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { PhotoMessage, TextMessage } from '../../../services/api/generatedApi';
import { PhotoBubble } from '../photos/PhotoBubble';
import { useBubbleStyles } from './bubbleStyles';
import type { RowHandlers } from './MessageRow';
import { TextBubble } from './TextBubble';

export type BubbleMessage = TextMessage | PhotoMessage;

interface MessageBubbleProps {
  message: BubbleMessage;
  isOwn: boolean;
  handlers: RowHandlers;
}

/** The content of a text or photo message. */
export function MessageBubble({ message, isOwn, handlers }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useBubbleStyles();
  const text = message.kind === 'text' ? message.text : null;
  const showActions = (): void => handlers.showActions({ text, message });

  if (message.kind === 'photo' && message.photo) {
    return (
      <PhotoBubble
        groupId={message.groupId}
        photo={message.photo}
        onPress={() => handlers.viewPhoto(message.sequenceNumber)}
        onLongPress={isOwn ? showActions : undefined}
      />
    );
  }
  if (text === null) {
    return (
      <View style={[isOwn ? styles.own : styles.received, styles.padded, styles.outlined]}>
        <Text variant="bodySmall" color="textSecondary">
          {t('message.deleted')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <TextBubble
        text={text}
        isOwn={isOwn}
        onLinkPress={handlers.openLink}
        onLongPress={showActions}
      />
      {message.kind === 'text' && message.hasMapLink && (
        <Button
          label={t('message.saveToGroup')}
          icon={faBookmark}
          variant="tinted"
          size="small"
          onPress={() => handlers.saveLink(text)}
        />
      )}
    </>
  );
}
