import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';

import type { GroupResponse } from '../../../../services/api/generatedApi';
import { getNewestSequenceNumber, type ChatHistory } from '../../../../services/chat/chatHistory';
import { useAppSelector } from '../../../../store/hooks';
import { selectOutgoingMessages } from '../../../../store/outboxSlice';
import { ChatRowView } from '../rows/ChatRowView';
import type { RowHandlers } from '../rows/MessageRow';
import { buildChatRows, type ChatRow } from './chatRows';
import { EmptyChat } from './EmptyChat';
import { HistoryHeader } from './HistoryHeader';
import { LatestMessageButton } from './LatestMessageButton';
import { FOLLOW_THRESHOLD, useChatScroll } from './useChatScroll';
import { useVisibleMessages } from './useVisibleMessages';

const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};

interface MessageListProps {
  group: GroupResponse;
  history: ChatHistory;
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

export function MessageList({ group, history, handlers, listRef }: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const visible = useVisibleMessages(group.id, history);
  const { messages, pageStartIds } = visible;
  const outgoingMessages = useAppSelector((state) => selectOutgoingMessages(state, group.id));
  const rows = useMemo(
    () => buildChatRows({ messages, outgoingMessages, pageStartIds }),
    [messages, outgoingMessages, pageStartIds],
  );

  const newestSequenceNumber = getNewestSequenceNumber(history);
  const { seenSequenceNumber, onScroll } = useChatScroll({
    newestSequenceNumber,
    // After a failure only the button retries, or each scroll event would send a request.
    onScrolledToTop: () => {
      if (!visible.hasEarlierFailed) visible.showEarlier();
    },
  });

  const renderRow = useCallback<ListRenderItem<ChatRow>>(
    ({ item, index }) => <ChatRowView row={item} isFirst={index === 0} handlers={handlers} />,
    [handlers],
  );

  if (rows.length === 0) return <EmptyChat group={group} visible={visible} />;

  // Content shorter than the screen bounces on iOS, but does not scroll on Android.
  const refreshControl =
    Platform.OS === 'android' ? (
      <RefreshControl
        enabled={visible.hasEarlier}
        refreshing={visible.isLoadingEarlier}
        onRefresh={visible.showEarlier}
      />
    ) : undefined;

  return (
    <View role="region" aria-label={t('history.label')} style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={<HistoryHeader visible={visible} />}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={CONTENT_POSITION}
        refreshControl={refreshControl}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        // The list opens on the top of the last row, which can be taller than the screen.
        onLoad={() => listRef.current?.scrollToEnd({ animated: false })}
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
  content: { paddingBottom: 12 },
});
