import { confirmDialog, getButton, getField } from './support/account';
import { callApi, recordVisit } from './support/api';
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
} from './support/restaurantList';
import { readStoredValues } from './support/storage';
import { expect, test } from './support/test';

test('a tag chip shows only the restaurants with that tag', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await page.getByRole('button', { name: 'Cheap', exact: true }).click();

  await expect.poll(() => getRowNames(page)).toEqual([FORNO, KOHARU]);
});

test('a chip stays when the last restaurant with its tag is removed', async ({ openApp }) => {
  const { mei, group, shiosai } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await page.getByRole('button', { name: 'Sushi', exact: true }).click();
  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI]);

  await callApi(mei, 'DELETE', `/groups/${group.id}/restaurants/${shiosai.id}`);

  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sushi', pressed: true })).toBeVisible();
});

test('a visit changes what the visit filters show', async ({ openApp }) => {
  const { mei, kenji, group, koharu, forno } = await createGroupWithRestaurants();
  await recordVisit(kenji, forno, 45);
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await getButton(page, 'Not tried').click();
  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI, KOHARU]);

  await recordVisit(kenji, koharu, 0);
  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI]);

  await openFilterSheet(page);
  await getButton(page, 'Not in the last 30 days').click();
  await closeFilterSheet(page);
  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI, FORNO]);
});

test('Near me asks for the permission, then shows nearby places with distances', async ({
  openApp,
}) => {
  const { mei, group } = await createGroupWithRestaurants();
  const phone = await openApp(mei);
  const { page } = phone;
  // The automatic city lookup would otherwise answer the prompt.
  await expect(page.getByRole('button', { name: 'City: Tokyo' })).toBeVisible();
  await phone.setDeviceState({ locationPermission: 'undetermined' });
  await openGroup(page, group);
  await expect(getRow(page, KOHARU)).not.toContainText('km');

  await page.getByRole('button', { name: 'Near me' }).click();

  await expect.poll(() => getRowNames(page)).toEqual([FORNO, KOHARU]);
  await expect(getRow(page, KOHARU)).toContainText('1.4 km');
});

test('Near me explains a denied permission and leaves the list unfiltered', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group);
  await phone.setDeviceState({ locationPermission: 'blocked' });

  await page.getByRole('button', { name: 'Near me' }).click();
  await page
    .getByRole('dialog', { name: 'Location is off' })
    .getByRole('button', { name: 'Cancel' })
    .click();

  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI, FORNO, KOHARU]);
});

test('Near me neither sends nor stores the position', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group);
  await expect(getRow(page, KOHARU)).toContainText('1.4 km');
  const sentTexts: string[] = [];
  page.on('request', (request) => sentTexts.push(request.url() + request.postData()));
  await phone.setDeviceState({ coordinate: { lat: 35.667123, lng: 139.772123 } });

  await page.getByRole('button', { name: 'Near me' }).click();
  await expect.poll(() => getRowNames(page)).toEqual([SHIOSAI]);

  const storedText = (await readStoredValues(phone)).join();
  expect(storedText).toContain(mei.id);
  expect(storedText + sentTexts.join()).not.toContain('35.667123');
});

test('the map follows the filter', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await page.getByRole('button', { name: 'Show map' }).click();
  const pins = page.getByTestId('fake-map').getByRole('button');
  await expect(page.getByRole('button', { name: SHIOSAI, exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Cheap', exact: true }).click();

  await expect(page.getByRole('button', { name: SHIOSAI, exact: true })).toBeHidden();
  await expect(pins).toHaveCount(2);
});

test('a filter survives a restart, and the search text does not', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group);
  await getField(page, 'Search restaurants').fill('forno');
  await getButton(page, 'Cheap').click();
  await expect
    .poll(async () => (await readStoredValues(phone, 'persist:restaurantFilter')).join())
    .toContain('cheap');

  await phone.restart();
  await openGroup(page, group);

  await expect.poll(() => getRowNames(page)).toEqual([FORNO, KOHARU]);
});

test('a saved "Near me" filter is around the member who applies it', async ({ openApp }) => {
  const { mei, kenji, group } = await createGroupWithRestaurants();
  const [{ page }, phone] = [await openApp(mei), await openApp(kenji)];
  await phone.setDeviceState({ coordinate: { lat: 35.667123, lng: 139.772123 } });
  await openGroup(phone.page, group);
  await openGroup(page, group);
  await openFilterSheet(page);
  await getSheetChip(page, 'Distance', 'Near me').click();
  await getButton(page, 'Save filter').click();
  await getField(page, 'Filter name').fill('Walkable');
  await confirmDialog(page, 'Save');

  await getButton(phone.page, 'Walkable').click();

  await expect.poll(() => getRowNames(phone.page)).toEqual([SHIOSAI]);
});

test('a radius around a chosen point says what it left out for lack of a pin', async ({
  openApp,
}) => {
  const { mei, group } = await createGroupWithRestaurants();
  await savePlace(mei, group, { name: 'Pop-up Tacos' });
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await openFilterSheet(page);

  await getButton(page, 'Choose a point').click();
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Use this point').click();

  await expect(page.getByRole('dialog', { name: 'Filters' })).toContainText(
    '1 left out for having no pin',
  );
});
