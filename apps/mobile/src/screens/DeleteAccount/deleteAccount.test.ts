import { createTestStore } from '../../../dev/testing/createTestStore';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { mockApi } from '../../../dev/testing/mockApi';
import { selectSignOutReason, signedOut } from '../../store/sessionSlice';
import { deleteAccount } from './deleteAccount';

test('deletion is the reason also if the session ends before the response', async () => {
  const { store } = createTestStore();
  mockApi({
    'GET /account': { data: createTestUser() },
    'POST /account/deletion': () => {
      store.dispatch(signedOut('expired'));
      return { status: 204 };
    },
  });
  await store.dispatch(deleteAccount({ password: 'correct horse' }));
  expect(selectSignOutReason(store.getState())).toBe('accountDeleted');
});

describe('without a response', () => {
  const EXPIRED = { status: 401, data: { code: 'session_expired' } };

  /** `GET /account` succeeds until the deletion is requested, and then gets `laterResponse`. */
  async function loseDeletionResponse(laterResponse) {
    const { store } = createTestStore();
    const requests = mockApi({
      'GET /account': () =>
        requests.some(({ method }) => method === 'post')
          ? laterResponse
          : { data: createTestUser() },
    });
    await store.dispatch(deleteAccount({ password: 'correct horse' })).catch(() => undefined);
    return store;
  }

  test('an ended session means that the account was deleted', async () => {
    const store = await loseDeletionResponse(EXPIRED);
    expect(selectSignOutReason(store.getState())).toBe('accountDeleted');
  });

  test('a session that is found to have ended later means the same', async () => {
    const store = await loseDeletionResponse({ status: 503 });
    store.dispatch(signedOut('expired'));
    expect(selectSignOutReason(store.getState())).toBe('accountDeleted');
  });

  test('an account that still loads was not deleted', async () => {
    const store = await loseDeletionResponse({ data: createTestUser() });
    store.dispatch(signedOut('expired'));
    expect(selectSignOutReason(store.getState())).toBe('expired');
  });

  test('a session that had ended before is not reported as a deletion', async () => {
    const { store } = createTestStore();
    mockApi({ 'GET /account': EXPIRED, 'POST /account/deletion': EXPIRED });
    await store.dispatch(deleteAccount({ password: 'correct horse' })).catch(() => undefined);
    expect(selectSignOutReason(store.getState())).toBe('expired');
  });
});
