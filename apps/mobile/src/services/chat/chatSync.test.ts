import { connectApp, waitForRequests } from '../../../dev/testing/connectApp';
import { delayResponse } from '../../../dev/testing/mockApi';
import { MESSAGES_PATH } from '../../../dev/testing/mockChatApi';
import { MockGroupApi } from '../../../dev/testing/mockGroupApi';
import { updateChatHistory } from '../api/messagesApi';
import { trimHistory } from './chatHistory';
import { loadOlderMessages, receiveMessage } from './chatSync';

jest.useFakeTimers();

const groupId = 'group-1';
const WINDOW_ROUTE = `GET ${MESSAGES_PATH}`;
const getPastTimestamp = (daysAgo) => new Date(Date.now() - daysAgo * 86_400_000).toISOString();

let server;

beforeEach(() => {
  jest.clearAllTimers();
  server = new MockGroupApi();
});

describe('receiveMessage', () => {
  test('the next message is added without a request', async () => {
    const app = await connectApp(server);
    await app.store.dispatch(receiveMessage(server.postMessages().message));

    expect([app.getMessages(), server.requests]).toEqual([server.messages, []]);
  });

  test('fetches the messages that precede it', async () => {
    const app = await connectApp(server);
    await app.store.dispatch(receiveMessage(server.postMessages(3).message));

    expect(app.getMessages()).toEqual(server.messages);
  });
});

test('a deletion that was missed offline erases the stored text', async () => {
  server.postMessages(3);
  const app = await connectApp(server);
  server.deleteMessage(0);
  await app.deliverEvent(server.getHeartbeat());

  expect(app.getMessages()[0]).toMatchObject({ isDeleted: true, text: null });
});

test('a deletion applies to a page that is still in flight', async () => {
  server.postMessages(150);
  const app = await connectApp(server);
  const listWindow = server.routes[WINDOW_ROUTE];
  server.routes[WINDOW_ROUTE] = (request) => delayResponse(listWindow(request), 500);
  void app.store.dispatch(loadOlderMessages(groupId));
  await jest.advanceTimersByTimeAsync(0);
  await app.deliverEvent(server.deleteMessage(0));

  expect(app.getMessages()[0]).toMatchObject({ id: 'message-1', isDeleted: true, text: null });
});

test('a deleted account loses its name in a cached chat', async () => {
  server.postMessages();
  const app = await connectApp(server);
  await app.deliverEvent(server.renameUser('user-2', null));

  expect(app.getMessages()[0]).toMatchObject({ senderId: null, senderName: null });
});

test('a quiet chat is loaded with its last messages', async () => {
  server.postMessages(2, { createdAt: getPastTimestamp(10) });

  expect((await connectApp(server)).getMessages()).toEqual(server.messages);
});

test('a message that was missed four days ago keeps the stored history', async () => {
  server.postMessages(2, { createdAt: getPastTimestamp(10) });
  const app = await connectApp(server);
  server.postMessages(1, { createdAt: getPastTimestamp(4) });
  await app.deliverEvent(server.getHeartbeat());

  expect(app.getMessages()).toEqual(server.messages);
});

describe('a chat that is too far behind for the feed', () => {
  async function missMessages(count) {
    server.postMessages(3);
    const app = await connectApp(server);
    server.deleteMessage(0);
    await app.deliverEvent(server.postMessages(count));
    return app.getMessages();
  }

  test('reads its messages again and fills the gap', async () => {
    expect(await missMessages(600)).toEqual(server.messages);
  });

  test('starts from the newest window after a longer gap', async () => {
    expect(await missMessages(1200)).toEqual(server.messages.slice(-100));
  });
});

test('a trimmed chat loads the messages before an empty window in one step', async () => {
  server.postMessages(1, { createdAt: getPastTimestamp(90) });
  server.postMessages(200);
  const app = await connectApp(server);
  await app.store.dispatch(loadOlderMessages(groupId));
  await app.store.dispatch(loadOlderMessages(groupId));
  app.store.dispatch(updateChatHistory(groupId, trimHistory));
  expect(app.getMessages()).toEqual(server.messages.slice(1));

  await app.store.dispatch(loadOlderMessages(groupId));
  await waitForRequests();
  expect(app.getMessages()).toEqual(server.messages);
});
