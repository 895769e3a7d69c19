import type { MessageResponse } from '../services/api/generatedApi';

/** Returns the name of the member or routine that posted `message`, or null for a deleted user. */
export function getSenderName(message: MessageResponse): string | null {
  return ('routineName' in message ? message.routineName : null) ?? message.senderName;
}
