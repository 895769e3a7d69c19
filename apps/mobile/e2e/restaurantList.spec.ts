import { callApi, createGroup, createUser, saveRestaurant, sendMessage } from './support/api';
import { setReview } from './support/detail';
import { closeFilterSheet, getSheetChip, openFilterSheet } from './support/filters';
import { openGroup } from './support/groups';
import {
  createGroupWithRestaurants,
  FORNO,
  getRow,
  getRowNames,
  KOHARU,
  savePlace,
  SHIOSAI,
  swipeRow,
} from './support/restaurantList';
import { expect, test } from './support/test';

test("a row shows the name, the area, the average rating and the user's note", async ({
  openApp,
}) => {
  const { mei, kenji, group, koharu } = await createGroupWithRestaurants();
  await setReview(mei, koharu, 4);
  await setReview(kenji, koharu, 5);
  const { page } = await openApp(mei);
  await openGroup(page, group);

  for (const text of [KOHARU, koharu.area, '4.5', 'The yuzu one']) {
    await expect(getRow(page, KOHARU)).toContainText(text);
  }
});

test('search finds a restaurant by the private note, in any width and case', async ({
  openApp,
}) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await page.getByRole('textbox', { name: 'Search restaurants' }).fill('ＹＵＺＵ');

  await expect.poll(() => getRowNames(page)).toEqual([KOHARU]);
});

test("a distant place without an area is not labelled with the group's city", async ({
  openApp,
}) => {
  const { mei, group } = await createGroupWithRestaurants();
  await savePlace(mei, group, { name: 'Canal Bakery', lat: 34.69, lng: 135.5 });
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await expect(getRow(page, 'Canal Bakery')).not.toContainText('Tokyo');
});

test('the list survives fast typing on a slow phone', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await page.getByRole('textbox', { name: 'Search restaurants' }).click();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 10 });

  // A key must arrive while the list renders the previous query, so several intervals are tried.
  for (const delay of [0, 10, 20, 40, 80]) {
    await page.keyboard.type('fo', { delay });
    await page.keyboard.press('Backspace', { delay });
    await page.keyboard.press('Backspace', { delay });
  }
  await page.keyboard.type('forno');

  await expect.poll(() => getRowNames(page)).toEqual([FORNO]);
});

test('a search without a match offers the whole list again', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await page.getByRole('textbox', { name: 'Search restaurants' }).fill('haggis');
  await page.getByRole('button', { name: 'Show all places' }).click();

  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI, FORNO, KOHARU]);
});

test('a search without a match offers to add a restaurant', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await page.getByRole('textbox', { name: 'Search restaurants' }).fill('haggis');
  await expect(page.getByText('No matches')).toBeVisible();
  await page.getByRole('button', { name: 'Add restaurant' }).click();

  await expect(page.getByRole('heading', { name: 'Add restaurant' })).toBeVisible();
});

test('the list sorts by rating, by name and by newest', async ({ openApp }) => {
  const { mei, group, koharu, forno } = await createGroupWithRestaurants();
  await setReview(mei, koharu, 5);
  await setReview(mei, forno, 3);
  const { page } = await openApp(mei);
  await openGroup(page, group);

  for (const [sortOrder, expectedNames] of [
    ['Rating', [KOHARU, FORNO, SHIOSAI]],
    ['Name', [FORNO, SHIOSAI, KOHARU]],
    ['Newest', [SHIOSAI, FORNO, KOHARU]],
  ] as const) {
    await openFilterSheet(page);
    await getSheetChip(page, 'Sort by', sortOrder).click();
    await closeFilterSheet(page);
    await expect.poll(() => getRowNames(page)).toEqual(expectedNames);
  }
});

test('a note written after a swipe shows on the row', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await swipeRow(page, FORNO);
  await page.getByRole('button', { name: 'Note', exact: true }).click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Ask for the terrace');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getRow(page, FORNO)).toContainText('Ask for the terrace');
});

test("another group's notification does not discard a typed note", async ({ openApp }) => {
  const { mei, kenji, group } = await createGroupWithRestaurants();
  const otherGroup = await createGroup(kenji, { members: [mei] });
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group);
  await swipeRow(page, FORNO);
  await page.getByRole('button', { name: 'Note', exact: true }).click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Ask for the terrace');

  await sendMessage(kenji, otherGroup, 'Where are you?');
  await phone.pressNotification('Where are you?');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Your note' })).toHaveValue('Ask for the terrace');
});

test('Undo restores a removed restaurant to its position, with its note', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await swipeRow(page, KOHARU);
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI, FORNO]);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI, FORNO, KOHARU]);
  await expect(getRow(page, KOHARU)).toContainText('The yuzu one');
});

test('another member’s save and removal appear live', async ({ openApp }) => {
  const { mei, kenji, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await expect(getRow(page, SHIOSAI)).toBeVisible();

  const { id } = await saveRestaurant(kenji, group, 'Green Table');
  await expect(getRow(page, 'Green Table')).toBeInViewport();

  await callApi(kenji, 'DELETE', `/groups/${group.id}/restaurants/${id}`);
  await expect(getRow(page, 'Green Table')).toBeHidden();
});

test('a pin on the map opens a card that leads to the restaurant', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByRole('button', { name: SHIOSAI, exact: true }).click();
  await getRow(page, SHIOSAI).click();

  await expect(page.getByRole('heading', { name: SHIOSAI })).toBeVisible();
});

test('a cluster of places in one building opens a card for each', async ({ openApp }) => {
  const mei = await createUser();
  const group = await createGroup(mei);
  const names = ['Basement Bar', 'Rooftop Grill'];
  for (const name of names) await savePlace(mei, group, { name, lat: 35.72, lng: 139.8 });
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByRole('button', { name: '2 places', exact: true }).click();

  await expect.poll(async () => (await getRowNames(page)).sort()).toEqual(names);
});

test('the map says how many places have no pin', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  await savePlace(mei, group, { name: 'Pop-up Tacos' });
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await page.getByRole('button', { name: 'Show map' }).click();

  await expect(page.getByText('1 place has no pin')).toBeVisible();
});

test('a device without a map has no map button', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei, { device: { isMapAvailable: false } });
  await openGroup(page, group);

  await expect(getRow(page, SHIOSAI)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show map' })).toBeHidden();
});

test('a long list mounts only the rows near the screen', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  for (let index = 0; index < 60; index++) await savePlace(mei, group, { name: `Stall ${index}` });
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await expect(getRow(page, 'Stall 59')).toBeVisible();
  expect((await getRowNames(page)).length).toBeLessThan(30);
});
