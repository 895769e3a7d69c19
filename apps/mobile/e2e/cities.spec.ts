import type { Locator, Page } from '@playwright/test';

import { SAMPLE_COORDINATES } from '../dev/fakes/fakeDeviceState';
import { getButton } from './support/account';
import { callApi, createGroup, createUser } from './support/api';
import { getGroupCard, openGroup } from './support/groups';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';

function getCityChip(page: Page, cityName: string): Locator {
  return getButton(page, `City: ${cityName}. Change city`);
}

async function selectCity(page: Page, query: string, rowName: RegExp): Promise<void> {
  const picker = page.getByRole('dialog', { name: 'Choose a city' });
  await picker.getByLabel('Search cities').fill(query);
  await picker.getByRole('button', { name: rowName }).click();
}

test('acceptance check 12: with location denied, the app asks for a city', async ({ openApp }) => {
  const { page } = await openApp(await createUser(), {
    device: { locationPermission: 'undetermined', permissionPromptResult: 'denied' },
  });
  await page.getByRole('button', { name: 'Choose your city, Location is off' }).click();
  await selectCity(page, 'さっぽろ', /^Sapporo/);

  await expect(getCityChip(page, 'Sapporo')).toBeVisible();
});

test('a position in Shibuya selects Tokyo', async ({ openApp }) => {
  const { page } = await openApp(await createUser(), {
    device: { coordinate: SAMPLE_COORDINATES.shibuya },
  });
  await expect(getCityChip(page, 'Tokyo')).toBeVisible();
});

test('a position in Brooklyn selects New York', async ({ openApp }) => {
  const { page } = await openApp(await createUser(), {
    device: { coordinate: SAMPLE_COORDINATES.brooklyn },
  });
  await expect(getCityChip(page, 'New York')).toBeVisible();
});

test('a failed first lookup asks for a city', async ({ openApp }) => {
  const { page } = await openApp(await createUser(), { device: { coordinate: null } });
  await expect(page.getByText("Couldn't find your location")).toBeVisible();
});

test('the location is not requested while the setting is off', async ({ openApp }) => {
  const user = await createUser();
  await callApi(user, 'PATCH', '/account', { autoCity: false });
  const phone = await openApp(user, { device: { locationPermission: 'undetermined' } });

  await expect(phone.page.getByText('Choose your city')).toBeVisible();
  expect((await phone.getDeviceState()).locationPermission).toBe('undetermined');
});

test('a manual city survives a restart', async ({ openApp }) => {
  const phone = await openApp(await createUser());
  const { page } = phone;
  await getCityChip(page, 'Tokyo').click();
  await selectCity(page, '上海', /^Shanghai/);
  await waitForStoredText(phone, 'Shanghai');

  await Promise.all([page.waitForResponse('**/cities/nearest'), phone.restart()]);
  await expect(getCityChip(page, 'Shanghai')).toBeVisible();
});

test('the city follows the device on return to the foreground', async ({ openApp }) => {
  const phone = await openApp(await createUser());
  await expect(getCityChip(phone.page, 'Tokyo')).toBeVisible();

  await phone.setAppState('background');
  await phone.setDeviceState({ coordinate: SAMPLE_COORDINATES.brooklyn });
  await phone.setAppState('active');
  await expect(getCityChip(phone.page, 'New York')).toBeVisible();
});

test('the picker distinguishes cities that share a name', async ({ openApp }) => {
  const { page } = await openApp(await createUser());
  await getCityChip(page, 'Tokyo').click();
  await page.getByLabel('Search cities').fill('portland');

  await expect(page.getByRole('button', { name: /^Portland, .*Oregon/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Portland, .*Maine/ })).toBeVisible();
});

test('the city orders the groups and hides none', async ({ openApp }) => {
  const mei = await createUser();
  const shanghaiGroup = await createGroup(mei, { city: 'Shanghai' });
  const tokyoGroup = await createGroup(mei, { city: 'Tokyo' });
  const { page } = await openApp(mei);
  const cards = getGroupCard(page, tokyoGroup).or(getGroupCard(page, shanghaiGroup));
  await expect(cards).toContainText([tokyoGroup.name, shanghaiGroup.name]);

  await getCityChip(page, 'Tokyo').click();
  await selectCity(page, 'Shanghai', /^Shanghai/);
  await expect(cards).toContainText([shanghaiGroup.name, tokyoGroup.name]);
});

test('allowing location in Settings replaces a manual city', async ({ openApp }) => {
  const phone = await openApp(await createUser(), { device: { locationPermission: 'denied' } });
  const { page } = phone;
  await page.getByRole('button', { name: 'Choose your city' }).click();
  await selectCity(page, 'Sapporo', /^Sapporo/);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await phone.setDeviceState({ permissionPromptResult: 'granted' });
  await getButton(page, 'Allow').click();
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(getCityChip(page, 'Tokyo')).toBeVisible();
});

test("the owner corrects a group's city", async ({ openApp }) => {
  const mei = await createUser();
  const group = await createGroup(mei, { city: 'Shenzhen' });
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Members');
  await page.getByRole('button', { name: 'Group settings' }).last().click();
  await getButton(page, 'City, Shenzhen').click();
  await selectCity(page, 'Kowloon', /^Hong Kong/);
  await getButton(page, 'Change city').click();

  await expect(getButton(page, 'City, Hong Kong')).toBeVisible();
});
