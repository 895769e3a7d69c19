import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestPlan } from '../../../dev/testing/createTestPlan';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { mockApi, TEST_API_URL } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { accountApi } from '../api/accountApi';
import type { PlanSummary } from '../api/generatedApi';
import { groupsApi } from '../api/groupsApi';
import { displayNotification } from '../notifications/inbox';
import { listReminders } from './listReminders';
import { refreshReminders } from './refreshReminders';
import { useReminders } from './useReminders';

jest.useFakeTimers({ now: Date.parse('2027-01-11T03:00:00Z') });

const MOVED_PLAN = createTestPlan({ startsAt: '2027-01-16T03:00:00Z', ownStatus: null });

const listTimes = (reminders: { timestamp: number }[]) =>
  reminders.map(({ timestamp }) => new Date(timestamp).toISOString());

function listForPlan(overrides: Partial<PlanSummary> = {}, notifyPlans = true) {
  const groups = [createTestGroup({ plans: [createTestPlan(overrides)] })];
  return listReminders({ account: { notifyPlans }, groups, language: 'en' });
}

function mockPlans(...plans: PlanSummary[]) {
  mockApi({
    'GET /account': { data: createTestUser() },
    'GET /groups': { data: { groups: [createTestGroup({ plans })], pendingGroups: [] } },
  });
}

function changeAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(status);
  });
}

describe('listReminders', () => {
  test('reminds an hour before the start, and asks two hours after it', () => {
    expect(listTimes(listForPlan())).toEqual([
      '2027-01-15T09:30:00.000Z',
      '2027-01-15T12:30:00.000Z',
    ]);
  });

  test('writes the day as of the time of the reminder', () => {
    expect(listForPlan()[0]?.body).toMatch(/^Tonight, 7:30\sPM.*Koharu$/);
  });

  test('only asks a member without an answer whether they are going', () => {
    expect(listForPlan({ ownStatus: null })).toMatchObject([
      { body: expect.stringContaining('Are you going?') },
    ]);
  });

  test('has none for a declined plan', () => {
    expect(listForPlan({ ownStatus: 'declined' })).toEqual([]);
  });

  test('has none while the toggle is off', () => {
    expect(listForPlan({}, false)).toEqual([]);
  });
});

describe('useReminders', () => {
  function RemindersHost() {
    useReminders();
    return null;
  }

  async function renderHost() {
    const { store, device, controls } = renderWithProviders(<RemindersHost />);
    async function loadPlans(...plans: PlanSummary[]) {
      mockPlans(...plans);
      void store.dispatch(accountApi.endpoints.getAccount.initiate());
      void store.dispatch(
        groupsApi.endpoints.listGroups.initiate(undefined, { forceRefetch: true }),
      );
      await act(() => jest.advanceTimersByTimeAsync(100));
    }
    await loadPlans(createTestPlan());
    return { device, controls, loadPlans };
  }

  test('follows a move', async () => {
    const { controls, loadPlans } = await renderHost();

    await loadPlans(MOVED_PLAN);

    expect(listTimes(controls.getState().reminders)).toEqual(['2027-01-16T02:00:00.000Z']);
  });

  test('does not schedule again for a change that alters no reminder', async () => {
    const { device, loadPlans } = await renderHost();
    const setReminders = jest.spyOn(device.reminders, 'setReminders');

    await loadPlans(createTestPlan({ goingCount: 5 }));

    expect(setReminders).not.toHaveBeenCalled();
  });

  test('schedules again after a system prompt, which can grant a permission', async () => {
    const { device } = await renderHost();
    changeAppState('inactive');
    const setReminders = jest.spyOn(device.reminders, 'setReminders');

    changeAppState('active');

    expect(setReminders).toHaveBeenCalledTimes(1);
  });

  test('repeats a failed scheduling at the next change', async () => {
    const { device, controls, loadPlans } = await renderHost();
    jest.spyOn(device.crashReporter, 'reportError').mockImplementation();
    jest.spyOn(device.reminders, 'setReminders').mockRejectedValueOnce(new Error('Alarm failed'));
    await loadPlans(MOVED_PLAN);

    await loadPlans({ ...MOVED_PLAN, goingCount: 5 });

    expect(listTimes(controls.getState().reminders)).toEqual(['2027-01-16T02:00:00.000Z']);
  });
});

describe('without the store', () => {
  async function scheduleFirstPlan() {
    const { device, controls } = createTestStore();
    const context = { device, apiUrl: TEST_API_URL, accessToken: 'token' };
    mockPlans(createTestPlan());
    await refreshReminders(context);
    return { context, controls };
  }

  test('a cancellation removes the reminders', async () => {
    const { context, controls } = await scheduleFirstPlan();
    mockPlans();

    await refreshReminders(context);

    expect(controls.getState().reminders).toEqual([]);
  });

  test('a failed request keeps the reminders', async () => {
    const { context, controls } = await scheduleFirstPlan();
    mockApi();

    await refreshReminders(context);

    expect(controls.getState().reminders).toHaveLength(2);
  });

  test('neither a notification nor a reminder replaces one about another subject', async () => {
    const { context, controls } = await scheduleFirstPlan();
    const base = {
      groupId: 'group-1',
      title: '',
      body: '',
      isWithdrawn: false,
      target: 'plan',
    } as const;

    await displayNotification(context, { ...base, id: '1', channel: 'plans', planId: 'plan-1' });
    await displayNotification(context, { ...base, id: '2', channel: 'plans', planId: 'plan-2' });
    await displayNotification(context, { ...base, id: '3', channel: 'activity', planId: null });

    const { notifications, reminders } = controls.getState();
    expect(new Set([...notifications, ...reminders].map(({ id }) => id)).size).toBe(5);
  });
});
