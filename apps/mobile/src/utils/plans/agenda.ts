/** Which of a group's plans and polls need attention first. */

import type { GroupResponse, PlanSummary, PollSummary } from '../../services/api/generatedApi';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../cityTime';

export type PlanPhase = 'upcoming' | 'started' | 'ended';

export type AgendaItem =
  | { type: 'plan'; plan: PlanSummary }
  /** `planId` is that of the plan whose restaurant the poll chooses. */
  | { type: 'poll'; poll: PollSummary; planId?: string };

export interface GroupPlan {
  group: GroupResponse;
  plan: PlanSummary;
}

const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
/** For this long after its start, a plan still asks who is coming. */
const STARTED_PHASE_MS = MS_PER_HOUR;
/** What is due within this time goes before an ended plan, or a poll that the user has answered. */
const URGENCY_WINDOW_MS = 12 * MS_PER_HOUR;

export function getPlanPhase({ startsAt }: { startsAt: string }, now: number): PlanPhase {
  const elapsedMs = now - Date.parse(startsAt);
  if (elapsedMs < 0) return 'upcoming';
  return elapsedMs < STARTED_PHASE_MS ? 'started' : 'ended';
}

export function isAttending({ ownStatus }: PlanSummary): boolean {
  return ownStatus === 'going' || ownStatus === 'maybe';
}

/** Only those who meant to come are asked for the outcome. */
function isRelevant(plan: PlanSummary, now: number): boolean {
  return getPlanPhase(plan, now) !== 'ended' || (isAttending(plan) && plan.restaurant !== null);
}

function getDueTime(item: AgendaItem, now: number): number {
  const deferredTime = now + URGENCY_WINDOW_MS;
  if (item.type === 'plan') {
    return getPlanPhase(item.plan, now) === 'ended' ? deferredTime : Date.parse(item.plan.startsAt);
  }
  const closingTime = Date.parse(item.poll.closesAt);
  return item.poll.hasOwnVote ? Math.max(closingTime, deferredTime) : closingTime;
}

function getStartTime(item: AgendaItem): number {
  return item.type === 'plan' ? Date.parse(item.plan.startsAt) : 0;
}

/** Ended plans share one due time. The latest goes first, as the meal that the user has in mind. */
function sortByUrgency<Item extends AgendaItem>(items: Item[], now: number): Item[] {
  return [...items].sort(
    (first, second) =>
      getDueTime(first, now) - getDueTime(second, now) ||
      getStartTime(second) - getStartTime(first),
  );
}

function listPlanItems(plans: PlanSummary[], now: number): (AgendaItem & { type: 'plan' })[] {
  return plans.filter((plan) => isRelevant(plan, now)).map((plan) => ({ type: 'plan', plan }));
}

/**
 * Returns the group's plans and open polls, most urgent first. A plan and its poll are one item:
 * the poll until the user has voted, and then the plan.
 */
export function listAgenda({ plans, openPolls }: GroupResponse, now: number): AgendaItem[] {
  const planItems = listPlanItems(plans, now);
  const pollItems = openPolls
    .map((poll) => ({
      type: 'poll' as const,
      poll,
      planId: planItems.find(({ plan }) => plan.pollId === poll.id)?.plan.id,
    }))
    .filter(({ poll, planId }) => planId === undefined || !poll.hasOwnVote);
  const otherPlanItems = planItems.filter(
    ({ plan }) => !pollItems.some(({ planId }) => planId === plan.id),
  );
  return sortByUrgency([...pollItems, ...otherPlanItems], now);
}

/**
 * Returns the most urgent plan of all `groups`. A declined plan is returned only if it is the one
 * with `shownPlanId`, which must not vanish under the finger, or if there is no other.
 */
export function findNextPlan(
  groups: GroupResponse[],
  now: number,
  shownPlanId?: string,
): GroupPlan | undefined {
  const items = sortByUrgency(
    groups.flatMap((group) => listPlanItems(group.plans, now).map((item) => ({ ...item, group }))),
    now,
  );
  return (
    items.find(({ plan }) => plan.ownStatus !== 'declined' || plan.id === shownPlanId) ?? items[0]
  );
}
