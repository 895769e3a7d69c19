import type { Page } from '@playwright/test';

import { getButton, getField } from './support/account';
import { createGroup, createUser, saveRestaurant, type TestGroup } from './support/api';
import { getPlaceRow, getVisibleText, LINKS, listRestaurants, saveLink } from './support/detail';
import { getToast, openGroup, pressDialogButton } from './support/groups';
import { expect, test as base } from './support/test';

const test = base.extend({
  /** Mei has Add restaurant open in a Tokyo group that she shares with Kenji. */
  scenario: async ({ openApp }, provide) => {
    const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
    const group = await createGroup(mei, { members: [kenji] });
    const phone = await openApp(mei);
    await openAddRestaurant(phone.page, group);
    const save = () => getButton(phone.page, `Save to ${group.name}`).click();
    await provide({ mei, kenji, group, phone, page: phone.page, save });
  },
});

async function openAddRestaurant(page: Page, group: TestGroup) {
  await openGroup(page, group);
  await getButton(page, 'Add restaurant').click();
}

async function searchFor(page: Page, query: string) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await getField(page, 'Name or cuisine').fill(query);
}

test('acceptance check 4: a saved link appears under the city', async ({ scenario }) => {
  const { page, save } = scenario;
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  await save();
  await expect(getPlaceRow(page, '麺屋 こはる')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(getVisibleText(page, 'Tokyo').first()).toBeVisible();
  await expect(getPlaceRow(page, '麺屋 こはる')).toBeVisible();
});

test('acceptance check 5: the same link is not saved twice', async ({ scenario }) => {
  const { mei, kenji, group, page, save } = scenario;
  await saveLink(kenji, group, LINKS.inCatalog);
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  scenario.phone.allowNetworkErrors();
  await save();
  const alert = page.getByRole('dialog', { name: 'Already saved in this group' });
  await expect(alert).toContainText(/Kenji added 麺屋 こはる on \w+ \d+\./);
  expect(await listRestaurants(mei, group)).toHaveLength(1);
  await getButton(page, 'Open it').click();
  await expect(getVisibleText(page, 'Saved by Kenji')).toBeVisible();
});

test('Paste reads a whole share text from the clipboard', async ({ scenario: { page } }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const text = `喫茶 ひばり\n03-0000-0000\n東京都渋谷区恵比寿1-2-3\nhttps://tabelog.com/tokyo/A1303/A130302/13000001/`;
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await getButton(page, 'Paste').click();
  await expect(page.getByRole('heading', { name: '喫茶 ひばり' })).toBeVisible();
});

test('a search result saves with its note and tags', async ({ scenario }) => {
  const { mei, group, page, save } = scenario;
  await searchFor(page, 'daikoku');
  await getPlaceRow(page, 'らーめん 大黒 · Ramen Daikoku · Ramen · Shibuya').click();
  await getField(page, 'Your note').fill('Extra noodles');
  await getButton(page, 'Cheap').click();
  await getButton(page, 'New tag').click();
  await getField(page, 'New tag').fill(' Counter ');
  await pressDialogButton(page, 'New tag', 'Add');
  await save();
  await expect(getToast(page, 'Saved らーめん 大黒')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([
    { name: 'らーめん 大黒', note: 'Extra noodles', tags: ['cheap', 'Counter'] },
  ]);
});

test('Add another opens an empty form after a save', async ({ scenario: { page, save } }) => {
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  await save();
  await getButton(page, 'Add another').click();
  await expect(getField(page, 'Map link')).toBeEmpty();
});

test('search marks a saved place', async ({ openApp }) => {
  const mei = await createUser();
  const group = await createGroup(mei);
  await saveRestaurant(mei, group, 'らーめん 大黒');
  const { page } = await openApp(mei);
  await openAddRestaurant(page, group);
  await searchFor(page, 'ramen');
  await expect(page.getByRole('button', { name: / · Saved$/ })).toHaveText(/^らーめん 大黒/);
});

test('a late search response does not replace a newer one', async ({ scenario: { page } }) => {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const stalePattern = /places\?query=sushi$/;
  await page.route(stalePattern, (route) => released.then(() => route.fallback()));
  await Promise.all([page.waitForRequest(stalePattern), searchFor(page, 'sushi')]);
  await getField(page, 'Name or cuisine').fill('pizza');
  await expect(getPlaceRow(page, 'Forno Piccolo')).toBeVisible();

  const staleRequest = page.waitForEvent('requestfinished', (request) =>
    stalePattern.test(request.url()),
  );
  release();
  await staleRequest;
  await getPlaceRow(page, 'Forno Piccolo').click();
  await expect(page.getByRole('heading', { name: 'Forno Piccolo' })).toBeVisible();
});

test('a link pasted into Search resolves', async ({ scenario: { page } }) => {
  await searchFor(page, LINKS.inCatalog);
  await expect(page.getByRole('heading', { name: '麺屋 こはる' })).toBeVisible();
});

test('a city without a catalog offers a link and manual entry', async ({ openApp }) => {
  const mei = await createUser();
  const group = await createGroup(mei, { city: 'Lisbon' });
  const { page } = await openApp(mei);
  await openAddRestaurant(page, group);
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(getVisibleText(page, "Search doesn't cover Lisbon yet")).toBeVisible();
  await expect(getButton(page, 'Add it yourself')).toBeVisible();
  await expect(getButton(page, 'Paste a map link')).toBeVisible();
});

test('an unreadable link offers Search and manual entry, and no retry', async ({ scenario }) => {
  const { phone, page } = scenario;
  phone.allowNetworkErrors();
  await getField(page, 'Map link').fill(LINKS.route);
  await expect(page.getByRole('alert')).toHaveText("Couldn't read this link.");
  await expect(getButton(page, 'Retry')).toBeHidden();
  await expect(getButton(page, 'Add it yourself')).toBeVisible();
  await getButton(page, 'Search by name').click();
  await expect(getField(page, 'Name or cuisine')).toBeFocused();
});

test('a link lookup can be retried after a network failure', async ({ scenario }) => {
  const { phone, page } = scenario;
  phone.allowNetworkErrors();
  const restore = await phone.failRequests('POST /groups/*/places/resolve-link');
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  await expect(page.getByRole('alert')).toContainText("Couldn't reach Forkroll");
  await restore();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: '麺屋 こはる' })).toBeVisible();
});

