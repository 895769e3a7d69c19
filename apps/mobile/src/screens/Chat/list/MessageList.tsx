import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { GroupResponse } from '../../../services/api/generatedApi';
import { getNewestSequenceNumber, type ChatHistory } from '../../../services/chat/chatHistory';
import { loadOlderMessages } from '../../../services/chat/chatSync';
import { useAppSelector } from '../../../store/hooks';
import { selectOutgoingMessages, type OutgoingMessage } from '../../../store/outboxSlice';
import type { AppThunk } from '../../../store/types';
import { ChatRowView } from '../rows/ChatRowView';
import type { RowHandlers } from '../rows/MessageRow';
import { buildChatRows, findRowIndex, type ChatRow } from './chatRows';
import { EmptyChat } from './EmptyChat';
import { HistoryHeader } from './HistoryHeader';
import { LatestMessageButton } from './LatestMessageButton';
import { useChatScroll } from './useChatScroll';
import type { MessageJump } from './useMessageJump';
import { useVisibleMessages } from './useVisibleMessages';

const CONTENT_POSITION = { startRenderingFromBottom: true };
/** Leaves room above the anchor for what led up to it. */
const ANCHOR_POSITION = { viewOffset: -120 };

const NO_OUTGOING_MESSAGES: OutgoingMessage[] = [];

interface Excerpt {
  history: ChatHistory;
  loadOlder: AppThunk<Promise<void>>;
  /** Present until the excerpt reaches the newest message. */
  gap?: { footer: ReactElement; showLater(): void };
}

export interface MessageListProps {
  group: GroupResponse;
  history: ChatHistory;
  /** Shown in place of `history`. */
  excerpt?: Excerpt;
  jump: MessageJump;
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
  excerpt,
  jump: { anchor, highlightedNumber, clearHighlight, showLatest },
  isVisible,
  handlers,
  listRef,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const visibleMessages = useVisibleMessages(
    excerpt?.history ?? history,
    anchor,
    excerpt?.loadOlder ?? loadOlderMessages(group.id),
  );
  const { messages, pageStartIds } = visibleMessages;
  const outgoingMessages = useAppSelector((state) =>
    excerpt?.gap ? NO_OUTGOING_MESSAGES : selectOutgoingMessages(state, group.id),
  );
  const rows = useMemo(
    () => buildChatRows({ messages, outgoingMessages, pageStartIds }),
    [messages, outgoingMessages, pageStartIds],
  );

  const [anchorIndex] = useState(() => (anchor === null ? undefined : findRowIndex(rows, anchor)));
  const highlightedIndex = highlightedNumber && findRowIndex(rows, highlightedNumber);

  const newestSequenceNumber = getNewestSequenceNumber(history);
  const { seenSequenceNumber, onScroll, onScrollEndDrag } = useChatScroll({
    newestSequenceNumber,
    visibleMessages,
    startsAtEnd: anchor === null,
    hasGap: Boolean(excerpt?.gap),
  });

  const followedSequenceNumber = seenSequenceNumber ?? newestSequenceNumber;
  const renderRow = useCallback<ListRenderItem<ChatRow>>(
    ({ item, index }) => (
      <ChatRowView
        row={item}
        isFirst={index === 0}
        followedSequenceNumber={followedSequenceNumber}
        handlers={handlers}
        onHighlightEnd={index === highlightedIndex ? clearHighlight : undefined}
      />
    ),
    [clearHighlight, followedSequenceNumber, handlers, highlightedIndex],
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
        ListFooterComponent={excerpt?.gap?.footer}
        initialScrollIndex={anchorIndex}
        initialScrollIndexParams={anchorIndex === undefined ? undefined : ANCHOR_POSITION}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        onScrollEndDrag={onScrollEndDrag}
        onLoad={() => followEnd(false)}
        onEndReached={excerpt?.gap?.showLater}
        // A detached list runs no animation.
        onContentSizeChange={() => followEnd(isVisible)}
      />
      {seenSequenceNumber !== null && (
        <LatestMessageButton
          newMessageCount={newestSequenceNumber - seenSequenceNumber}
          onPress={showLatest}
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
