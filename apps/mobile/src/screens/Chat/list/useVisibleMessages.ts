import { useMemo, useState } from 'react';

import { useErrorToast } from '../../../hooks/request/useErrorToast';
import type { MessageResponse } from '../../../services/api/generatedApi';
import { findMessage, type ChatHistory } from '../../../services/chat/chatHistory';
import { usePageRequest } from '../../../services/chat/usePageRequest';
import type { AppThunk } from '../../../store/types';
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
 * Opens on the last 3 days, or with an `anchor` on all of `history`. Older cached messages are
 * hidden rather than dropped, so `showEarlier` can reveal them offline before it asks the server.
 */
export function useVisibleMessages(
  history: ChatHistory,
  anchor: number | null,
  loadOlder: AppThunk<Promise<void>>,
): VisibleMessages {
  const showErrorToast = useErrorToast();
  const { loadPage, isLoading, isError } = usePageRequest(loadOlder);
  const [cutoff, setCutoff] = useState(() =>
    anchor === null ? findWindowCutoff(history.messages, Date.now()) : 0,
  );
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
      loadPage().catch(showErrorToast);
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
