import type { Page } from '@playwright/test';

import { getButton } from './support/account';
import { callApi, saveRestaurant } from './support/api';
import { getPlaceRow, getVisibleText, LINKS, saveLink } from './support/detail';
import { RESTAURANT_NAME, test } from './support/detailScenario';
import { getToast, openGroup, pressDialogButton } from './support/groups';
import { expect } from './support/test';

const NOTE = 'The one by the canal';

async function chooseMenuAction(page: Page, label: string) {
  await getButton(page, 'More').click();
  await pressDialogButton(page, RESTAURANT_NAME, label);
}

async function chooseMapAction(page: Page, label: string) {
  await getButton(page, 'Directions').click();
  await pressDialogButton(page, 'Open in Maps', label);
}

async function addNewTag(page: Page, text: string) {
  await pressDialogButton(page, 'Tags', 'New tag');
  await page.getByRole('textbox', { name: 'New tag' }).fill(text);
  await pressDialogButton(page, 'New tag', 'Add');
}

function waitForPatchBody(page: Page) {
  return page
    .waitForRequest((request) => request.method() === 'PATCH')
    .then((request) => request.postDataJSON());
}

test('acceptance check 6: only its writer sees a note', async ({ scenario }) => {
  const { mei, kenji, openDetail } = scenario;
  const { page } = await openDetail(mei);
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Your note' }).fill(NOTE);
  await pressDialogButton(page, RESTAURANT_NAME, 'Save');
  await expect(getButton(page, `Edit your note: ${NOTE}`)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getPlaceRow(page, RESTAURANT_NAME)).toContainText(NOTE);
  await getButton(page, 'Pick').click();
  await expect(getButton(page, 'Re-roll')).toBeEnabled();
  await expect(getVisibleText(page, NOTE)).toBeVisible();

  const { page: otherPage } = await openDetail(kenji);
  await expect(otherPage.getByRole('button', { name: 'Add a note' })).toBeVisible();
  await getButton(otherPage, 'Back').click();
  await otherPage.getByRole('tab', { name: 'Chat' }).click();
  await expect(getButton(otherPage, 'We went here')).toBeVisible();
  await expect(otherPage.getByText(NOTE)).toHaveCount(0);
});

test('the detail screen shows the name, the address and a pin', async ({ scenario }) => {
  const { page } = await scenario.openDetail(scenario.mei);
  await expect(page.getByRole('heading', { name: RESTAURANT_NAME })).toBeVisible();
  await expect(getVisibleText(page, '2-17-9 Nakameguro, Meguro')).toBeVisible();
  await expect(
    page.getByTestId('fake-map').getByRole('img', { name: RESTAURANT_NAME }),
  ).toBeVisible();
});

test('a device without a map shows the address and mounts no map', async ({ scenario }) => {
  const { page } = await scenario.openDetail(scenario.mei, { device: { isMapAvailable: false } });
  await expect(getVisibleText(page, '2-17-9 Nakameguro, Meguro')).toBeVisible();
  await expect(page.getByTestId('fake-map')).toHaveCount(0);
});

test('an existing note can be edited', async ({ scenario: { mei, group, openDetail } }) => {
  const name = 'Green Table';
  await saveRestaurant(mei, group, name, { note: NOTE });
  const { page } = await openDetail(mei, { name });
  await getButton(page, `Edit your note: ${NOTE}`).click();
  const field = page.getByRole('textbox', { name: 'Your note' });
  await expect(field).toHaveValue(NOTE);
  await field.fill('运河边那家');
  await pressDialogButton(page, name, 'Save');
  await expect(getButton(page, 'Edit your note: 运河边那家')).toBeVisible();
});

test('editing sends only the changed field', async ({ scenario: { mei, openDetail } }) => {
  const { page } = await openDetail(mei);
  await chooseMenuAction(page, 'Edit');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Forno Grande');
  const [body] = await Promise.all([waitForPatchBody(page), getButton(page, 'Save').click()]);
  expect(body).toEqual({ name: 'Forno Grande' });
  await expect(page.getByRole('heading', { name: 'Forno Grande' })).toBeVisible();
});

test('a member who did not save a restaurant can only copy it', async ({ scenario }) => {
  const { page } = await scenario.openDetail(scenario.kenji);
  await getButton(page, 'More').click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    'Copy to another group',
    'Cancel',
  ]);
});

test('any member edits the tags', async ({ scenario: { kenji, openDetail } }) => {
  const { page } = await openDetail(kenji);
  await getButton(page, 'Add tags').click();
  await addNewTag(page, 'LATE NIGHT');
  const [body] = await Promise.all([
    waitForPatchBody(page),
    pressDialogButton(page, 'Tags', 'Save'),
  ]);
  expect(body).toEqual({ tags: ['late_night'], previousTags: [] });
  await expect(getButton(page, 'Edit tags')).toBeVisible();
});

