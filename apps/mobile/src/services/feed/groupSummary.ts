/** A group's item in the group list. Its counts hold at its `revision` and `readSequenceNumber`. */

import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { GroupResponse, MessageNewEvent } from '../api/generatedApi';

/** The server stops counting here, and the badge shows "99+". */
const MAX_UNREAD_COUNT = 100;

export function getLastSequenceNumber(group: GroupResponse): number {
  return group.latestMessage?.sequenceNumber ?? 0;
}

/** If messages follow `sequenceNumber`, the count is an upper bound until the server confirms it. */
export function markRead(group: GroupResponse, sequenceNumber: number): GroupResponse {
  if (sequenceNumber <= group.readSequenceNumber) return group;
  const followingCount = Math.max(getLastSequenceNumber(group) - sequenceNumber, 0);
  return {
    ...group,
    readSequenceNumber: sequenceNumber,
    unreadCount: Math.min(group.unreadCount, followingCount),
  };
}

/** Keeps the higher revision and the higher read position, whichever response arrived last. */
export function mergeGroups(cached: GroupResponse, fetched: GroupResponse): GroupResponse {
  const newer = fetched.revision >= cached.revision ? fetched : cached;
  const readSequenceNumber = Math.max(cached.readSequenceNumber, fetched.readSequenceNumber);
  return copyWithStructuralSharing(cached, markRead(newer, readSequenceNumber));
}

/** `event` must have the group's next revision. A message of `ignoredSenderIds` is not unread. */
export function addMessage(
  group: GroupResponse,
  { message, revision }: MessageNewEvent,
  ignoredSenderIds: readonly (string | null)[],
): GroupResponse {
  const isUnread =
    !ignoredSenderIds.includes(message.senderId) &&
    message.sequenceNumber > group.readSequenceNumber;
  const unreadCount = Math.min(group.unreadCount + Number(isUnread), MAX_UNREAD_COUNT);
  return { ...group, revision, latestMessage: message, unreadCount };
}
