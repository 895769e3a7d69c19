import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type {
  MessageResponse,
  MessageWindowResponse,
  Reaction,
  TextMessage,
} from '../api/generatedApi';

/**
 * A contiguous run of a group's messages: `messages[index].sequenceNumber` is always
 * `previousSequenceNumber + index + 1`. Every function here keeps that invariant, keeps the
 * identity of unchanged messages, and can be applied twice with the same result.
 */
export interface ChatHistory {
  messages: MessageResponse[];
  /** The message that precedes the run, or 0 at the beginning of the chat. */
  previousSequenceNumber: number;
  /** The `before` parameter that requests the preceding messages. */
  nextBefore: string | null;
}

/** The messages of a closed chat that stay in memory and on the device. */
const RETAINED_MESSAGE_COUNT = 200;

export function createHistory(page: MessageWindowResponse): ChatHistory {
  const { messages, previousSequenceNumber, nextBefore } = page;
  return { messages, previousSequenceNumber, nextBefore };
}

export function getNewestSequenceNumber(history: ChatHistory): number {
  return history.previousSequenceNumber + history.messages.length;
}

export function findMessage(
  history: ChatHistory,
  sequenceNumber: number,
): MessageResponse | undefined {
  return history.messages[sequenceNumber - history.previousSequenceNumber - 1];
}

/** Returns the union of two runs or, if a gap separates them, the newer run. A cached message wins. */
export function mergeHistories(cached: ChatHistory, fetched: ChatHistory): ChatHistory {
  const cachedEnd = getNewestSequenceNumber(cached);
  const fetchedEnd = getNewestSequenceNumber(fetched);
  if (fetched.previousSequenceNumber > cachedEnd) return fetched;
  if (cached.previousSequenceNumber > fetchedEnd) return cached;

  const older = fetched.previousSequenceNumber < cached.previousSequenceNumber ? fetched : cached;
  const newer = fetchedEnd > cachedEnd ? fetched : cached;
  const messages = [
    ...older.messages,
    ...newer.messages.slice(getNewestSequenceNumber(older) - newer.previousSequenceNumber),
  ].map((message) => findMessage(cached, message.sequenceNumber) ?? message);
  return replaceMessages(older, messages);
}

/** Merges the consecutive `messages`, unless a gap would precede them. */
export function insertMessages(history: ChatHistory, messages: MessageResponse[]): ChatHistory {
  const [first] = messages;
  if (!first || first.sequenceNumber > getNewestSequenceNumber(history) + 1) return history;
  return mergeHistories(history, createRun(first, messages));
}

/** Replaces each of `changed` that is in the run, and appends those that follow it. */
export function applyMessageChanges(history: ChatHistory, changed: MessageResponse[]): ChatHistory {
  const messages = [...history.messages];
  for (const message of [...changed].sort((a, b) => a.sequenceNumber - b.sequenceNumber)) {
    const index = message.sequenceNumber - history.previousSequenceNumber - 1;
    if (index >= 0 && index <= messages.length) {
      messages[index] = copyWithStructuralSharing(messages[index], message);
    }
  }
  return replaceMessages(history, messages);
}

/** A null `displayName` means that the account was deleted. */
export function renameMessageUser(
  message: MessageResponse,
  userId: string,
  displayName: string | null,
): MessageResponse {
  const id = displayName === null ? null : userId;
  const sender = { senderId: id, senderName: displayName };
  const { quote, reactions } = message as Partial<TextMessage>;
  const changes = {
    ...(message.senderId === userId && sender),
    ...('subjectId' in message &&
      message.subjectId === userId && { subjectId: id, subjectName: displayName }),
    ...(quote?.senderId === userId && { quote: { ...quote, ...sender } }),
    ...(reactions?.some((reaction) => reaction.userId === userId) && {
      reactions: renameReactionUser(reactions, userId, displayName),
    }),
  };
  return Object.keys(changes).length === 0 ? message : { ...message, ...changes };
}

/** A deleted account loses its reactions. */
function renameReactionUser(
  reactions: Reaction[],
  userId: string,
  userName: string | null,
): Reaction[] | undefined {
  const renamed = reactions.flatMap((reaction) => {
    if (reaction.userId !== userId) return reaction;
    return userName === null ? [] : { ...reaction, userName };
  });
  return renamed.length > 0 ? renamed : undefined;
}

export function mapMessages(
  history: ChatHistory,
  mapMessage: (message: MessageResponse) => MessageResponse,
): ChatHistory {
  return replaceMessages(history, history.messages.map(mapMessage));
}

export function trimHistory(history: ChatHistory): ChatHistory {
  const messages = history.messages.slice(-RETAINED_MESSAGE_COUNT);
  const [first] = messages;
  return first && first !== history.messages[0] ? createRun(first, messages) : history;
}

function createRun(first: MessageResponse, messages: MessageResponse[]): ChatHistory {
  return {
    messages,
    previousSequenceNumber: first.sequenceNumber - 1,
    nextBefore: first.sequenceNumber > 1 ? first.createdAt : null,
  };
}

function replaceMessages(history: ChatHistory, messages: MessageResponse[]): ChatHistory {
  const isUnchanged =
    messages.length === history.messages.length &&
    messages.every((message, index) => message === history.messages[index]);
  return isUnchanged ? history : { ...history, messages };
}
