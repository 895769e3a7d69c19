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
const getPastTimestamp = (daysAgo) => new Date(Date.now() - daysAgo * 86_400_000).toISOString();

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
    let releaseResponse;
    const released = new Promise((resolve) => (releaseResponse = resolve));
    server.routes[route] = (request) => {
      const response = listWindow(request);
      return released.then(() => response);
    };
    return releaseResponse;
  }

  const getMessages = () => selectChatHistory(store.getState(), groupId)?.messages;
  const loadOlderPage = () => dispatch(loadOlderMessages.initiate({ groupId }));
  return { server, dispatch, openChat, getMessages, loadOlderPage, delayWindowResponse };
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
    const releaseResponse = delayWindowResponse();
    const opening = openChat();
    await jest.advanceTimersByTimeAsync(0);
    const delivery = dispatch(receiveMessage(server.addMessages(1)));
    releaseResponse();
    await Promise.all([opening, delivery]);

    expect(getMessages()).toEqual(server.messages);
  });

  test('a gap longer than one page also fetches a missed deletion', async () => {
    const { server, dispatch, openChat, getMessages } = setUpChat();
    server.addMessages(3);
    await openChat();
    server.messages[0] = eraseMessageContent(server.messages[0]);
    await dispatch(receiveMessage(server.addMessages(350)));

    expect(getMessages()).toEqual(server.messages);
  });
});

test('a deletion applies to a page that is still in flight', async () => {
  const { server, dispatch, openChat, getMessages, loadOlderPage, delayWindowResponse } =
    setUpChat();
  server.addMessages(150);
  await openChat();
  const releaseResponse = delayWindowResponse();
  void loadOlderPage();
  await jest.advanceTimersByTimeAsync(0);
  const deletion = dispatch(eraseMessage({ groupId, messageId: 'message-1' }));
  releaseResponse();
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
  test('keeps the older windows that were loaded', async () => {
    const { server, dispatch, openChat, getMessages, loadOlderPage } = setUpChat();
    server.addMessages(300);
    await openChat();
    await loadOlderPage();
    await loadOlderPage();
    const loadedMessages = getMessages();
    await dispatch(syncMessages(groupId));

    expect(loadedMessages).toHaveLength(300);
    expect(getMessages()).toBe(loadedMessages);
  });

  test('fetches a deletion in an older window', async () => {
    const { server, dispatch, openChat, getMessages, loadOlderPage } = setUpChat();
    server.addMessages(2, { createdAt: getPastTimestamp(10) });
    await openChat();
    await loadOlderPage();
    server.messages[0] = eraseMessageContent(server.messages[0]);
    await dispatch(syncMessages(groupId));

    expect(getMessages()).toEqual(server.messages);
  });

  test('fetches every message of an outage longer than 3 days while the chat is open', async () => {
    const { server, dispatch, openChat, getMessages } = setUpChat();
    server.addMessages(1, { createdAt: getPastTimestamp(10) });
    await openChat();
    server.addMessages(2, { createdAt: getPastTimestamp(5) });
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
  server.addMessages(1, { createdAt: getPastTimestamp(10) });
  (await openChat())();
  server.addMessages(2, { createdAt: getPastTimestamp(5) });
  const recentMessage = server.addMessages(1);
  await openChat();

  expect(getMessages()).toEqual([recentMessage]);
});

describe('a closed chat', () => {
  async function closeLongChat() {
    const chat = setUpChat();
    chat.server.addMessages(1, { createdAt: getPastTimestamp(90) });
    chat.server.addMessages(200);
    const closeChat = await chat.openChat();
    await chat.loadOlderPage();
    await chat.loadOlderPage();
    closeChat();
    return chat;
  }

  test('keeps the newest 200 messages', async () => {
    const { server, getMessages } = await closeLongChat();

    expect(getMessages()).toEqual(server.messages.slice(1));
  });

  test('loads the messages before an empty window in one step', async () => {
    const { server, getMessages, loadOlderPage } = await closeLongChat();
    await loadOlderPage();

    expect(getMessages()).toEqual(server.messages);
  });
});
