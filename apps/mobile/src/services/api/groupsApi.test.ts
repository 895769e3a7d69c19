import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { delayResponse, mockApi } from '../../../dev/testing/mockApi';
import { endMembership, groupsApi, selectGroups } from './groupsApi';

jest.useFakeTimers();

const GROUP = createTestGroup();
const GROUP_LIST = { data: { groups: [GROUP], pendingGroups: [] } };

test('a response that predates the end of a membership does not restore the group', async () => {
  mockApi({ 'GET /groups': GROUP_LIST });
  const { store } = createTestStore();
  const groupsQuery = store.dispatch(groupsApi.endpoints.listGroups.initiate());
  await groupsQuery;
  mockApi({ 'GET /groups': () => delayResponse(GROUP_LIST, 100) });
  void groupsQuery.refetch();
  await jest.advanceTimersByTimeAsync(0);
  mockApi();

  store.dispatch(endMembership(GROUP.id, 'removed'));
  await jest.advanceTimersByTimeAsync(100);

  expect(selectGroups(store.getState())).toEqual([]);
});
