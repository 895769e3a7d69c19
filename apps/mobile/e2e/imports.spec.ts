import type { Page } from '@playwright/test';

import { confirmDialog, getButton, getField } from './support/account';
import { createGroup, saveRestaurant, sendMessage } from './support/api';
import { createTwoMemberGroup } from './support/chat';
import { getVisibleText, listRestaurants } from './support/detail';
import { getToast, openGroup } from './support/groups';
import {
  buildTakeoutList,
  chooseFile,
  DROPPED_PIN_ROW,
  LIST_LINK,
  TAKEOUT_ARCHIVE,
} from './support/imports';
import { waitForConnection } from './support/realtime';
import {
  createGroupWithRestaurants,
  FORNO,
  getRow,
  getRowNames,
  KOHARU,
} from './support/restaurantList';
import { expect, test as base } from './support/test';

const test = base.extend({
  /** Mei has the empty list open, in a group that she shares with Kenji. */
  scenario: async ({ openApp }, provide) => {
    const { mei, kenji, group } = await createTwoMemberGroup();
    const phone = await openApp(mei);
    await openGroup(phone.page, group);
    await provide({ mei, kenji, group, phone, page: phone.page });
  },
});

async function previewFile(page: Page): Promise<void> {
  await getButton(page, 'Import a list').click();
  await getButton(page, 'Choose a file').click();
}

async function previewLines(page: Page, text: string): Promise<void> {
  await getButton(page, 'Import a list').last().click();
  await getField(page, 'Or paste names and links').fill(text);
  await getButton(page, 'Continue').click();
}

async function chooseListOption(page: Page, label: string): Promise<void> {
  await getButton(page, 'List options').click();
  await confirmDialog(page, label);
}

test('three taps import 150 places, with one card and one notification', async ({
  scenario: { mei, kenji, group, phone, page },
  openApp,
}) => {
  const kenjiPhone = await openApp(kenji);
  await waitForConnection(kenjiPhone);
  const names = Array.from({ length: 150 }, (_, index) => `Diner ${index}`);
  await chooseFile(phone, 'Tokyo food.csv', buildTakeoutList(names));

  await getButton(page, 'Import a list').click();
  await getButton(page, 'Choose a file').click();
  await getButton(page, 'Save 150 places').click();

  await expect(page.getByPlaceholder('Search 150 places')).toBeVisible();
  // The worker delivers in order, so every notification of the import precedes this one.
  await sendMessage(mei, group, 'Done');
  await kenjiPhone.waitForNotification('Done');
  const { notifications } = await kenjiPhone.getDeviceState();
  expect(notifications.map(({ body }) => body).filter((body) => !body.includes('Done'))).toEqual([
    'Mei added 150 places',
  ]);
  await openGroup(kenjiPhone.page, group, 'Chat');
  await expect(kenjiPhone.page.getByRole('button', { name: /Diner \d/ })).toHaveText([
    /Mei added 150 places/,
  ]);
});

test('a dropped pin is saved under the typed name, with its note', async ({ scenario }) => {
  const { mei, group, phone, page } = scenario;
  await chooseFile(phone, 'Pins.csv', buildTakeoutList([], [DROPPED_PIN_ROW]));
  await previewFile(page);
  await page.getByRole('button', { name: 'Name this place' }).click();
  await getField(page, 'Name').fill('Taiyaki Wakaba');
  await confirmDialog(page, 'Save');
  await getButton(page, 'Save 1 place').click();
  await expect(getRow(page, 'Taiyaki Wakaba')).toContainText('Taiyaki stall');
  expect(await listRestaurants(mei, group)).toMatchObject([{ lat: 35.6581 }]);
});

test('a list of a Takeout archive can be left out', async ({ scenario: { phone, page } }) => {
  await chooseFile(phone, 'takeout.zip', TAKEOUT_ARCHIVE);
  await previewFile(page);
  await expect(getButton(page, 'Save 6 places')).toBeVisible();
  await page.getByText('Want to go').click();
  await expect(getButton(page, 'Save 2 places')).toBeVisible();
});

