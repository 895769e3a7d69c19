import { createTestStore } from '../../../dev/testing/createTestStore';
import { delayResponse } from '../../../dev/testing/mockApi';
import { MESSAGES_PATH, mockChatApi } from '../../../dev/testing/mockChatApi';
import { selectSendAttempt } from '../../store/chatActivitySlice';
import { selectOutgoingMessages } from '../../store/outboxSlice';
import { signedIn, signedOut } from '../../store/sessionSlice';
import { messagesApi, selectChatHistory } from '../api/messagesApi';
import { receiveMessage } from './chatSync';
import { attemptSend, sendAlbum, sendText } from './sendMessage';

jest.useFakeTimers();

const groupId = 'group-1';
const TEXT_ROUTE = `POST ${MESSAGES_PATH}`;
const PHOTO_ROUTE = `POST ${MESSAGES_PATH}/photo`;
const UPLOAD_PATH = '/groups/group-1/photos';
const PHOTO = {
  uri: 'file:///photo.jpg',
  width: 1600,
  height: 1200,
  id: 'photo-1',
  photoKey: null,
};

const flushRequests = () => jest.advanceTimersByTimeAsync(0);

async function setUpChat() {
  const server = mockChatApi();
  server.routes[`POST ${UPLOAD_PATH}`] = { data: { photoKey: 'key-1', width: 4, height: 3 } };
  const { store, controls } = createTestStore();
  await store.dispatch(messagesApi.endpoints.getChat.initiate({ groupId }));

  /** Returns a function that restores `route`. */
  function failRoute(route, { status = 503, code = 'service_unavailable', isStored = false } = {}) {
    const handler = server.routes[route];
    server.routes[route] = (request) => {
      if (isStored) handler(request);
      return { status, data: { code } };
    };
    return () => (server.routes[route] = handler);
  }

  const getOutbox = () => selectOutgoingMessages(store.getState(), groupId);
  return {
    server,
    controls,
    dispatch: store.dispatch,
    failRoute,
    getOutbox,
    retrySend: () => store.dispatch(attemptSend(getOutbox()[0].clientMessageId)),
    getStatus: () => selectSendAttempt(store.getState(), getOutbox()[0].clientMessageId)?.status,
    getTexts: () => selectChatHistory(store.getState(), groupId).messages.map(({ text }) => text),
    countRequests: (path) =>
      server.requests.filter(({ method, url }) => method === 'post' && url === path).length,
  };
}

test('a text is in the outbox as sending before the server answers', async () => {
  const { dispatch, getStatus } = await setUpChat();
  dispatch(sendText(groupId, 'Hello'));

  expect(getStatus()).toBe('sending');
  await flushRequests();
});

