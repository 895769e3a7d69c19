import type { MessageResponse } from '../../../services/api/generatedApi';

const WINDOW_DURATION_MS = 3 * 24 * 60 * 60 * 1000;

/** Returns the sequence number of the newest message before the 3 days that end at `endMs`, or 0. */
export function findWindowCutoff(messages: MessageResponse[], endMs: number): number {
  const olderMessages = messages.filter(
    ({ createdAt }) => Date.parse(createdAt) < endMs - WINDOW_DURATION_MS,
  );
  return olderMessages.at(-1)?.sequenceNumber ?? 0;
}
