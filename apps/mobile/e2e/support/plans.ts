import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type {
  CreatePlanRequest,
  PlanResponse,
  RsvpStatus,
} from '../../src/services/api/generatedApi';
import { callApi, type TestGroup, type TestUser } from './api';

export interface TestPlan {
  id: string;
  path: string;
}

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns 7:30 PM in Tokyo, `dayCount` days after the UTC date. */
export function getDinnerTime(dayCount: number): string {
  return `${new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10)}T10:30:00Z`;
}

export async function createPlan(
  user: TestUser,
  group: TestGroup,
  values: Partial<CreatePlanRequest> = {},
): Promise<TestPlan> {
  const path = `/groups/${group.id}/plans`;
  const request = { clientMessageId: randomUUID(), startsAt: getDinnerTime(2), ...values };
  const { id } = await callApi<PlanResponse>(user, 'POST', path, request);
  return { id, path: `${path}/${id}` };
}

export function setRsvp(
  user: TestUser,
  plan: TestPlan,
  status: RsvpStatus,
  companionCount = 0,
): Promise<void> {
  return callApi(user, 'PUT', `${plan.path}/rsvp`, { status, companionCount, moveCount: 0 });
}

export function setPlanStart(planId: string, secondsFromNow: number): Promise<void> {
  return callApi(null, 'PUT', `/e2e/plans/${planId}/start`, { seconds: secondsFromNow });
}

export function getPinnedBar(page: Page): Locator {
  return page.getByTestId('pinned-bar');
}

export function openPinnedItem(page: Page): Promise<void> {
  return getPinnedBar(page).getByRole('button').first().click();
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}
