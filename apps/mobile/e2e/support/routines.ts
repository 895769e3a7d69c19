import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { RoutineResponse, SaveRoutineRequest } from '../../src/services/api/generatedApi';
import { confirmDialog, getButton } from './account';
import { callApi, type TestGroup, type TestRestaurant, type TestUser } from './api';
import type { Translate } from './createTranslator';

export function createRoutine(
  user: TestUser,
  group: TestGroup,
  values: Partial<SaveRoutineRequest> = {},
): Promise<RoutineResponse> {
  return callApi(user, 'PUT', `/groups/${group.id}/routines/${randomUUID()}`, {
    name: 'Team lunch',
    action: 'roll',
    filterId: null,
    weekdays: [0, 1, 2, 3, 4],
    minuteOfDay: 705,
    leadMinutes: 15,
    ...values,
  });
}

/** A run excludes closed restaurants, and `runRoutines` runs at any time of day. */
export function setAlwaysOpen(user: TestUser, { groupId, id }: TestRestaurant): Promise<void> {
  const facts = { hours: '0000-2400;=;=;=;=;=;=' };
  return callApi(user, 'PATCH', `/groups/${groupId}/restaurants/${id}/facts`, facts);
}

export function runRoutines(group: TestGroup): Promise<void> {
  return callApi(null, 'POST', `/e2e/groups/${group.id}/run-routines`);
}

export async function openRoutines(page: Page, t: Translate): Promise<void> {
  await getButton(page, t('pick:menu.title')).click();
  await confirmDialog(page, t('routines:title'));
}
