import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { PhotoMessage, TextMessage } from '../../../services/api/generatedApi';
import { AlbumBubble } from '../photos/AlbumBubble';
import { QuoteBox, QuoteBubble } from '../replies/QuoteBox';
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
  const { text, quote } = message;
  const showActions = (): void => handlers.showActions({ text, message });

  const quoteProps = quote && {
    quote,
    isOwn,
    onPress: () => handlers.showMessage(quote.sequenceNumber),
    onLongPress: showActions,
  };
  const textBubble = text !== null && (
    <TextBubble
      text={text}
      mentions={message.mentions ?? undefined}
      quote={quoteProps && message.kind === 'text' && <QuoteBox {...quoteProps} />}
      isOwn={isOwn}
      onLinkPress={handlers.openLink}
      onLongPress={showActions}
    />
  );

  if (message.kind === 'photo' && message.photos) {
    const { sequenceNumber } = message;
    return (
      <>
        {quoteProps && <QuoteBubble {...quoteProps} />}
        <AlbumBubble
          photos={message.photos}
          onPhotoPress={(photoKey) => handlers.viewPhoto({ sequenceNumber, photoKey })}
          onLongPress={showActions}
        />
        {textBubble}
      </>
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
      {textBubble}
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
