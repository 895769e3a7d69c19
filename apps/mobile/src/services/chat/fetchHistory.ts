import type {
  MessageResponse,
  MessageWindowResponse,
  NewerMessagesResponse,
} from '../api/generatedApi';
import {
  createHistory,
  getNewestSequenceNumber,
  insertMessages,
  mergeHistories,
  trimHistory,
  type ChatHistory,
} from './chatHistory';

/** One group's two history routes, and its entry in the cache. A failed request rejects. */
export interface HistoryContext {
  fetchWindow(before?: string): Promise<MessageWindowResponse>;
  fetchNewer(after: number): Promise<NewerMessagesResponse>;
  getHistory(): ChatHistory | undefined;
  /** Does nothing if the chat is not cached. */
  updateHistory(update: (history: ChatHistory) => ChatHistory): void;
}

/** Passes each page that follows `after` to `onPage`, until one reaches `until` or is the last. */
async function fetchRange(
  context: HistoryContext,
  { after, until = Infinity }: { after: number; until?: number },
  onPage: (messages: MessageResponse[]) => void,
): Promise<void> {
  for (let cursor = after, hasMore = true; hasMore && cursor < until;) {
    const page = await context.fetchNewer(cursor);
    onPage(page.messages);
    cursor += page.messages.length;
    hasMore = page.hasMore;
  }
}

/**
 * Fetches the newest window, then reads the cached messages before it again, because a deletion or
 * a rename may have been missed. If a gap separates the cache from the window, `keepsHistory`
 * decides between fetching the gap and starting again from the window.
 */
export async function refreshHistory(
  context: HistoryContext,
  { keepsHistory }: { keepsHistory: boolean },
): Promise<ChatHistory> {
  if (!keepsHistory) context.updateHistory(trimHistory);
  const latest = createHistory(await context.fetchWindow());
  context.updateHistory((history) =>
    keepsHistory && latest.previousSequenceNumber > getNewestSequenceNumber(history)
      ? history
      : mergeHistories(history, latest),
  );

  const after = (context.getHistory() ?? latest).previousSequenceNumber;
  await fetchRange(context, { after, until: latest.previousSequenceNumber }, (messages) =>
    context.updateHistory((history) => insertMessages(history, messages)),
  );
  return mergeHistories(context.getHistory() ?? latest, latest);
}

export async function appendNewerMessages(context: HistoryContext): Promise<void> {
  const cached = context.getHistory();
  if (!cached) return;
  await fetchRange(context, { after: getNewestSequenceNumber(cached) }, (messages) =>
    context.updateHistory((history) => insertMessages(history, messages)),
  );
}

/** Prepends one window, or one page of a capped window. */
export async function prependOlderMessages(context: HistoryContext): Promise<void> {
  let before = context.getHistory()?.nextBefore;
  while (before) {
    const older = createHistory(await context.fetchWindow(before));
    context.updateHistory((history) => mergeHistories(history, older));
    // The cursor of a trimmed history can precede an empty window.
    before = older.messages.length === 0 ? older.nextBefore : null;
  }
}
