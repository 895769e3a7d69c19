import { selectMessage } from '../../services/chat/chatExcerpts';
import { useAppSelector } from '../../store/hooks';
import type { BubbleMessage } from './rows/MessageBubble';

/** Returns the current state of a cached text or photo message. */
export function useBubbleMessage(
  groupId: string,
  sequenceNumber: number | null | undefined,
): BubbleMessage | undefined {
  return useAppSelector((state) => {
    const message = sequenceNumber ? selectMessage(state, groupId, sequenceNumber) : undefined;
    return message?.kind === 'text' || message?.kind === 'photo' ? message : undefined;
  });
}
