import { createTestStore } from '../../../dev/testing/createTestStore';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { delayResponse, mockApi } from '../../../dev/testing/mockApi';
import { accountApi } from './accountApi';

jest.useFakeTimers();

const { getAccount, updateAccount } = accountApi.endpoints;

async function createStoreWithUser(updateRoute) {
  mockApi({ 'GET /account': { data: createTestUser() }, 'PATCH /account': updateRoute });
  const { store } = createTestStore();
  await store.dispatch(getAccount.initiate());
  return {
    getUser: () => getAccount.select()(store.getState()).data,
    updateUser: (updateAccountRequest) => {
      store.dispatch(updateAccount.initiate({ updateAccountRequest }));
      return jest.advanceTimersByTimeAsync(0);
    },
  };
}

test("an update's response keeps the result of a later update", async () => {
  const { getUser, updateUser } = await createStoreWithUser(({ data }) =>
    data.includes('autoCity')
      ? { data: createTestUser({ autoCity: false }) }
      : delayResponse({ data: createTestUser({ displayName: 'Mei Lin' }) }, 100),
  );
  await updateUser({ displayName: ' Mei  Lin ' });
  await updateUser({ autoCity: false });
  await jest.advanceTimersByTimeAsync(100);
  expect(getUser()).toMatchObject({ autoCity: false, displayName: 'Mei Lin' });
});
