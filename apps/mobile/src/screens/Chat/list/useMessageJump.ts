import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type RefObject } from 'react';

import { useOnlineGuard } from '../../../hooks/request/useOnlineGuard';
import { selectMessage } from '../../../services/chat/chatExcerpts';
import { useAppStore } from '../../../store/hooks';
import { findRowIndex, type ChatRow } from './chatRows';

export interface MessageJump {
  /** The message at which the list opens, or null for the end of the chat. */
  anchor: number | null;
  highlightedNumber: number | null;
  clearHighlight(): void;
  showMessage(sequenceNumber: number): void;
  showLatest(): void;
}

/** Scrolls to a message that the list has. For any other, a new `anchor` remounts the list. */
export function useMessageJump(
  groupId: string,
  listRef: RefObject<FlashListRef<ChatRow> | null>,
): MessageJump {
  const store = useAppStore();
  const checkOnline = useOnlineGuard();
  const [anchor, setAnchor] = useState<number | null>(null);
  const [highlightedNumber, setHighlightedNumber] = useState<number | null>(null);

  const showMessage = useCallback(
    (sequenceNumber: number) => {
      const index = findRowIndex(listRef.current?.props.data ?? [], sequenceNumber);
      if (index !== undefined) {
        void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
      } else if (selectMessage(store.getState(), groupId, sequenceNumber) ?? checkOnline()) {
        setAnchor(sequenceNumber);
      } else {
        return;
      }
      setHighlightedNumber(sequenceNumber);
    },
    [checkOnline, groupId, listRef, store],
  );
  const clearHighlight = useCallback(() => setHighlightedNumber(null), []);

  function showLatest(): void {
    if (anchor === null) listRef.current?.scrollToEnd({ animated: true });
    setAnchor(null);
  }

  return { anchor, highlightedNumber, clearHighlight, showMessage, showLatest };
}
