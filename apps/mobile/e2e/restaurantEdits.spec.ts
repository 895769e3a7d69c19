import type { Page } from '@playwright/test';

import { confirmDialog, getButton, getField } from './support/account';
import { callApi, createGroup, saveRestaurant, type TestRestaurant } from './support/api';
import { createTwoMemberGroup } from './support/chat';
import { getVisibleText, LINKS, listRestaurants } from './support/detail';
import { getToast, openGroup } from './support/groups';
import { FORNO, getRow, KOHARU, savePlace } from './support/restaurantList';
import { expect, test as base } from './support/test';

const test = base.extend({
  /** Mei has the list open. She has saved Koharu, with the tag `cheap`. */
  scenario: async ({ openApp }, provide) => {
    const { mei, kenji, group } = await createTwoMemberGroup();
    const restaurant = await saveRestaurant(mei, group, KOHARU, { tags: ['cheap'] });
    const phone = await openApp(mei);
    await openGroup(phone.page, group);
    await provide({ mei, kenji, group, restaurant, phone, page: phone.page });
  },
});

function getPath({ groupId, id }: TestRestaurant): string {
  return `/groups/${groupId}/restaurants/${id}`;
}

async function chooseDetailAction(page: Page, label: string): Promise<void> {
  await getRow(page, KOHARU).click();
  await getButton(page, 'More').click();
  await confirmDialog(page, label);
}

async function removeKoharu(page: Page): Promise<void> {
  await chooseDetailAction(page, 'Remove');
  await page
    .getByRole('dialog', { name: `Remove ${KOHARU}?` })
    .getByRole('button', { name: 'Remove' })
    .click();
}

async function addTypedTags(page: Page, text: string): Promise<void> {
  await getButton(page, 'New tag').click();
  await getField(page, 'New tag').fill(text);
  await getField(page, 'New tag').press('Enter');
  await getButton(page, 'Save').click();
  await expect(getToast(page, 'Tags saved')).toBeVisible();
}

test('a likely duplicate is saved as a different place', async ({ scenario }) => {
  const { mei, group, phone, page } = scenario;
  phone.allowNetworkErrors();
  await getButton(page, 'Add restaurant').click();
  await getButton(page, 'Add it yourself').click();
  await getField(page, 'Name').fill('Menya Koharu');
  await getButton(page, `Save to ${group.name}`).click();
  await confirmDialog(page, "It's a different place");
  await expect(getToast(page, 'Saved Menya Koharu')).toBeVisible();
  expect(await listRestaurants(mei, group)).toHaveLength(2);
});

test("another place's link drops the typed note", async ({ scenario: { page } }) => {
  await getButton(page, 'Add restaurant').click();
  await getField(page, 'Map link').fill(LINKS.withoutName);
  await getField(page, 'Your note').fill('Taiyaki stall');
  await getField(page, 'Map link').fill(LINKS.withoutCoordinates);
  await expect(getVisibleText(page, 'Cantina Lucciola').first()).toBeVisible();
  await expect(getField(page, 'Your note')).toHaveValue('');
});

test('renaming clears the translated name in the form', async ({ scenario: { page } }) => {
  await chooseDetailAction(page, 'Edit');
  await expect(getField(page, 'English name')).toHaveValue('Menya Koharu');
  await getField(page, 'Name').fill('大黒');
  await expect(getField(page, 'English name')).toHaveValue('');
});

test('the saver edits the area', async ({ scenario: { page } }) => {
  await chooseDetailAction(page, 'Edit');
  await getField(page, 'Area').fill('Daikanyama');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(getRow(page, KOHARU)).toContainText('Daikanyama');
});

test("saving tags keeps another member's new tag", async ({ scenario }) => {
  const { mei, kenji, group, restaurant, page } = scenario;
  await getRow(page, KOHARU).click();
  await getButton(page, 'Edit tags').click();
  await callApi(kenji, 'PATCH', getPath(restaurant), { tags: ['cheap', 'Rooftop'] });
  await addTypedTags(page, 'Counter');
  expect((await listRestaurants(mei, group))[0]?.tags).toEqual(['cheap', 'Rooftop', 'Counter']);
});

test('a comma separates typed tags', async ({ scenario: { mei, group, page } }) => {
  await getRow(page, KOHARU).click();
  await getButton(page, 'Edit tags').click();
  await addTypedTags(page, 'Late night, Counter seats、Spicy');
  const [{ tags } = { tags: [] }] = await listRestaurants(mei, group);
  expect(tags).toEqual(['cheap', 'late_night', 'Counter seats', 'spicy']);
});

test("Undo keeps another member's visit of the same day", async ({ scenario }) => {
  const { mei, kenji, group, restaurant, page } = scenario;
  await getRow(page, KOHARU).click();
  await getButton(page, 'We went here').click();
  await expect(getToast(page, 'Visit recorded')).toBeVisible();
  const visitedOn = (await listRestaurants(mei, group))[0]?.lastVisitedOn;
  await callApi(kenji, 'PUT', `${getPath(restaurant)}/visits/${visitedOn}`);
  const undoResponse = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await getButton(page, 'Undo').click();
  expect(await (await undoResponse).json()).toMatchObject({ lastVisitedOn: visitedOn });
});

test('a failed Undo of a removal can be retried', async ({ scenario }) => {
  const { restaurant, phone, page } = scenario;
  const restoreRequests = await phone.failRequests(`POST ${getPath(restaurant)}/restore`);
  await removeKoharu(page);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(getRow(page, KOHARU)).toBeVisible();
});

test('the last removed place is restored from Removed places', async ({ scenario: { page } }) => {
  await removeKoharu(page);
  await getButton(page, 'Removed places').click();
  await getButton(page, `Restore ${KOHARU}`).click();
  await expect(getVisibleText(page, 'Nothing removed')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRow(page, KOHARU)).toBeVisible();
});

test('Add covers no row', async ({ scenario: { mei, group, page } }) => {
  for (let index = 0; index < 12; index++) await savePlace(mei, group, { name: `Diner ${index}` });
  await expect(getRow(page, 'Diner 11')).toBeVisible();
  const coveredLabels = await getButton(page, 'Add restaurant').evaluate((button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    const elements = document.elementsFromPoint(x + width / 2, y + height / 2);
    return elements.flatMap(({ ariaLabel }) => (ariaLabel?.startsWith('Diner') ? ariaLabel : []));
  });
  expect(coveredLabels).toEqual([]);
});

test('Saved merges a place that another group typed by name', async ({ scenario }) => {
  const { mei, group, page } = scenario;
  await saveRestaurant(mei, group, FORNO);
  await savePlace(mei, await createGroup(mei), { name: FORNO });
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(getRow(page, FORNO)).toHaveText([/2 groups/]);
});
