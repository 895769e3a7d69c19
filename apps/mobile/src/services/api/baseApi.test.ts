import { AxiosError } from 'axios';

import { createTestStore, TEST_CREDENTIALS } from '../../../dev/testing/createTestStore';
import { mockApi } from '../../../dev/testing/mockApi';
import { selectIsSignedIn, selectSignOutReason, signedIn } from '../../store/sessionSlice';
import { accountApi } from './accountApi';

jest.useFakeTimers();

const SESSION_EXPIRED = { status: 401, data: { code: 'session_expired', message: '' } };

const getAccount = () => accountApi.endpoints.getAccount.initiate();

test('sends the access token as a bearer header', async () => {
  const requests = mockApi({ 'GET /account': { data: {} } });
  await createTestStore().store.dispatch(getAccount());
  expect(requests[0].headers.Authorization).toBe(`Bearer ${TEST_CREDENTIALS.accessToken}`);
});

test('sends no authorization header while signed out', async () => {
  const requests = mockApi({ 'GET /account': { data: {} } });
  await createTestStore({ isSignedIn: false }).store.dispatch(getAccount());
  expect(requests[0].headers.Authorization).toBeUndefined();
});

test('limits a request to 15 seconds', async () => {
  const requests = mockApi({ 'GET /account': { data: {} } });
  await createTestStore().store.dispatch(getAccount());
  expect(requests[0].timeout).toBe(15_000);
});

test("returns the server's error with its status", async () => {
  const body = { code: 'rate_limited', message: 'Too many requests.', retryAfterSeconds: 30 };
  mockApi({ 'GET /account': { status: 429, data: body } });
  const { error } = await createTestStore().store.dispatch(getAccount());
  expect(error).toEqual({ ...body, status: 429 });
});

test("reports a proxy's error page as unexpected", async () => {
  mockApi({ 'GET /account': { status: 502, data: '<html>Bad Gateway</html>' } });
  const { error } = await createTestStore().store.dispatch(getAccount());
  expect(error).toEqual({ code: 'unexpected', status: 502 });
});

test('reports a plain-text 413 response as body_too_large', async () => {
  mockApi({ 'GET /account': { status: 413, data: 'Content Too Large' } });
  const { error } = await createTestStore().store.dispatch(getAccount());
  expect(error).toEqual({ code: 'body_too_large', status: 413 });
});

test.each([
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'network'],
])('reports %s as %s', async (axiosCode, expectedCode) => {
  mockApi({ 'GET /account': () => Promise.reject(new AxiosError('', axiosCode)) });
  const { error } = await createTestStore().store.dispatch(getAccount());
  expect(error).toEqual({ code: expectedCode, status: null });
});

test('fails a mutation without a request while offline', async () => {
  const requests = mockApi();
  const { store } = createTestStore({ deviceState: { isOnline: false } });
  const { error } = await store.dispatch(
    accountApi.endpoints.updateAccount.initiate({ updateAccountRequest: { autoCity: false } }),
  );
  expect(error).toEqual({ code: 'offline', status: null });
  expect(requests).toEqual([]);
});

test('a 401 ends the session as expired', async () => {
  mockApi({ 'GET /account': SESSION_EXPIRED });
  const { store } = createTestStore();
  await store.dispatch(getAccount());
  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(selectSignOutReason(store.getState())).toBe('expired');
});

test('a late 401 for an earlier session keeps the current session', async () => {
  const { store } = createTestStore();
  mockApi({
    'GET /account': () => {
      store.dispatch(signedIn({ accessToken: 'second-token', userId: 'user-2' }));
      return SESSION_EXPIRED;
    },
  });
  await store.dispatch(getAccount());
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('a 401 while signed out sets no sign-out reason', async () => {
  mockApi({ 'GET /account': SESSION_EXPIRED });
  const { store } = createTestStore({ isSignedIn: false });
  await store.dispatch(getAccount());
  expect(selectSignOutReason(store.getState())).toBeNull();
});
