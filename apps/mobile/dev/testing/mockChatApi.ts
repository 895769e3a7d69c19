import type { InternalAxiosRequestConfig } from 'axios';

import type { MessageResponse } from '../../src/services/api/generatedApi';
import { createTestMessage } from './createTestMessage';
import { TEST_CREDENTIALS } from './createTestStore';
import { mockApi, type MockHandler, type MockResponse } from './mockApi';

const PAGE_SIZE = 100;
const WINDOW_DURATION_MS = 3 * 24 * 60 * 60 * 1000;

export const MESSAGES_PATH = '/groups/group-1/messages';

export interface MockChatApi {
  messages: MessageResponse[];
  requests: InternalAxiosRequestConfig[];
  /** Replace an entry to delay or fail a route. */
  routes: Record<string, MockResponse | MockHandler>;
  /** Stores `count` messages, one millisecond apart, and returns the last. */
  addMessages(count: number, overrides?: Partial<MessageResponse>): MessageResponse;
}

/** Serves the chat of `group-1` from memory, with the server's windows and page size. */
export function mockChatApi(): MockChatApi {
  const messages: MessageResponse[] = [];

  function addMessages(count: number, overrides: Partial<MessageResponse> = {}): MessageResponse {
    const startMs = overrides.createdAt ? Date.parse(overrides.createdAt) : Date.now() - 60_000;
    for (let index = 0; index < count; index++) {
      const createdAt = new Date(startMs + messages.length).toISOString();
      messages.push(createTestMessage(messages.length + 1, { ...overrides, createdAt }));
    }
    return messages.at(-1) as MessageResponse;
  }

  const listWindow: MockHandler = ({ params }) => {
    const endMs = params.before ? Date.parse(params.before) : Date.now();
    const candidates = messages.filter(({ createdAt }) => Date.parse(createdAt) < endMs);
    const page = candidates
      .slice(-PAGE_SIZE)
      .filter(({ createdAt }) => Date.parse(createdAt) >= endMs - WINDOW_DURATION_MS);
    const older = candidates[candidates.length - page.length - 1];
    return {
      data: {
        messages: page,
        hasMore: older !== undefined,
        nextBefore: older ? new Date(Date.parse(older.createdAt) + 1).toISOString() : null,
        previousSequenceNumber: older?.sequenceNumber ?? 0,
      },
    };
  };

  const listNewer: MockHandler = ({ params: { after } }) => ({
    data: {
      messages: messages.slice(after, after + PAGE_SIZE),
      hasMore: messages.length > after + PAGE_SIZE,
    },
  });

  const postMessage: MockHandler = ({ data }) => {
    const { clientMessageId, text = null } = JSON.parse(data);
    const original = messages.find((message) => message.clientMessageId === clientMessageId);
    const senderId = TEST_CREDENTIALS.userId;
    return { data: original ?? addMessages(1, { clientMessageId, text, senderId }) };
  };

  const routes = {
    [`GET ${MESSAGES_PATH}`]: listWindow,
    [`GET ${MESSAGES_PATH}/newer`]: listNewer,
    [`POST ${MESSAGES_PATH}`]: postMessage,
    [`POST ${MESSAGES_PATH}/photo`]: postMessage,
  };
  return { messages, requests: mockApi(routes), routes, addMessages };
}
