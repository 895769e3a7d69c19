import type { Locator, Page } from '@playwright/test';

import type { PlaceInput, RestaurantResponse } from '../../src/services/api/generatedApi';
import {
  callApi,
  createGroup,
  createUser,
  saveRestaurant,
  type TestGroup,
  type TestUser,
} from './api';

/** From the default position in Shibuya: 1.4 km, 1.3 km and 6.5 km. */
export const KOHARU = '麺屋 こはる';
export const FORNO = 'Forno Piccolo';
export const SHIOSAI = '鮨 しおさい';

/** Mei saves the three restaurants in the order Koharu, Forno, Shiosai. */
export async function createGroupWithRestaurants() {
  const [mei, kenji] = await Promise.all([createUser('Mei'), createUser('Kenji')]);
  const group = await createGroup(mei, { members: [kenji] });
  const koharu = await saveRestaurant(mei, group, KOHARU, {
    tags: ['cheap'],
    note: 'The yuzu one',
  });
  const forno = await saveRestaurant(mei, group, FORNO, { tags: ['cheap'] });
  const shiosai = await saveRestaurant(mei, group, SHIOSAI);
  return { mei, kenji, group, koharu, forno, shiosai };
}

/** Saves a place that is not in the catalog. */
export function savePlace(
  user: TestUser,
  group: TestGroup,
  place: PlaceInput,
): Promise<RestaurantResponse> {
  return callApi(user, 'POST', `/groups/${group.id}/restaurants`, { place });
}

/** A row's label continues after the name, unlike that of a pin. */
export function getRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: `${name}, ` });
}

/** Returns the names of the rows from top to bottom. The list recycles rows out of DOM order. */
export function getRowNames(page: Page): Promise<string[]> {
  return page
    .getByRole('button', { name: /, (No ratings|Rated )/ })
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.ariaLabel?.split(', ')[0] ?? ''),
    );
}

export async function swipeRow(page: Page, name: string): Promise<void> {
  const row = getRow(page, name);
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row "${name}" is not visible.`);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 20, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, y, { steps: 8 });
  await page.mouse.up();
}

/** Zooms into the first cluster until the map names its pins, and selects one. */
export async function selectNamedPin(page: Page): Promise<void> {
  const markers = page.getByTestId('fake-map').getByRole('button');
  const namedPin = markers.filter({ hasText: /\p{L}{2}/u }).first();
  while (!(await namedPin.isVisible())) await markers.filter({ hasText: /^\d+$/ }).first().click();
  await namedPin.click();
}
