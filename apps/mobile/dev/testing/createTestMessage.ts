import type { MessageResponse } from '../../src/services/api/generatedApi';

/** Returns a text message, unless `overrides` holds another kind and its fields. */
export function createTestMessage(
  sequenceNumber: number,
  overrides: Partial<MessageResponse> = {},
): MessageResponse {
  return {
    id: `message-${sequenceNumber}`,
    groupId: 'group-1',
    sequenceNumber,
    createdAt: '2026-01-01T12:00:00Z',
    senderId: 'user-2',
    senderName: 'Kenji',
    clientMessageId: null,
    kind: 'text',
    text: `Text ${sequenceNumber}`,
    hasMapLink: false,
    isDeleted: false,
    ...overrides,
  } as MessageResponse;
}