test('only the ticked lines are saved', async ({ scenario: { mei, group, page } }) => {
  await previewLines(page, '1. Soba Hana\n2. Curry Kobo');
  await page.getByRole('checkbox', { name: 'Soba Hana' }).click();
  await getButton(page, 'Save 1 place').click();
  await expect(getToast(page, 'Saved 1 place')).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([{ name: 'Curry Kobo' }]);
});

test('the list shows imported places in their order', async ({ scenario: { page } }) => {
  const names = ['Soba Hana', 'Curry Kobo', 'Green Table', 'Udon Miyako', 'Bistro Nami'];
  await previewLines(page, names.join('\n'));
  await getButton(page, 'Save 5 places').click();
  await expect.poll(() => getRowNames(page)).toEqual(names);
});

test('a retry after a lost response reports the first attempt', async ({ scenario }) => {
  const { group, phone, page } = scenario;
  await previewLines(page, 'Soba Hana\nCurry Kobo');
  const restoreResponses = await phone.dropResponses(`POST /groups/${group.id}/imports`);
  await getButton(page, 'Save 2 places').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await restoreResponses();
  await getButton(page, 'Save 2 places').click();
  await expect(getToast(page, 'Saved 2 places')).toBeVisible();
});

test('the chat card undoes the import', async ({ scenario: { mei, group, page } }) => {
  await previewLines(page, 'Soba Hana\nCurry Kobo');
  await getButton(page, 'Save 2 places').click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await getButton(page, 'Undo import').click();
  await confirmDialog(page, 'Remove');
  await expect(getVisibleText(page, 'and it was undone')).toBeVisible();
  expect(await listRestaurants(mei, group)).toEqual([]);
});

test('a bad file gets a message that names the cause', async ({ scenario: { phone, page } }) => {
  phone.allowNetworkErrors();
  await chooseFile(phone, 'Lunch.csv', 'Soba Hana,Ebisu\nCurry Kobo,Ginza');
  await previewFile(page);
  await expect(page.getByRole('alert')).toContainText('No column holds the names.');
});

test('a Google list link in Add leads to the guide', async ({ scenario: { phone, page } }) => {
  phone.allowNetworkErrors();
  await getButton(page, 'Add restaurant').click();
  await getField(page, 'Map link').fill(LIST_LINK);
  await getButton(page, 'Show me how').click();
  await expect(page.getByRole('dialog', { name: 'Export from Google Maps' })).toBeVisible();
});

test('a CSV export is shared with its byte order mark', async ({ scenario }) => {
  const { mei, group, phone, page } = scenario;
  await saveRestaurant(mei, group, KOHARU);
  await chooseListOption(page, 'Export as a spreadsheet (CSV)');
  await expect
    .poll(async () => (await phone.getDeviceState()).sharedFiles)
    .toMatchObject([
      { name: `${group.name}.csv`, text: expect.stringMatching(/^\uFEFF"Name".*\r\n"麺屋/) },
    ]);
});

test('a selection is copied to another group', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const target = await createGroup(mei, { name: 'Office Lunch' });
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await chooseListOption(page, 'Copy to another group');
  await getButton(page, 'Select all').click();
  await page.getByRole('checkbox', { name: FORNO }).click();
  await getButton(page, 'Copy 2 places').click();
  await confirmDialog(page, 'Office Lunch, Tokyo');
  await expect(getToast(page, 'Copied 2 places to Office Lunch')).toBeVisible();
  expect(await listRestaurants(mei, target)).toHaveLength(2);
});

test('one place is copied from its menu', async ({ openApp }) => {
  const { kenji, group } = await createGroupWithRestaurants();
  const target = await createGroup(kenji, { name: 'Office Lunch' });
  const { page } = await openApp(kenji);
  await openGroup(page, group);
  await getRow(page, FORNO).click();
  await getButton(page, 'More').click();
  await confirmDialog(page, 'Copy to another group');
  await confirmDialog(page, 'Office Lunch, Tokyo');
  await expect(getToast(page, 'Copied to Office Lunch')).toBeVisible();
  expect(await listRestaurants(kenji, target)).toMatchObject([{ name: FORNO }]);
});
