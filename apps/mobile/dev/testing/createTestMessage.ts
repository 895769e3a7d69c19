import type { MessageResponse } from '../../src/services/api/generatedApi';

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
    systemType: null,
    subjectId: null,
    subjectName: null,
    text: `Text ${sequenceNumber}`,
    hasMapLink: false,
    photo: null,
    restaurant: null,
    pollId: null,
    pickDecision: null,
    isDeleted: false,
    ...overrides,
  };
}