test('a second text waits for the first, so that they keep their order', async () => {
  const { server, dispatch, getTexts } = await setUpChat();
  const postMessage = server.routes[TEXT_ROUTE];
  const delaysMs = [500, 0];
  server.routes[TEXT_ROUTE] = (request) =>
    new Promise((resolve) => setTimeout(() => resolve(postMessage(request)), delaysMs.shift()));
  dispatch(sendText(groupId, 'First'));
  dispatch(sendText(groupId, 'Second'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(getTexts()).toEqual(['First', 'Second']);
});

test('a text waits for a photo that is uploading', async () => {
  const { server, dispatch } = await setUpChat();
  const uploadResponse = server.routes[`POST ${UPLOAD_PATH}`];
  server.routes[`POST ${UPLOAD_PATH}`] = () => delayResponse(uploadResponse, 500);
  dispatch(sendAlbum(groupId, [PHOTO], ''));
  dispatch(sendText(groupId, 'Look at this'));
  await jest.advanceTimersByTimeAsync(1000);

  const postedPaths = server.requests
    .filter(({ method }) => method === 'post')
    .map(({ url }) => url);
  expect(postedPaths).toEqual([UPLOAD_PATH, `${MESSAGES_PATH}/photo`, MESSAGES_PATH]);
});

test.each([
  ['fails with a photo that can be retried', { status: 503 }, 0],
  ['is sent after a photo that the server refused', { status: 422, code: 'invalid_request' }, 1],
])('a waiting text %s', async (_name, { status, code = 'service_unavailable' }, expectedCount) => {
  const { server, dispatch, countRequests } = await setUpChat();
  server.routes[`POST ${UPLOAD_PATH}`] = () => delayResponse({ status, data: { code } }, 500);
  dispatch(sendAlbum(groupId, [PHOTO], ''));
  dispatch(sendText(groupId, 'Look at this'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(countRequests(MESSAGES_PATH)).toBe(expectedCount);
});

test('a text that is written after a failure is sent', async () => {
  const { dispatch, failRoute, getTexts } = await setUpChat();
  const restoreRoute = failRoute(TEXT_ROUTE);
  dispatch(sendText(groupId, 'First'));
  await flushRequests();
  restoreRoute();
  dispatch(sendText(groupId, 'Second'));
  await flushRequests();

  expect(getTexts()).toEqual(['Second']);
});

test('a failed text is not sent again after a reconnection', async () => {
  const { controls, dispatch, failRoute, getStatus, countRequests } = await setUpChat();
  const restoreRoute = failRoute(TEXT_ROUTE);
  dispatch(sendText(groupId, 'Hello'));
  await flushRequests();
  restoreRoute();
  controls.setState({ isOnline: false });
  controls.setState({ isOnline: true });
  await dispatch(messagesApi.endpoints.getChat.initiate({ groupId }));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getStatus()).toBe('failed');
  expect(countRequests(MESSAGES_PATH)).toBe(1);
});

test('an event resolves a send whose response was lost', async () => {
  const { server, dispatch, failRoute, getOutbox } = await setUpChat();
  failRoute(TEXT_ROUTE, { isStored: true });
  dispatch(sendText(groupId, 'Hello'));
  await flushRequests();
  await dispatch(receiveMessage(server.messages[0]));

  expect(getOutbox()).toEqual([]);
});

test('an accepted text stays in the outbox while the gap before it is missing', async () => {
  const { server, dispatch, getOutbox } = await setUpChat();
  server.addMessages(2);
  dispatch(sendText(groupId, 'Hello'));
  await flushRequests();
  expect(getOutbox()).toMatchObject([{ sequenceNumber: 3 }]);

  await dispatch(messagesApi.endpoints.getChat.initiate({ groupId }));
  expect(getOutbox()).toEqual([]);
});

test.each([
  ['reuses the uploaded file', {}, 1],
  ['uploads again after the file has expired', { status: 404, code: 'photo_not_found' }, 2],
])('a photo retry %s', async (_name, failure, expectedUploadCount) => {
  const { dispatch, failRoute, retrySend, getOutbox, countRequests } = await setUpChat();
  const restoreRoute = failRoute(PHOTO_ROUTE, failure);
  dispatch(sendAlbum(groupId, [PHOTO], ''));
  await flushRequests();
  restoreRoute();
  await retrySend();

  expect(getOutbox()).toEqual([]);
  expect(countRequests(UPLOAD_PATH)).toBe(expectedUploadCount);
});

test('a text that waits behind another is not sent as the next account', async () => {
  const { server, dispatch, countRequests } = await setUpChat();
  const postMessage = server.routes[TEXT_ROUTE];
  server.routes[TEXT_ROUTE] = (request) => delayResponse(postMessage(request), 100);
  dispatch(sendText(groupId, 'First'));
  dispatch(sendText(groupId, 'Second'));
  await flushRequests();

  dispatch(signedOut('expired'));
  dispatch(signedIn({ accessToken: 'second-token', userId: 'user-2' }));
  await jest.advanceTimersByTimeAsync(1000);

  expect(countRequests(MESSAGES_PATH)).toBe(1);
});
