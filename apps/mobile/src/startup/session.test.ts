import { Image } from 'expo-image';
import { AppState } from 'react-native';

import { createMemoryPlatform } from '../../dev/fakes/fakePlatform';
import { TEST_CREDENTIALS } from '../../dev/testing/createTestStore';
import { createTestUser } from '../../dev/testing/createTestUser';
import { launchStore } from '../../dev/testing/launchStore';
import { mockApi } from '../../dev/testing/mockApi';
import { accountApi } from '../services/api/accountApi';
import { sendText } from '../services/chat/sendMessage';
import { draftChanged } from '../store/draftsSlice';
import { selectPendingLogin, verificationStarted } from '../store/pendingLoginSlice';
import {
  appearanceChanged,
  selectAppearance,
  selectLanguageSetting,
} from '../store/preferencesSlice';
import { selectAccessToken, selectSignOutReason, signedOut } from '../store/sessionSlice';

jest.useFakeTimers();

const CREDENTIALS = { email: 'mei@example.com', password: 'correct horse' };
const { accessToken } = TEST_CREDENTIALS;

let storage;
let requests;

beforeEach(() => {
  ({ storage } = createMemoryPlatform());
  requests = mockApi({
    'POST /auth/login': { data: { accessToken, user: createTestUser({ language: 'ja' }) } },
    'POST /auth/logout': { status: 204 },
  });
});

const flushWrites = () => jest.advanceTimersByTimeAsync(1000);

async function launchSignedIn() {
  const launch = await launchStore(storage);
  await launch.store.dispatch(accountApi.endpoints.logIn.initiate({ loginRequest: CREDENTIALS }));
  await flushWrites();
  return launch;
}

async function signOut(store, reason = 'requested') {
  store.dispatch(signedOut(reason));
  await flushWrites();
}

async function readAllValues() {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map(storage.getItem))).join('\n');
}

const getRevokedTokens = () =>
  requests.filter(({ url }) => url === '/auth/logout').map(({ headers }) => headers.Authorization);

test('a session survives a restart', async () => {
  await launchSignedIn();
  const { store } = await launchStore(storage);
  expect(selectAccessToken(store.getState())).toBe(accessToken);
});

test('sign-out revokes the token on the server', async () => {
  await signOut((await launchSignedIn()).store);
  expect(getRevokedTokens()).toEqual([`Bearer ${accessToken}`]);
});

test('sign-out leaves neither the token nor the account in storage', async () => {
  await signOut((await launchSignedIn()).store);
  expect(await readAllValues()).not.toMatch(/test-token|mei@example\.com/);
});

test('sign-out clears the cached photos', async () => {
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockClear();
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();
  await signOut((await launchSignedIn()).store);
  expect(clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

test('sign-out leaves no draft or unsent message in storage', async () => {
  const { store } = await launchSignedIn();
  store.dispatch(draftChanged({ groupId: 'group-1', text: 'Draft text' }));
  store.dispatch(sendText('group-1', 'Unsent text'));
  await flushWrites();
  expect((await readAllValues()).match(/(Draft|Unsent) text/g)).toHaveLength(2);
  await signOut(store);
  expect(await readAllValues()).not.toMatch(/(Draft|Unsent) text/);
});

test('an offline sign-out revokes the token on reconnection', async () => {
  const { store, controls } = await launchSignedIn();
  controls.setState({ isOnline: false });
  await signOut(store);
  expect(getRevokedTokens()).toEqual([]);
  controls.setState({ isOnline: true });
  await flushWrites();
  expect(getRevokedTokens()).toEqual([`Bearer ${accessToken}`]);
});

test('a failed revocation is repeated at the next launch', async () => {
  const { store } = await launchSignedIn();
  mockApi();
  await signOut(store);
  requests = mockApi({ 'POST /auth/logout': { status: 204 } });
  await launchStore(storage);
  await flushWrites();
  expect(getRevokedTokens()).toEqual([`Bearer ${accessToken}`]);
});

test('an expired session needs no revocation', async () => {
  await signOut((await launchSignedIn()).store, 'expired');
  expect(getRevokedTokens()).toEqual([]);
});

test('a later expiry keeps the reason of a deleted account', async () => {
  const { store } = await launchSignedIn();
  await signOut(store, 'accountDeleted');
  await signOut(store, 'expired');
  expect(selectSignOutReason(store.getState())).toBe('accountDeleted');
});

test('the appearance survives sign-out and a restart', async () => {
  const { store } = await launchSignedIn();
  store.dispatch(appearanceChanged('dark'));
  await signOut(store);
  expect(selectAppearance((await launchStore(storage)).store.getState())).toBe('dark');
});

test("the account's language ends with its session", async () => {
  const { store } = await launchSignedIn();
  await signOut(store);
  expect(selectLanguageSetting(store.getState())).toBe('system');
});

test.each(['accountDeleted', 'expired'])('the reason %s ends with a restart', async (reason) => {
  await signOut((await launchSignedIn()).store, reason);
  expect(selectSignOutReason((await launchStore(storage)).store.getState())).toBeNull();
});

test('the reason ends when the user leaves the app', async () => {
  const { store } = await launchSignedIn();
  await signOut(store, 'accountDeleted');
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('background');
  expect(selectSignOutReason(store.getState())).toBeNull();
});

test('the address of a pending login survives a restart', async () => {
  const { store } = await launchStore(storage);
  store.dispatch(verificationStarted({ ...CREDENTIALS, isMailSent: true }));
  await flushWrites();
  expect(selectPendingLogin((await launchStore(storage)).store.getState())?.email).toBe(
    CREDENTIALS.email,
  );
});

test('the password of a pending login is never stored', async () => {
  const { store } = await launchStore(storage);
  store.dispatch(verificationStarted({ ...CREDENTIALS, isMailSent: true }));
  await flushWrites();
  expect(selectPendingLogin(store.getState()).password).toBe(CREDENTIALS.password);
  expect(await readAllValues()).not.toContain(CREDENTIALS.password);
});
