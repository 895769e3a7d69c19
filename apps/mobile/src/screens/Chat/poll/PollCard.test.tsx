import { act, fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from '../../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { generatedApi, type PollResponse } from '../../../services/api/generatedApi';
import { PollCard } from './PollCard';

jest.useFakeTimers();

const POLL_PATH = '/groups/group-1/polls/poll-1';
const NAMES = ['Ramen', 'Sushi', 'Curry'];
const LATENCY_MS = 1000;
const MINUTE_MS = 60_000;

const advanceTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const waitForLatency = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const getOption = (name: string) => screen.getByRole('checkbox', { name: new RegExp(name) });
const getCheckedNames = () =>
  NAMES.filter((name) => screen.queryByRole('checkbox', { name: new RegExp(name), checked: true }));

/** An option's id is its name. A fetch reads the votes when it starts, and a vote applies last. */
async function renderPoll({ overrides = {}, optionOverrides = {}, clockErrorMs = 0 } = {}) {
  const server = { voteIds: [] as string[], failureCount: 0, fetchLatencyMs: 0 };
  const closesAt = new Date(Date.now() - clockErrorMs + 15 * MINUTE_MS).toISOString();
  const describePoll = (): PollResponse => ({
    id: 'poll-1',
    title: null,
    closesAt,
    isClosingEarly: false,
    isClosed: false,
    winnerId: null,
    canClose: false,
    voterCount: Number(server.voteIds.length > 0),
    options: NAMES.map((name) => ({
      restaurant: { id: name, name, area: null, cuisine: null, tags: [] },
      voteCount: Number(server.voteIds.includes(name)),
      hasOwnVote: server.voteIds.includes(name),
      isVetoed: false,
      isRemoved: false,
      hasOwnVeto: false,
      ...optionOverrides,
    })),
    ...overrides,
  });
  const requests = mockApi({
    [`GET ${POLL_PATH}`]: async () => {
      const data = describePoll();
      await waitForLatency(server.fetchLatencyMs);
      return { data, headers: { date: new Date(Date.now() - clockErrorMs).toUTCString() } };
    },
    [`PUT ${POLL_PATH}/votes`]: async ({ data }) => {
      await waitForLatency(LATENCY_MS);
      if (server.failureCount-- > 0) return { status: 500 };
      server.voteIds = JSON.parse(data).restaurantIds;
      return { data: describePoll() };
    },
  });
  const { store } = renderWithProviders(
    <PollCard groupId="group-1" pollId="poll-1" title={null} />,
  );
  await advanceTime(100);
  const refetchPoll = () =>
    act(
      () =>
        void store.dispatch(
          generatedApi.endpoints.getPoll.initiate({ groupId: 'group-1', pollId: 'poll-1' }),
        ),
    );
  return { server, requests, refetchPoll };
}

async function pressOptions(...names: string[]) {
  for (const name of names) {
    fireEvent.press(getOption(name));
    await advanceTime(10);
  }
}

test('a vote is counted before the server responds', async () => {
  await renderPoll();
  await pressOptions('Ramen');
  expect(screen.getByRole('checkbox', { name: 'Ramen · 1 vote' })).toBeChecked();
});

test('rapid taps send the first and the final selection', async () => {
  const { requests } = await renderPoll();
  await pressOptions('Ramen', 'Sushi', 'Ramen', 'Curry');
  await advanceTime(3 * LATENCY_MS);
  const bodies = requests.filter(({ method }) => method === 'put').map(({ data }) => data);
  expect(bodies.map((body) => JSON.parse(body).restaurantIds)).toEqual([
    ['Ramen'],
    ['Sushi', 'Curry'],
  ]);
});

test('the response to an earlier tap does not undo a later tap', async () => {
  await renderPoll();
  await pressOptions('Ramen', 'Sushi');
  await advanceTime(1.5 * LATENCY_MS);
  expect(getCheckedNames()).toEqual(['Ramen', 'Sushi']);
});

test('a fetch that predates a vote does not undo it', async () => {
  const { server, refetchPoll } = await renderPoll();
  server.fetchLatencyMs = 2 * LATENCY_MS;
  refetchPoll();
  await pressOptions('Ramen');
  await advanceTime(2.1 * LATENCY_MS);
  expect(getCheckedNames()).toEqual(['Ramen']);
});

test('a failed vote is reverted', async () => {
  const { server } = await renderPoll();
  server.failureCount = 1;
  await pressOptions('Ramen');
  await advanceTime(1.5 * LATENCY_MS);
  expect(getCheckedNames()).toEqual([]);
});

test('a failed vote is reported', async () => {
  const { server } = await renderPoll();
  server.failureCount = 1;
  await pressOptions('Ramen');
  await advanceTime(1.5 * LATENCY_MS);
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

test('a later request includes the vote of a failed one', async () => {
  const { server } = await renderPoll();
  server.failureCount = 1;
  await pressOptions('Ramen', 'Sushi');
  await advanceTime(3 * LATENCY_MS);
  expect(server.voteIds).toEqual(['Ramen', 'Sushi']);
});

test('voting stops at the deadline, before the server has closed the poll', async () => {
  await renderPoll();
  jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
  await advanceTime(1000);
  expect(screen.getByText('Counting votes…')).toBeOnTheScreen();
  expect(getOption('Ramen')).toBeDisabled();
});

test.each([20, -20])('a clock error of %i minutes does not change the time left', async (error) => {
  await renderPoll({ clockErrorMs: error * MINUTE_MS });
  await advanceTime(2000);
  expect(screen.getByText('15 min left')).toBeOnTheScreen();
});

test.each([
  [45_000, '45 s left'],
  [5 * 60 * MINUTE_MS, '5 h left'],
  [7 * 24 * 60 * MINUTE_MS, '7 days left'],
])('a deadline in %i ms shows as %s', async (remainingMs, expected) => {
  await renderPoll({ overrides: { closesAt: new Date(Date.now() + remainingMs).toISOString() } });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a full turnout shows a running countdown', async () => {
  const closesAt = new Date(Date.now() + 30_000).toISOString();
  await renderPoll({ overrides: { closesAt, isClosingEarly: true } });
  await advanceTime(10_000);
  expect(screen.getByText('Everyone has voted Ends in 20 s')).toBeOnTheScreen();
});

test('an option that another member has vetoed can be vetoed too', async () => {
  await renderPoll({ optionOverrides: { isVetoed: true } });
  expect(screen.getByRole('button', { name: 'Veto Ramen' })).toBeEnabled();
});