test("a typed tag corrects the case of the restaurant's own", async ({ scenario }) => {
  const { mei, group, restaurant, openDetail } = scenario;
  const path = `/groups/${group.id}/restaurants/${restaurant.id}`;
  await callApi(mei, 'PATCH', path, { tags: ['byob'] });
  const { page } = await openDetail(mei);
  await getButton(page, 'Edit tags').click();
  await addNewTag(page, 'BYOB');
  const [body] = await Promise.all([
    waitForPatchBody(page),
    pressDialogButton(page, 'Tags', 'Save'),
  ]);
  expect(body).toEqual({ tags: ['BYOB'], previousTags: ['byob'] });
});

test('a tag that the server refuses shows an error', async ({ scenario: { mei, openDetail } }) => {
  const phone = await openDetail(mei);
  const { page } = phone;
  phone.allowNetworkErrors();
  await getButton(page, 'Add tags').click();
  // The server expands each of these to four characters.
  await addNewTag(page, '㍿'.repeat(7));
  await pressDialogButton(page, 'Tags', 'Save');
  await expect(page.getByRole('dialog', { name: 'Tags' }).getByRole('alert')).toBeVisible();
});

test('any member sets a missing pin', async ({ scenario: { mei, kenji, group, openDetail } }) => {
  await saveLink(mei, group, LINKS.withoutCoordinates);
  const { page } = await openDetail(kenji, { name: 'Cantina Lucciola' });
  await getButton(page, 'Set the pin').click();
  await page.getByRole('dialog').getByTestId('fake-map-background').click();
  await getButton(page, 'Use this spot').click();
  await expect(getToast(page, 'Pin saved')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Cantina Lucciola' })).toBeVisible();
});

test('a pasted Plus Code gives a pin', async ({ scenario: { mei, group, openDetail } }) => {
  await saveLink(mei, group, LINKS.withoutCoordinates);
  const { page } = await openDetail(mei, { name: 'Cantina Lucciola' });
  await getButton(page, 'Set the pin').click();
  await page.getByRole('textbox', { name: 'Map link' }).fill('8Q7XMM5W+PM');
  await getButton(page, 'Use this spot').click();
  await expect(page.getByRole('img', { name: 'Cantina Lucciola' })).toBeVisible();
  await expect(getToast(page, 'Pin saved')).toBeVisible();
});

test('a removal can be undone', async ({ scenario: { mei, openDetail } }) => {
  const { page } = await openDetail(mei);
  await chooseMenuAction(page, 'Remove');
  await pressDialogButton(page, `Remove ${RESTAURANT_NAME}?`, 'Remove');
  await expect(getVisibleText(page, 'No restaurants yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getPlaceRow(page, RESTAURANT_NAME)).toBeVisible();
});

test('a removal by another member shows the removed state', async ({ scenario }) => {
  const { mei, kenji, group, restaurant, openDetail } = scenario;
  const phone = await openDetail(kenji);
  phone.allowNetworkErrors();
  await callApi(mei, 'DELETE', `/groups/${group.id}/restaurants/${restaurant.id}`);
  await expect(getVisibleText(phone.page, 'This restaurant was removed')).toBeVisible();
});

test('the detail screen opens offline from the cached list', async ({ scenario, openApp }) => {
  const phone = await openApp(scenario.kenji);
  const { page } = phone;
  await openGroup(page, scenario.group);
  await expect(getPlaceRow(page, RESTAURANT_NAME)).toBeVisible();
  await phone.goOffline();
  await getPlaceRow(page, RESTAURANT_NAME).click();
  await expect(getVisibleText(page, '2-17-9 Nakameguro, Meguro')).toBeVisible();
});

test('Directions prefers an installed app', async ({ scenario: { mei, openDetail } }) => {
  const phone = await openDetail(mei);
  await phone.setDeviceState({ supportedUrlSchemes: ['https', 'baidumap'] });
  await chooseMapAction(phone.page, 'Baidu Maps');
  await expect
    .poll(async () => (await phone.getDeviceState()).openedUrls)
    .toEqual([expect.stringMatching(/^baidumap:\/\/map\/marker\?location=35\.646240/)]);
});

test('Directions falls back to the web', async ({ scenario: { mei, openDetail } }) => {
  const phone = await openDetail(mei);
  await chooseMapAction(phone.page, 'Amap');
  await expect
    .poll(async () => (await phone.getDeviceState()).openedUrls)
    .toEqual([expect.stringMatching(/^https:\/\/uri\.amap\.com\/marker\?position=139\.701410/)]);
});

test('Copy address writes it to the clipboard', async ({ scenario: { mei, openDetail } }) => {
  const { page } = await openDetail(mei);
  await page.getByRole('button', { name: /^Address: / }).click();
  await pressDialogButton(page, RESTAURANT_NAME, 'Copy address');
  await expect(getToast(page, 'Address copied')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toBe('2-17-9 Nakameguro, Meguro');
});

test('a shared text resolves to the same place', async ({ scenario }) => {
  const { mei, group, restaurant, openDetail } = scenario;
  const phone = await openDetail(mei);
  await getButton(phone.page, 'Share').click();
  const [text] = (await phone.getDeviceState()).sharedTexts;
  const place = await callApi(mei, 'POST', `/groups/${group.id}/places/resolve-link`, { text });
  expect(place).toMatchObject({ placeId: restaurant.placeId });
});
