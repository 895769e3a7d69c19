import type { MessageResponse } from '../../../services/api/generatedApi';
import type { OutgoingMessage } from '../../../store/outboxSlice';
import { type Fold, foldMessages } from './folding';

export type ChatRow = { key: string } & (
  | { type: 'day'; timestamp: string }
  | ({ type: 'message'; startsCluster: boolean; endsCluster: boolean } & Fold)
  | { type: 'outgoing'; outgoing: OutgoingMessage }
);

export interface ChatRowSource {
  messages: MessageResponse[];
  outgoingMessages: OutgoingMessage[];
  /** The messages that were first before a prepend. They keep their sender line and height. */
  pageStartIds: readonly string[];
}

/** The length of `2027-01-10T19:03`. */
const MINUTE_PREFIX_LENGTH = 16;

function isBubble({ kind }: MessageResponse): boolean {
  return kind === 'text' || kind === 'photo';
}

/** A cluster shares one sender line and one time, so it never spans two minutes. */
function isSameCluster(earlier?: MessageResponse, later?: MessageResponse): boolean {
  return (
    earlier !== undefined &&
    later !== undefined &&
    isBubble(earlier) &&
    isBubble(later) &&
    earlier.senderId === later.senderId &&
    later.createdAt.startsWith(earlier.createdAt.slice(0, MINUTE_PREFIX_LENGTH))
  );
}

/**
 * Returns the messages, then the outgoing ones, with a separator between days. No separator
 * precedes the first row: the list anchors to that row, so a prepend must not move or remove it.
 */
export function buildChatRows({
  messages,
  outgoingMessages,
  pageStartIds,
}: ChatRowSource): ChatRow[] {
  const folds = foldMessages(messages, pageStartIds);
  const rows: ChatRow[] = [];
  let previousDay: string | undefined;

  function addRow(row: ChatRow, timestamp: string): void {
    const day = new Date(timestamp).toDateString();
    if (previousDay !== undefined && day !== previousDay) {
      rows.push({ type: 'day', key: `day:${row.key}`, timestamp });
    }
    previousDay = day;
    rows.push(row);
  }

  function startsCluster(index: number): boolean {
    const message = folds[index]?.message;
    return (
      !isSameCluster(folds[index - 1]?.message, message) || pageStartIds.includes(message?.id ?? '')
    );
  }

  folds.forEach((fold, index) => {
    const cluster = { startsCluster: startsCluster(index), endsCluster: startsCluster(index + 1) };
    addRow({ type: 'message', ...fold, ...cluster }, fold.message.createdAt);
  });

  for (const outgoing of outgoingMessages) {
    const { clientMessageId: key, createdAt } = outgoing;
    if (messages.some((message) => message.clientMessageId === key)) continue;
    // A message that failed on an earlier day stays at the end, under the latest separator.
    const latest = messages.at(-1)?.createdAt ?? createdAt;
    const timestamp = Date.parse(latest) > Date.parse(createdAt) ? latest : createdAt;
    addRow({ type: 'outgoing', key, outgoing }, timestamp);
  }
  return rows;
}

/** A folded message has the row of the message that stands for it. */
export function findRowIndex(rows: readonly ChatRow[], sequenceNumber: number): number | undefined {
  const index = rows.findIndex(
    (row) =>
      row.type === 'message' &&
      [row.message, ...(row.foldedMessages ?? [])].some(
        (message) => message.sequenceNumber === sequenceNumber,
      ),
  );
  return index < 0 ? undefined : index;
}
