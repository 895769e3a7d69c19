import { createTestStore } from '../../../dev/testing/createTestStore';
import { mockApi } from '../../../dev/testing/mockApi';
import { selectSignOutReason, signedOut } from '../../store/sessionSlice';
import { deleteAccount } from './deleteAccount';

test('deletion is the reason also if the session ends before the response', async () => {
  const { store } = createTestStore();
  mockApi({
    'POST /account/deletion': () => {
      store.dispatch(signedOut('expired'));
      return { status: 204 };
    },
  });
  await store.dispatch(deleteAccount({ password: 'correct horse' }));
  expect(selectSignOutReason(store.getState())).toBe('accountDeleted');
});
