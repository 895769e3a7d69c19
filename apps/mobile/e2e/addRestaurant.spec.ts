import type { Page } from '@playwright/test';

import { getButton, getField } from './support/account';
import { createGroup, createUser, saveRestaurant, type TestGroup } from './support/api';
import { createTwoMemberGroup } from './support/chat';
import { getPlaceRow, getVisibleText, LINKS, listRestaurants, saveLink } from './support/detail';
import { getToast, openGroup, pressDialogButton } from './support/groups';
import { expect, test as base } from './support/test';

const test = base.extend({
  /** Mei has Add restaurant open in a Tokyo group that she shares with Kenji. */
  scenario: async ({ openApp }, provide) => {
    const { mei, kenji, group } = await createTwoMemberGroup();
    const phone = await openApp(mei);
    await openAddRestaurant(phone.page, group);
    const pressSave = () => getButton(phone.page, `Save to ${group.name}`).click();
    await provide({ mei, kenji, group, phone, page: phone.page, pressSave });
  },
});

async function openAddRestaurant(page: Page, group: TestGroup) {
  await openGroup(page, group);
  await getButton(page, 'Add restaurant').click();
}

async function searchPlaces(page: Page, query: string) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await getField(page, 'Name or cuisine').fill(query);
}

test('acceptance check 4: a saved link appears under the city', async ({ scenario }) => {
  const { page, pressSave } = scenario;
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  await pressSave();
  await expect(getPlaceRow(page, '麺屋 こはる')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(getVisibleText(page, 'Tokyo').first()).toBeVisible();
  await expect(getPlaceRow(page, '麺屋 こはる')).toBeVisible();
});

test('acceptance check 5: the same link is not saved twice', async ({ scenario }) => {
  const { mei, kenji, group, page, pressSave } = scenario;
  await saveLink(kenji, group, LINKS.inCatalog);
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  scenario.phone.allowNetworkErrors();
  await pressSave();
  const alert = page.getByRole('dialog', { name: 'Already saved in this group' });
  await expect(alert).toContainText(/Kenji added 麺屋 こはる on \w+ \d+\./);
  expect(await listRestaurants(mei, group)).toHaveLength(1);
  await getButton(page, 'Open it').click();
  await expect(getVisibleText(page, 'Saved by Kenji')).toBeVisible();
});

test('the preview shows the name, the address and a pin', async ({ scenario: { page } }) => {
  await searchPlaces(page, 'forno');
  await getPlaceRow(page, 'Forno Piccolo').click();
  await expect(page.getByRole('heading', { name: 'Forno Piccolo' })).toBeVisible();
  await expect(getVisibleText(page, '2-17-9 Nakameguro, Meguro')).toBeVisible();
  await expect(
    page.getByTestId('fake-map').getByRole('img', { name: 'Forno Piccolo' }),
  ).toBeVisible();
});

test('saving offline is refused', async ({ scenario: { mei, group, phone, page, pressSave } }) => {
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  await expect(page.getByRole('heading', { name: '麺屋 こはる' })).toBeVisible();
  await phone.goOffline();
  await pressSave();
  // One is the banner, and the other is the form's error.
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toHaveCount(2);
  expect(await listRestaurants(mei, group)).toEqual([]);
});

test('Paste reads a whole share text from the clipboard', async ({ scenario: { page } }) => {
  const text = `喫茶 ひばり\n03-0000-0000\n東京都渋谷区恵比寿1-2-3\nhttps://tabelog.com/tokyo/A1303/A130302/13000001/`;
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await getButton(page, 'Paste').click();
  await expect(page.getByRole('heading', { name: '喫茶 ひばり' })).toBeVisible();
});

test('a search result saves with its note and tags', async ({ scenario }) => {
  const { mei, group, page, pressSave } = scenario;
  await searchPlaces(page, 'daikoku');
  await getPlaceRow(page, 'らーめん 大黒 · Ramen Daikoku · Ramen · Shibuya').click();
  await getField(page, 'Your note').fill('Extra noodles');
  await getButton(page, 'Cheap').click();
  await getButton(page, 'New tag').click();
  await getField(page, 'New tag').fill(' Counter ');
  await pressDialogButton(page, 'New tag', 'Add');
  await pressSave();
  await expect(getToast(page, 'Saved らーめん 大黒')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([
    { name: 'らーめん 大黒', note: 'Extra noodles', tags: ['cheap', 'Counter'] },
  ]);
});

test('Add another opens an empty form after a save', async ({ scenario: { page, pressSave } }) => {
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  await pressSave();
  await getButton(page, 'Add another').click();
  await expect(getField(page, 'Map link')).toBeEmpty();
});

test('search marks a saved place', async ({ openApp }) => {
  const mei = await createUser();
  const group = await createGroup(mei);
  await saveRestaurant(mei, group, 'らーめん 大黒');
  const { page } = await openApp(mei);
  await openAddRestaurant(page, group);
  await searchPlaces(page, 'ramen');
  await expect(page.getByRole('button', { name: / · Saved$/ })).toHaveAccessibleName(
    /^らーめん 大黒/,
  );
});

test('a late search response does not replace a newer one', async ({ scenario: { page } }) => {
  let releaseRequest!: () => void;
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  const stalePattern = /places\?query=sushi$/;
  await page.route(stalePattern, (route) => released.then(() => route.fallback()));
  await Promise.all([page.waitForRequest(stalePattern), searchPlaces(page, 'sushi')]);
  await getField(page, 'Name or cuisine').fill('pizza');
  await expect(getPlaceRow(page, 'Forno Piccolo')).toBeVisible();

  const staleRequest = page.waitForEvent('requestfinished', (request) =>
    stalePattern.test(request.url()),
  );
  releaseRequest();
  await staleRequest;
  await getPlaceRow(page, 'Forno Piccolo').click();
  await expect(page.getByRole('heading', { name: 'Forno Piccolo' })).toBeVisible();
});

test('a link pasted into Search resolves', async ({ scenario: { page } }) => {
  await searchPlaces(page, LINKS.inCatalog);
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

test('a name typed into the link field carries over to Search', async ({ scenario }) => {
  const { phone, page } = scenario;
  phone.allowNetworkErrors();
  await getField(page, 'Map link').fill('Forno');
  await getButton(page, 'Search by name').click();
  await expect(getField(page, 'Name or cuisine')).toHaveValue('Forno');
});

test('a link lookup can be retried after a network failure', async ({ scenario }) => {
  const { phone, page } = scenario;
  const restoreRequests = await phone.failRequests('POST /groups/*/places/resolve-link');
  await getField(page, 'Map link').fill(LINKS.inCatalog);
  await expect(page.getByRole('alert')).toContainText("Couldn't reach Forkroll");
  await restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: '麺屋 こはる' })).toBeVisible();
});

test('a link without coordinates saves without a pin', async ({ scenario }) => {
  const { mei, group, page, pressSave } = scenario;
  await getField(page, 'Map link').fill(LINKS.withoutCoordinates);
  await expect(getVisibleText(page, 'No pin yet')).toBeVisible();
  await pressSave();
  await expect(getPlaceRow(page, 'Cantina Lucciola')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([{ lat: null, lng: null }]);
});

test('a link without a name asks for one and keeps its pin', async ({ scenario }) => {
  const { mei, group, page, pressSave } = scenario;
  await getField(page, 'Map link').fill(LINKS.withoutName);
  await pressSave();
  await expect(getVisibleText(page, 'Fill this in.')).toBeVisible();
  await getField(page, 'Name').fill('Night Stall');
  await pressSave();
  await expect(getPlaceRow(page, 'Night Stall')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([{ lat: 35.6601, lng: 139.7303 }]);
});

test("the preview points out a place far from the group's city", async ({ scenario: { page } }) => {
  await getField(page, 'Map link').fill(LINKS.inShanghai);
  await expect(page.getByRole('alert')).toHaveText(/^This place is about 17\d\d km from Tokyo\.$/);
});

test('manual entry saves the query as the name, with an address and a pin', async ({
  scenario: { mei, group, page, pressSave },
}) => {
  await searchPlaces(page, 'Qwxz Diner Qwxz');
  await getButton(page, 'Add it yourself').click();
  await getField(page, 'Address').fill('9 Back Street');
  await getButton(page, 'Set the pin').click();
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Use this spot').click();
  await pressSave();
  await expect(getPlaceRow(page, 'Qwxz Diner Qwxz')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([
    { address: '9 Back Street', lat: 35.658, lng: 139.7016 },
  ]);
});

test('typed text survives a failed save', async ({ scenario }) => {
  const { mei, group, phone, page, pressSave } = scenario;
  await getButton(page, 'Add it yourself').click();
  await getField(page, 'Name').fill('Night Stall');
  await getField(page, 'Your note').fill('Cash only');
  const restoreRequests = await phone.failRequests('POST /groups/*/restaurants');
  await pressSave();
  await expect(page.getByRole('alert')).toContainText("Couldn't reach Forkroll");
  await restoreRequests();
  await pressSave();
  await expect(getPlaceRow(page, 'Night Stall')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([{ note: 'Cash only' }]);
});

test('a typed note survives another link to the same place', async ({ scenario: { page } }) => {
  await getField(page, 'Map link').fill(LINKS.withoutCoordinates);
  await getField(page, 'Your note').fill('Cash only');
  await getField(page, 'Map link').fill(LINKS.withoutCoordinates.replace('Cantina', 'Osteria'));
  await expect(page.getByRole('heading', { name: 'Osteria Lucciola' })).toBeVisible();
  await expect(getField(page, 'Your note')).toHaveValue('Cash only');
});

test('a discarded note does not carry over to the next result', async ({ scenario: { page } }) => {
  await searchPlaces(page, 'ramen');
  await getPlaceRow(page, 'らーめん 大黒').click();
  await getField(page, 'Your note').fill('Cash only');
  await getButton(page, 'Back').click();
  await pressDialogButton(page, 'Discard your changes?', 'Discard');
  await getPlaceRow(page, 'Vegan Ramen Mori').click();
  await expect(getField(page, 'Your note')).toBeEmpty();
});

test('search lists every branch of a chain, the nearest first', async ({ scenario: { page } }) => {
  await searchPlaces(page, 'hidamari');
  await getButton(page, 'Show more').click();
  await expect(getPlaceRow(page, 'ひだまり茶房')).toHaveCount(24);
  await expect(getPlaceRow(page, 'ひだまり茶房').first()).toContainText('Shibuya Station');
});

test('search sends only a coarse position, in a header', async ({ scenario: { page } }) => {
  const searchRequest = page.waitForRequest(/places\?query=hidamari$/);
  await searchPlaces(page, 'hidamari');
  expect(await (await searchRequest).headerValue('Coarse-Position')).toBe('35.66,139.70');
});

test('a suggestion gives a link the pin of a catalog place', async ({ scenario }) => {
  const { mei, group, page, pressSave } = scenario;
  await getField(page, 'Map link').fill(LINKS.nearNamesake);
  await getPlaceRow(page, 'Forno Piccolo').click();
  await pressSave();
  await expect(getToast(page, 'Saved Forno Piccolo')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([
    { lat: 35.64624, sourceUrl: LINKS.nearNamesake },
  ]);
});
