import { createTestStore } from '../../../dev/testing/createTestStore';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { mockApi } from '../../../dev/testing/mockApi';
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

test('an update applies before its response arrives', async () => {
  const { getUser, updateUser } = await createStoreWithUser(() => new Promise(() => undefined));
  await updateUser({ autoCity: false });
  expect(getUser().autoCity).toBe(false);
});

test('a failed update is reverted', async () => {
  const { getUser, updateUser } = await createStoreWithUser({ status: 500 });
  await updateUser({ autoCity: false });
  expect(getUser().autoCity).toBe(true);
});

test("an update's response keeps the value of another running update", async () => {
  const { getUser, updateUser } = await createStoreWithUser(({ data }) =>
    data.includes('autoCity')
      ? new Promise(() => undefined)
      : { data: createTestUser({ displayName: 'Mei Lin' }) },
  );
  await updateUser({ autoCity: false });
  await updateUser({ displayName: ' Mei  Lin ' });
  expect(getUser()).toMatchObject({ autoCity: false, displayName: 'Mei Lin' });
});
