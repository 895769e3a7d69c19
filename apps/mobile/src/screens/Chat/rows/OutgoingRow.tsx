import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useConfirm } from '../../../components/overlay/DialogProvider';
import { Text } from '../../../components/Text';
import { TextActionButton } from '../../../components/TextActionButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useErrorMessage } from '../../../hooks/request/useErrorMessage';
import { useOnlineGuard } from '../../../hooks/request/useOnlineGuard';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { ApiError } from '../../../services/api/apiError';
import { attemptSend } from '../../../services/chat/sendMessage';
import { selectIsSending, selectSendAttempt } from '../../../store/chatActivitySlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { outgoingMessageRemoved, type OutgoingMessage } from '../../../store/outboxSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { OutgoingAlbum } from '../photos/OutgoingAlbum';
import { QuoteBox, QuoteBubble } from '../replies/QuoteBox';
import { useBubbleMessage } from '../useBubbleMessage';
import { OwnLayout } from './MessageLayouts';
import type { RowHandlers } from './MessageRow';
import { TextBubble } from './TextBubble';

interface OutgoingRowProps {
  outgoing: OutgoingMessage;
  handlers: RowHandlers;
}

export const OutgoingRow = memo(function OutgoingRow({
  outgoing,
  handlers,
}: OutgoingRowProps): ReactElement {
  const { groupId, clientMessageId, content, replyTo, createdAt, sequenceNumber } = outgoing;
  const { t } = useTranslation(['chat', 'common']);
  const { formatTime } = useDateFormatter();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const checkOnline = useOnlineGuard();
  const attempt = useAppSelector((state) => selectSendAttempt(state, clientMessageId));
  const isAccepted = sequenceNumber !== null;
  const isUploading = useAppSelector(
    (state) =>
      content.kind === 'photo' && content.photos.some(({ id }) => selectIsSending(state, id)),
  );
  const isFailed = !isAccepted && !isUploading && attempt?.status !== 'sending';
  const text = content.kind === 'text' ? content.text : content.caption;
  const caption = isAccepted ? formatTime(createdAt) : t('outgoing.sending');
  const original = useBubbleMessage(groupId, replyTo?.sequenceNumber);
  const quoteProps = replyTo && {
    quote: original,
    isOwn: true,
    onPress: () => handlers.showMessage(replyTo.sequenceNumber),
  };

  function retrySend(): void {
    if (checkOnline()) void dispatch(attemptSend(clientMessageId));
  }

  async function discardMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('outgoing.discardTitle'),
      message: t('outgoing.discardMessage'),
      confirmLabel: t('common:discard'),
      icon: faTrash,
      isDestructive: true,
    });
    if (isConfirmed) dispatch(outgoingMessageRemoved(clientMessageId));
  }

  return (
    <OwnLayout caption={isFailed ? undefined : caption}>
      {quoteProps && content.kind === 'photo' && <QuoteBubble {...quoteProps} />}
      {content.kind === 'photo' && <OutgoingAlbum outgoing={outgoing} photos={content.photos} />}
      {text !== '' && (
        <TextBubble
          text={text}
          quote={quoteProps && content.kind === 'text' && <QuoteBox {...quoteProps} />}
          isOwn
          onLinkPress={handlers.openLink}
          onLongPress={() => handlers.showActions({ text })}
        />
      )}
      {isFailed && (
        <SendFailure
          error={attempt?.status === 'failed' ? attempt.error : undefined}
          onRetry={retrySend}
          onDiscard={() => void discardMessage()}
        />
      )}
    </OwnLayout>
  );
});

interface SendFailureProps {
  error?: ApiError;
  onRetry(): void;
  onDiscard(): void;
}

function SendFailure({ error, onRetry, onDiscard }: SendFailureProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  // A connection failure needs no explanation. A refusal by the server does.
  const message = error?.status ? getErrorMessage(error) : t('outgoing.failed');
  useAnnouncement(message);

  return (
    <View style={styles.failure}>
      <Icon icon={faCircleExclamation} size={14} color="error" />
      <Text role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
      <TextActionButton label={t('common:discard')} color="textSecondary" onPress={onDiscard} />
      <TextActionButton label={t('common:retry')} color="primary" onPress={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  failure: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  message: { flexShrink: 1, marginLeft: -6, paddingVertical: spacing.xs },
}));
