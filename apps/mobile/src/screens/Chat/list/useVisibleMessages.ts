import { useMemo, useState } from 'react';

import { useErrorToast } from '../../../hooks/request/useErrorToast';
import type { MessageResponse } from '../../../services/api/generatedApi';
import { findMessage, type ChatHistory } from '../../../services/chat/chatHistory';
import { useLoadOlderMessages } from '../../../services/chat/useLoadOlderMessages';
import { findWindowCutoff } from './visibleWindow';

export interface VisibleMessages {
  messages: MessageResponse[];
  pageStartIds: readonly string[];
  hasEarlier: boolean;
  isLoadingEarlier: boolean;
  hasEarlierFailed: boolean;
  showEarlier(): void;
}

/**
 * Opens on the last 3 days. Older cached messages are hidden rather than dropped, so `showEarlier`
 * can reveal them offline before it asks the server.
 */
export function useVisibleMessages(groupId: string, history: ChatHistory): VisibleMessages {
  const showErrorToast = useErrorToast();
  const { loadOlder, isLoading, isError } = useLoadOlderMessages(groupId);
  const [cutoff, setCutoff] = useState(() => findWindowCutoff(history.messages, Date.now()));
  const [pageStartIds, setPageStartIds] = useState<readonly string[]>([]);

  const messages = useMemo(
    () => history.messages.filter(({ sequenceNumber }) => sequenceNumber > cutoff),
    [cutoff, history.messages],
  );
  const newestHiddenMessage = findMessage(history, cutoff);
  const hasEarlier = newestHiddenMessage !== undefined || history.previousSequenceNumber > 0;

  function showEarlier(): void {
    if (!hasEarlier || isLoading) return;
    const [first] = messages;
    if (first) setPageStartIds([...pageStartIds, first.id]);

    if (newestHiddenMessage) {
      setCutoff(findWindowCutoff(history.messages, Date.parse(newestHiddenMessage.createdAt)));
    } else {
      setCutoff(0);
      loadOlder().catch(showErrorToast);
    }
  }

  return {
    messages,
    pageStartIds,
    hasEarlier,
    isLoadingEarlier: isLoading,
    hasEarlierFailed: isError,
    showEarlier,
  };
}
