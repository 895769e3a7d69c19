import type { Locator, Page } from '@playwright/test';

import { getButton } from './account';
import { callApi, type TestGroup, type TestRestaurant, type TestUser } from './api';
import { openGroup } from './groups';

export async function addVisit(
  user: TestUser,
  { groupId, id }: TestRestaurant,
  date: string,
  attendees: TestUser[] = [],
): Promise<void> {
  const path = `/groups/${groupId}/restaurants/${id}/visits/${date}`;
  await callApi(user, 'PUT', path);
  await callApi(user, 'PATCH', `${path}/attendees`, { addedIds: attendees.map((item) => item.id) });
}

export async function openHistory(
  page: Page,
  group: TestGroup,
  label = 'Where we ate',
): Promise<void> {
  await openGroup(page, group);
  await getButton(page, label).click();
}

export function getVisitCard(page: Page, name: string): Locator {
  return page.getByTestId('history-list').getByRole('button', { name: new RegExp(`^${name}, `) });
}
