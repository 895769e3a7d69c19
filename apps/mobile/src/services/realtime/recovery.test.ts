import { createTestStore } from '../../../dev/testing/createTestStore';
import { mockApi } from '../../../dev/testing/mockApi';
import { chatShown } from '../../store/realtimeSlice';
import { pollsApi } from '../api/pollsApi';
import { recoverLostEvents } from './recovery';
import { REFETCH_DELAY_MS } from './refetch';

jest.useFakeTimers();

const POLL_ARG = { groupId: 'group-1', pollId: 'poll-1' };
const POLL_ROUTE = 'GET /groups/group-1/polls/poll-1';
const { getPoll } = pollsApi.endpoints;

/** Returns the cached `voterCount` after a vote whose event was lost, and a heartbeat. */
async function recoverVote({ isClosed, visibleGroupId }) {
  mockApi({ [POLL_ROUTE]: { data: { isClosed, voterCount: 0 } } });
  const { store } = createTestStore();
  await store.dispatch(getPoll.initiate(POLL_ARG));
  store.dispatch(chatShown(visibleGroupId));
  mockApi({ [POLL_ROUTE]: { data: { isClosed, voterCount: 1 } } });

  store.dispatch(recoverLostEvents([]));
  await jest.advanceTimersByTimeAsync(2 * REFETCH_DELAY_MS);
  return getPoll.select(POLL_ARG)(store.getState()).data.voterCount;
}

test('a heartbeat refetches an open poll of the visible chat', async () => {
  expect(await recoverVote({ isClosed: false, visibleGroupId: 'group-1' })).toBe(1);
});

test('a heartbeat does not refetch a closed poll', async () => {
  expect(await recoverVote({ isClosed: true, visibleGroupId: 'group-1' })).toBe(0);
});

test('a heartbeat does not refetch the poll of a hidden chat', async () => {
  expect(await recoverVote({ isClosed: false, visibleGroupId: 'group-2' })).toBe(0);
});