test('a link without coordinates saves without a pin', async ({ scenario }) => {
  const { mei, group, page, save } = scenario;
  await getField(page, 'Map link').fill(LINKS.withoutCoordinates);
  await expect(getVisibleText(page, 'No pin yet')).toBeVisible();
  await save();
  await expect(getPlaceRow(page, 'Cantina Lucciola')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([{ lat: null, lng: null }]);
});

test('a link without a name asks for one and keeps its pin', async ({ scenario }) => {
  const { mei, group, page, save } = scenario;
  await getField(page, 'Map link').fill(LINKS.withoutName);
  await save();
  await expect(getVisibleText(page, 'Fill this in.')).toBeVisible();
  await getField(page, 'Name').fill('Night Stall');
  await save();
  await expect(getPlaceRow(page, 'Night Stall')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([{ lat: 35.6601, lng: 139.7303 }]);
});

test("the preview points out a place far from the group's city", async ({ scenario: { page } }) => {
  await getField(page, 'Map link').fill(LINKS.inShanghai);
  await expect(page.getByRole('alert')).toHaveText(/^This place is about 17\d\d km from Tokyo\.$/);
});

test('manual entry saves the query as the name, with an address and a pin', async ({
  scenario: { mei, group, page, save },
}) => {
  await searchFor(page, 'Qwxz Diner Qwxz');
  await getButton(page, 'Add it yourself').click();
  await getField(page, 'Address').fill('9 Back Street');
  await getButton(page, 'Set the pin').click();
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Use this spot').click();
  await save();
  await expect(getPlaceRow(page, 'Qwxz Diner Qwxz')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([
    { address: '9 Back Street', lat: 35.658, lng: 139.7016 },
  ]);
});

test('typed text survives a failed save', async ({ scenario }) => {
  const { mei, group, phone, page, save } = scenario;
  phone.allowNetworkErrors();
  await getButton(page, 'Add it yourself').click();
  await getField(page, 'Name').fill('Night Stall');
  await getField(page, 'Your note').fill('Cash only');
  const restore = await phone.failRequests('POST /groups/*/restaurants');
  await save();
  await expect(page.getByRole('alert')).toContainText("Couldn't reach Forkroll");
  await restore();
  await save();
  await expect(getPlaceRow(page, 'Night Stall')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([{ note: 'Cash only' }]);
});

test('a typed note survives a change of the link', async ({ scenario: { page } }) => {
  await getField(page, 'Map link').fill(LINKS.withoutCoordinates);
  await getField(page, 'Your note').fill('Cash only');
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  await expect(page.getByRole('heading', { name: '麺屋 こはる' })).toBeVisible();
  await expect(getField(page, 'Your note')).toHaveValue('Cash only');
});

test('a discarded note does not carry over to the next result', async ({ scenario: { page } }) => {
  await searchFor(page, 'ramen');
  await getPlaceRow(page, 'らーめん 大黒').click();
  await getField(page, 'Your note').fill('Cash only');
  await getButton(page, 'Back').click();
  await pressDialogButton(page, 'Discard your changes?', 'Discard');
  await getPlaceRow(page, 'Vegan Ramen Mori').click();
  await expect(getField(page, 'Your note')).toBeEmpty();
});
