import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { GroupResponse } from '../../../services/api/generatedApi';
import { getNewestSequenceNumber, type ChatHistory } from '../../../services/chat/chatHistory';
import { useAppSelector } from '../../../store/hooks';
import { selectOutgoingMessages } from '../../../store/outboxSlice';
import { ChatRowView } from '../rows/ChatRowView';
import type { RowHandlers } from '../rows/MessageRow';
import { buildChatRows, type ChatRow } from './chatRows';
import { EmptyChat } from './EmptyChat';
import { HistoryHeader } from './HistoryHeader';
import { LatestMessageButton } from './LatestMessageButton';
import { useChatScroll } from './useChatScroll';
import { useVisibleMessages } from './useVisibleMessages';

const CONTENT_POSITION = { startRenderingFromBottom: true };

interface MessageListProps {
  group: GroupResponse;
  history: ChatHistory;
  isVisible: boolean;
  /** A new object re-renders every row. */
  handlers: RowHandlers;
  listRef: RefObject<FlashListRef<ChatRow> | null>;
}

function getRowKey({ key }: ChatRow): string {
  return key;
}

function getRowType(row: ChatRow): string {
  return row.type === 'message' ? row.message.kind : row.type;
}

export function MessageList({
  group,
  history,
  isVisible,
  handlers,
  listRef,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const visibleMessages = useVisibleMessages(group.id, history);
  const { messages, pageStartIds } = visibleMessages;
  const outgoingMessages = useAppSelector((state) => selectOutgoingMessages(state, group.id));
  const rows = useMemo(
    () => buildChatRows({ messages, outgoingMessages, pageStartIds }),
    [messages, outgoingMessages, pageStartIds],
  );

  const newestSequenceNumber = getNewestSequenceNumber(history);
  const { seenSequenceNumber, onScroll, onScrollEndDrag } = useChatScroll({
    newestSequenceNumber,
    visibleMessages,
  });

  const renderRow = useCallback<ListRenderItem<ChatRow>>(
    ({ item, index }) => <ChatRowView row={item} isFirst={index === 0} handlers={handlers} />,
    [handlers],
  );

  function followEnd(animated: boolean): void {
    if (seenSequenceNumber !== null) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated });
  }

  if (rows.length === 0) return <EmptyChat group={group} visibleMessages={visibleMessages} />;

  return (
    <View
      role="region"
      aria-label={t('history.label')}
      onLayout={() => followEnd(false)}
      style={styles.container}
    >
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={<HistoryHeader visibleMessages={visibleMessages} />}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        onScrollEndDrag={onScrollEndDrag}
        onLoad={() => followEnd(false)}
        // A detached list runs no animation.
        onContentSizeChange={() => followEnd(isVisible)}
      />
      {seenSequenceNumber !== null && (
        <LatestMessageButton
          newMessageCount={newestSequenceNumber - seenSequenceNumber}
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // FlashList fills the screen without this padding, so even a short chat can be scrolled up.
  content: { paddingBottom: 12 },
});
