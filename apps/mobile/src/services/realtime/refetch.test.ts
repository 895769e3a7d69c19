import { createTestStore } from '../../../dev/testing/createTestStore';
import { delayResponse, mockApi } from '../../../dev/testing/mockApi';
import { groupsApi } from '../api/groupsApi';
import { messagesApi } from '../api/messagesApi';
import { REFETCH_DELAY_MS, refetchRequested } from './refetch';

jest.useFakeTimers();

const { listMembers } = groupsApi.endpoints;
const GROUP_ARG = { groupId: 'group-1' };
const MEMBERS_ROUTE = 'GET /groups/group-1/members';
const MEMBERS_CHANGED = refetchRequested([{ type: 'Members', id: GROUP_ARG.groupId }]);
const NEW_MEMBERS = [{ userId: 'user-2' }];

test('a running photo upload does not delay a refetch', async () => {
  mockApi({
    [MEMBERS_ROUTE]: jest
      .fn()
      .mockReturnValueOnce({ data: [] })
      .mockReturnValue({ data: NEW_MEMBERS }),
    'POST /groups/group-1/photos': () => new Promise(() => {}),
  });
  const { store } = createTestStore();
  await store.dispatch(listMembers.initiate(GROUP_ARG));
  const uploadArg = { ...GROUP_ARG, formData: new FormData(), onProgress: jest.fn() };
  store.dispatch(messagesApi.endpoints.uploadPhotoFile.initiate(uploadArg));

  store.dispatch(MEMBERS_CHANGED);
  await jest.advanceTimersByTimeAsync(2 * REFETCH_DELAY_MS);

  expect(listMembers.select(GROUP_ARG)(store.getState()).data).toEqual(NEW_MEMBERS);
});

test('a change during the first fetch of a query causes a second fetch', async () => {
  const slowResponse = delayResponse({ data: [] }, 2 * REFETCH_DELAY_MS);
  mockApi({
    [MEMBERS_ROUTE]: jest
      .fn()
      .mockReturnValueOnce(slowResponse)
      .mockReturnValue({ data: NEW_MEMBERS }),
  });
  const { store } = createTestStore();
  store.dispatch(listMembers.initiate(GROUP_ARG));

  store.dispatch(MEMBERS_CHANGED);
  await jest.advanceTimersByTimeAsync(3 * REFETCH_DELAY_MS);

  expect(listMembers.select(GROUP_ARG)(store.getState()).data).toEqual(NEW_MEMBERS);
});
