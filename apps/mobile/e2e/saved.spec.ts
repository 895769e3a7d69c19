import type { Page } from '@playwright/test';

import { createGroup, saveRestaurant } from './support/api';
import { blockSocket } from './support/chat';
import {
  createGroupWithRestaurants,
  FORNO,
  getRow,
  getRowNames,
  KOHARU,
  SHIOSAI,
} from './support/restaurantList';
import { expect, test } from './support/test';

const HOTPOT = '巷口老火锅';

/** Koharu is saved in both Tokyo groups, and Mei has a note only in the first. */
async function createGroupsInTwoCities() {
  const { mei, kenji, group } = await createGroupWithRestaurants();
  const officeGroup = await createGroup(mei, { name: 'Office Lunch' });
  const shanghaiGroup = await createGroup(mei, { city: 'Shanghai' });
  await saveRestaurant(mei, officeGroup, KOHARU);
  await saveRestaurant(mei, shanghaiGroup, HOTPOT);
  return { mei, kenji, group, shanghaiGroup };
}

function openSavedTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Saved' }).click();
}

test('Saved lists each place once, under the city of its group', async ({ openApp }) => {
  const { mei } = await createGroupsInTwoCities();
  const { page } = await openApp(mei);
  await openSavedTab(page);

  await expect(page.getByRole('button', { name: 'Tokyo 3', pressed: true })).toBeVisible();
  await expect.poll(() => getRowNames(page)).toEqual([KOHARU, SHIOSAI, FORNO]);

  await page.getByRole('button', { name: 'Shanghai 1' }).click();
  await expect.poll(() => getRowNames(page)).toEqual([HOTPOT]);
});

test('a place saved in two groups opens in the chosen one', async ({ openApp }) => {
  const { mei, group } = await createGroupsInTwoCities();
  const { page } = await openApp(mei);
  await openSavedTab(page);
  await expect(getRow(page, KOHARU)).toContainText('in 2 groups');

  await getRow(page, KOHARU).click();
  await page.getByRole('dialog').getByRole('button', { name: group.name }).click();

  await expect(page.getByRole('heading', { name: KOHARU })).toBeVisible();
  await expect(page.getByRole('button', { name: /The yuzu one/ })).toBeVisible();
});

test('the map preview expands, and a pin opens its card', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openSavedTab(page);

  await page.getByRole('button', { name: 'Expand map' }).click();
  await page.getByRole('button', { name: SHIOSAI, exact: true }).click();

  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI]);
  await expect(getRow(page, SHIOSAI)).toContainText(group.name);
});

test('another member’s save appears live in Saved', async ({ openApp }) => {
  const { mei, kenji, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openSavedTab(page);
  await expect(getRow(page, SHIOSAI)).toBeVisible();

  await saveRestaurant(kenji, group, 'Green Table');

  await expect(getRow(page, 'Green Table')).toBeVisible();
});

test('Saved reports a list that failed and loads it on Retry', async ({ openApp }) => {
  const { mei, shanghaiGroup } = await createGroupsInTwoCities();
  let restoreRequests;
  const phone = await openApp(mei, {
    beforeLaunch: async (phone) => {
      // The refetch after a connection would otherwise load the list before Retry does.
      await blockSocket(phone);
      restoreRequests = await phone.failRequests(`GET /groups/${shanghaiGroup.id}/restaurants`);
    },
  });
  const { page } = phone;
  await openSavedTab(page);
  await expect(page.getByRole('alert')).toContainText("couldn't be loaded");

  await restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: 'Shanghai 1' })).toBeVisible();
});
