import * as fc from 'fast-check';

import { createTestStore } from '../../../dev/testing/createTestStore';
import { MESSAGES_PATH, mockChatApi } from '../../../dev/testing/mockChatApi';
import { messagesApi, selectChatHistory } from '../api/messagesApi';
import { eraseMessageContent } from './chatHistory';
import {
  eraseMessage,
  receiveMessage,
  renameSender,
  retainChatHistory,
  syncMessages,
} from './chatSync';

jest.useFakeTimers();

const groupId = 'group-1';
const { getChat, loadOlderMessages } = messagesApi.endpoints;
const getDaysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

function setUpChat() {
  const server = mockChatApi();
  const { store } = createTestStore();
  const { dispatch } = store;

  async function openChat() {
    const request = dispatch(getChat.initiate({ groupId }, { forceRefetch: true }));
    const closeChat = dispatch(retainChatHistory(groupId));
    await request;
    await jest.advanceTimersByTimeAsync(0);
    return closeChat;
  }

  /** The server answers at once, and the response arrives when the result is called. */
  function delayWindowResponse() {
    const route = `GET ${MESSAGES_PATH}`;
    const listWindow = server.routes[route];
    let release;
    const released = new Promise((resolve) => (release = resolve));
    server.routes[route] = (request) => {
      const response = listWindow(request);
      return released.then(() => response);
    };
    return release;
  }

  const getMessages = () => selectChatHistory(store.getState(), groupId)?.messages;
  const loadOlder = () => dispatch(loadOlderMessages.initiate({ groupId }));
  return { server, dispatch, openChat, getMessages, loadOlder, delayWindowResponse };
}

describe('receiveMessage', () => {
  test('events in any order, with repeats and gaps, give each message once, in order', async () => {
    const arbitraryEvent = fc.record({ index: fc.nat(249), isAwaited: fc.boolean() });
    await fc.assert(
      fc.asyncProperty(fc.array(arbitraryEvent, { minLength: 1 }), async (events) => {
        const { server, dispatch, openChat, getMessages } = setUpChat();
        await openChat();
        server.addMessages(Math.max(...events.map(({ index }) => index)) + 1);

        const deliveries = [];
        for (const { index, isAwaited } of events) {
          deliveries.push(dispatch(receiveMessage(server.messages[index])));
          if (isAwaited) await deliveries.at(-1);
        }
        await Promise.all(deliveries);

        expect(getMessages()).toEqual(server.messages);
      }),
      { seed: 5, numRuns: 60 },
    );
  });

  test('the next message is added without a request', async () => {
    const { server, dispatch, openChat, getMessages } = setUpChat();
    await openChat();
    await dispatch(receiveMessage(server.addMessages(1)));

    expect(getMessages()).toHaveLength(1);
    expect(server.requests).toHaveLength(1);
  });

  test('a message for a chat that was never opened causes no request', async () => {
    const { server, dispatch } = setUpChat();
    await dispatch(receiveMessage(server.addMessages(5)));

    expect(server.requests).toEqual([]);
  });

  test('a message that arrives during the first request is kept', async () => {
    const { server, dispatch, openChat, getMessages, delayWindowResponse } = setUpChat();
    const release = delayWindowResponse();
    const opening = openChat();
    await jest.advanceTimersByTimeAsync(0);
    const delivery = dispatch(receiveMessage(server.addMessages(1)));
    release();
    await Promise.all([opening, delivery]);

    expect(getMessages()).toEqual(server.messages);
  });

  test('a very long gap also picks up a missed deletion', async () => {
    const { server, dispatch, openChat, getMessages } = setUpChat();
    server.addMessages(3);
    await openChat();
    server.messages[0] = eraseMessageContent(server.messages[0]);
    await dispatch(receiveMessage(server.addMessages(350)));

    expect(getMessages()).toEqual(server.messages);
  });
});

test('a deletion applies to a page that is still in flight', async () => {
  const { server, dispatch, openChat, getMessages, loadOlder, delayWindowResponse } = setUpChat();
  server.addMessages(150);
  await openChat();
  const release = delayWindowResponse();
  void loadOlder();
  await jest.advanceTimersByTimeAsync(0);
  const deletion = dispatch(eraseMessage({ groupId, messageId: 'message-1' }));
  release();
  await deletion;

  expect(getMessages()[0]).toMatchObject({ id: 'message-1', isDeleted: true, text: null });
});

test('renameSender changes the name in a cached chat', async () => {
  const { server, dispatch, openChat, getMessages } = setUpChat();
  server.addMessages(1);
  await openChat();
  await dispatch(renameSender({ userId: 'user-2', displayName: 'Ken' }));

  expect(getMessages()[0].senderName).toBe('Ken');
});

describe('syncMessages', () => {
  test('keeps the older windows that the reader has loaded', async () => {
    const { server, dispatch, openChat, getMessages, loadOlder } = setUpChat();
    server.addMessages(300);
    await openChat();
    await loadOlder();
    await loadOlder();
    const loadedMessages = getMessages();
    await dispatch(syncMessages(groupId));

    expect(loadedMessages).toHaveLength(300);
    expect(getMessages()).toBe(loadedMessages);
  });

  test('picks up a deletion in an older window', async () => {
    const { server, dispatch, openChat, getMessages, loadOlder } = setUpChat();
    server.addMessages(2, { createdAt: getDaysAgo(10) });
    await openChat();
    await loadOlder();
    server.messages[0] = eraseMessageContent(server.messages[0]);
    await dispatch(syncMessages(groupId));

    expect(getMessages()).toEqual(server.messages);
  });

  test('fetches every message of an outage longer than 3 days while the chat is open', async () => {
    const { server, dispatch, openChat, getMessages } = setUpChat();
    server.addMessages(1, { createdAt: getDaysAgo(10) });
    await openChat();
    server.addMessages(2, { createdAt: getDaysAgo(5) });
    server.addMessages(2);
    await dispatch(syncMessages(groupId));

    expect(getMessages()).toEqual(server.messages.slice(1));
  });

  test('keeps the cached messages when the request fails', async () => {
    const { server, dispatch, openChat, getMessages } = setUpChat();
    server.addMessages(2);
    await openChat();
    delete server.routes[`GET ${MESSAGES_PATH}`];
    await dispatch(syncMessages(groupId));

    expect(getMessages()).toHaveLength(2);
  });
});

test('a chat reopened after a long absence starts from the last 3 days', async () => {
  const { server, openChat, getMessages } = setUpChat();
  server.addMessages(1, { createdAt: getDaysAgo(10) });
  (await openChat())();
  server.addMessages(2, { createdAt: getDaysAgo(5) });
  const recentMessage = server.addMessages(1);
  await openChat();

  expect(getMessages()).toEqual([recentMessage]);
});

test('a closed chat keeps 200 messages and reaches the older ones in one step', async () => {
  const { server, openChat, getMessages, loadOlder } = setUpChat();
  server.addMessages(1, { createdAt: getDaysAgo(90) });
  server.addMessages(200);
  const closeChat = await openChat();
  await loadOlder();
  await loadOlder();
  closeChat();
  expect(getMessages()).toHaveLength(200);

  await loadOlder();
  expect(getMessages()).toEqual(server.messages);
});
