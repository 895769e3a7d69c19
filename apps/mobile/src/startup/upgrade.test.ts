import { createMemoryPlatform } from '../../dev/fakes/fakePlatform';
import releasedItems from '../../dev/testing/fixtures/deviceStorage-0.1.0.json';
import { launchStore } from '../../dev/testing/launchStore';
import { mockApi } from '../../dev/testing/mockApi';
import { selectGroup } from '../services/api/groupsApi';
import { selectChatHistory } from '../services/api/messagesApi';
import { restaurantsApi } from '../services/api/restaurantsApi';
import { attemptSend } from '../services/chat/sendMessage';
import { selectDraft } from '../store/draftsSlice';
import { selectOutgoingMessages } from '../store/outboxSlice';
import { selectAppearance } from '../store/preferencesSlice';
import { selectAccessToken, selectUserId } from '../store/sessionSlice';

// Release 0.1.0 wrote `releasedItems`, signed in to the database of the server's upgrade test.
// Never edit that file to pass a test.

jest.useFakeTimers();

const GROUP_ID = 'ad651e06-c64a-4fb7-9d1b-fbb803fb00d4';
const USER_ID = 'e2525a22-1b0b-4e89-9698-e4091b88a318';
const UNSENT_TEXT_ID = '330db39c-9647-4db2-bf19-f8bb0003cc18';
const UNSENT_PHOTO_ID = 'fc31068d-4514-442e-9a06-4f495e9a1f1c';
const ACCESS_TOKEN = JSON.parse(JSON.parse(releasedItems['persist:session']).accessToken);

function listReleasedQueries(endpointName) {
  return Object.values(releasedItems)
    .map((text) => JSON.parse(text))
    .filter((item) => item.endpointName === endpointName);
}

/** Launches twice, so that the result has been both migrated and stored in the current format. */
async function launchUpgradedStore(deviceState = { isOnline: false }) {
  const { storage } = createMemoryPlatform();
  for (const [key, value] of Object.entries(releasedItems)) await storage.setItem(key, value);
  await launchStore(storage, { isOnline: false });
  await jest.advanceTimersByTimeAsync(5000);
  return (await launchStore(storage, deviceState)).store;
}

test('the user is still signed in', async () => {
  const state = (await launchUpgradedStore()).getState();

  expect([selectUserId(state), selectAccessToken(state)]).toEqual([USER_ID, ACCESS_TOKEN]);
});

test('the group is readable offline', async () => {
  const state = (await launchUpgradedStore()).getState();

  expect(selectGroup(state, GROUP_ID).name).toBe('金曜ラーメン部');
});

test('every message is readable offline', async () => {
  const state = (await launchUpgradedStore()).getState();
  const [{ value }] = listReleasedQueries('getChat');

  expect(selectChatHistory(state, GROUP_ID).messages).toMatchObject(value.messages);
});

test('a stored photo is an album of one', async () => {
  const { messages } = selectChatHistory((await launchUpgradedStore()).getState(), GROUP_ID);

  expect(messages.flatMap(({ photos }) => photos ?? [])).toMatchObject([{ width: 40, height: 30 }]);
});

test.each([
  ['restaurant and note', 'listRestaurants', 1],
  ['review', 'listReviews', 2],
])('every %s is readable offline', async (_name, endpointName, queryCount) => {
  const state = (await launchUpgradedStore()).getState();

  expect.assertions(queryCount);
  for (const { arg, value } of listReleasedQueries(endpointName)) {
    expect(restaurantsApi.endpoints[endpointName].select(arg)(state).data).toMatchObject(value);
  }
});

test('the draft is kept', async () => {
  const state = (await launchUpgradedStore()).getState();

  expect(selectDraft(state, GROUP_ID)).toBe('How about 寿司\nnext week');
});

test('the appearance is kept', async () => {
  expect(selectAppearance((await launchUpgradedStore()).getState())).toBe('dark');
});

test('every unsent message is kept', async () => {
  const state = (await launchUpgradedStore()).getState();

  expect(selectOutgoingMessages(state, GROUP_ID)).toMatchObject([
    { content: { kind: 'text', text: 'Running late 🏃' } },
    { content: { kind: 'photo', photos: [{ uri: 'file:///photo.jpg' }] } },
  ]);
});

test('an unsent text is retried with its original clientMessageId', async () => {
  const postMessage = jest.fn(() => ({ status: 503, data: { code: 'service_unavailable' } }));
  mockApi({ [`POST /groups/${GROUP_ID}/messages`]: postMessage });
  const store = await launchUpgradedStore({ isOnline: true });
  await store.dispatch(attemptSend(UNSENT_TEXT_ID));

  expect(JSON.parse(postMessage.mock.calls[0][0].data)).toMatchObject({
    clientMessageId: UNSENT_TEXT_ID,
    text: 'Running late 🏃',
  });
});

test('an unsent photo is uploaded and sent with its original clientMessageId', async () => {
  const postMessage = jest.fn(() => ({ status: 503, data: { code: 'service_unavailable' } }));
  mockApi({
    [`POST /groups/${GROUP_ID}/photos`]: { data: { photoKey: 'key-1' } },
    [`POST /groups/${GROUP_ID}/messages/photo`]: postMessage,
  });
  const store = await launchUpgradedStore({ isOnline: true });
  await store.dispatch(attemptSend(UNSENT_PHOTO_ID));

  expect(JSON.parse(postMessage.mock.calls[0][0].data)).toMatchObject({
    clientMessageId: UNSENT_PHOTO_ID,
    photoKeys: ['key-1'],
  });
});
