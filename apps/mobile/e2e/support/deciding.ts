import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { MessageResponse } from '../../src/services/api/generatedApi';
import { callApi, type TestGroup, type TestUser } from './api';

export interface TestPoll {
  id: string;
  path: string;
}

export function getPickedName(page: Page): Locator {
  return page.getByTestId('picked-name');
}

/** Matches an option of a poll card, or a row of the sheet that chooses options. */
export function getOption(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name });
}

export function createPick(user: TestUser, group: TestGroup): Promise<MessageResponse> {
  return callApi(user, 'POST', `/groups/${group.id}/picks`, { clientMessageId: randomUUID() });
}

export async function createPoll(
  user: TestUser,
  group: TestGroup,
  restaurants: { id: string }[],
  title?: string,
): Promise<TestPoll> {
  const path = `/groups/${group.id}/polls`;
  const restaurantIds = restaurants.map(({ id }) => id);
  const request = { clientMessageId: randomUUID(), restaurantIds, title };
  const { pollId } = await callApi<MessageResponse>(user, 'POST', path, request);
  return { id: pollId!, path: `${path}/${pollId}` };
}

export function setVotes(
  user: TestUser,
  poll: TestPoll,
  restaurants: { id: string }[],
): Promise<void> {
  const restaurantIds = restaurants.map(({ id }) => id);
  return callApi(user, 'PUT', `${poll.path}/votes`, { restaurantIds });
}
