import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestPlan } from '../../../dev/testing/createTestPlan';
import type { PlanSummary, PollSummary } from '../../services/api/generatedApi';
import { findNextPlan, listAgenda } from './agenda';

const NOW = Date.parse('2027-01-11T03:00:00Z');

const addHours = (hours: number) => new Date(NOW + hours * 3_600_000).toISOString();
const createPlan = (id: string, hours: number, overrides: Partial<PlanSummary> = {}) =>
  createTestPlan({ id, startsAt: addHours(hours), ...overrides });
const createPoll = (hasOwnVote: boolean) => ({
  id: 'poll',
  title: null,
  closesAt: addHours(1),
  hasOwnVote,
});

function listIds(plans: PlanSummary[], openPolls: PollSummary[] = []) {
  return listAgenda(createTestGroup({ plans, openPolls }), NOW).map((item) =>
    item.type === 'plan' ? item.plan.id : item.poll.id,
  );
}

function findNextId(plans: PlanSummary[], shownPlanId?: string) {
  const groups = plans.map((plan) => createTestGroup({ plans: [plan] }));
  return findNextPlan(groups, NOW, shownPlanId)?.plan.id;
}

describe('listAgenda', () => {
  test("puts a poll that awaits the user's vote before a later plan", () => {
    expect(listIds([createPlan('tonight', 7)], [createPoll(false)])).toEqual(['poll', 'tonight']);
  });

  test("puts tonight's plan before a poll that the user has answered", () => {
    expect(listIds([createPlan('tonight', 7)], [createPoll(true)])).toEqual(['tonight', 'poll']);
  });

  test("lists only a plan's poll until the user has voted", () => {
    const plan = createPlan('tonight', 7, { pollId: 'poll' });

    expect(listIds([plan], [createPoll(false)])).toEqual(['poll']);
  });

  test('lists only the plan after the user has voted in its poll', () => {
    const plan = createPlan('distant', 100, { pollId: 'poll' });

    expect(listIds([plan], [createPoll(true)])).toEqual(['distant']);
  });

  test('asks about an ended plan after an imminent one, and before a distant one', () => {
    const plans = [createPlan('ended', -16), createPlan('tonight', 7), createPlan('distant', 100)];

    expect(listIds(plans)).toEqual(['tonight', 'ended', 'distant']);
  });

  test('asks about the latest ended plan first', () => {
    const plans = [createPlan('yesterday', -26), createPlan('today', -2)];

    expect(listIds(plans)).toEqual(['today', 'yesterday']);
  });

  test('keeps a plan that has just started', () => {
    expect(listIds([createPlan('started', -0.5, { ownStatus: null })])).toEqual(['started']);
  });

  test('omits an ended plan that the user did not join', () => {
    expect(listIds([createPlan('ended', -16, { ownStatus: null })])).toEqual([]);
  });

  test('omits an ended plan that never had a restaurant', () => {
    expect(listIds([createPlan('ended', -16, { restaurant: null })])).toEqual([]);
  });
});

describe('findNextPlan', () => {
  const declined = createPlan('declined', 1, { ownStatus: 'declined' });

  test('returns the earliest plan of all groups', () => {
    expect(findNextId([createPlan('later', 30), createPlan('earlier', 7)])).toBe('earlier');
  });

  test('returns the latest ended plan of all groups', () => {
    expect(findNextId([createPlan('yesterday', -26), createPlan('today', -2)])).toBe('today');
  });

  test('skips a declined plan', () => {
    expect(findNextId([declined, createPlan('later', 30)])).toBe('later');
  });

  test('keeps a plan that was declined while it was shown', () => {
    expect(findNextId([declined, createPlan('later', 30)], 'declined')).toBe('declined');
  });
});
