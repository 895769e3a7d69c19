import type { Page } from '@playwright/test';

import { callApi, createGroup, saveRestaurant } from '../support/api';
import { captureScreen } from '../support/capture';
import { createTwoMemberGroup } from '../support/chat';
import {
  buildTakeoutList,
  chooseFile,
  DROPPED_PIN_ROW,
  LIST_LINK,
  TAKEOUT_ARCHIVE,
} from '../support/imports';
import {
  createGroupWithRestaurants,
  FORNO,
  getRow,
  KOHARU,
  SHIOSAI,
} from '../support/restaurantList';
import { expect, test } from '../support/test';

const TAKEOUT_LIST = buildTakeoutList(
  [KOHARU, SHIOSAI, "Nora's - Wine, Pasta & Jazz", 'Curry Kobo', FORNO],
  [
    DROPPED_PIN_ROW,
    'Harbour Grill,,https://www.google.com/maps/place/Harbour+Grill/data=!4m2!3m1!1s0x2a32bad64be38dab:0x4a,',
    'Ten easy noodle recipes,,https://example.com/recipes,',
  ],
);

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

test('importing a file', async ({ openApp, t }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  const phone = await openApp(mei);
  const { page } = phone;
  phone.allowNetworkErrors();
  await pressButton(page, group.name);
  await captureScreen(page, 'empty-list');
  await pressButton(page, t('imports:open'));
  await captureScreen(page, 'source');
  await pressButton(page, t('imports:guide.open'));
  await captureScreen(page, 'guide');
  await pressButton(page, t('common:done'));

  await chooseFile(phone, 'Lunch.xlsx', 'workbook');
  await pressButton(page, t('imports:source.chooseFile'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'bad-file');

  await chooseFile(phone, 'takeout.zip', TAKEOUT_ARCHIVE);
  await pressButton(page, t('imports:source.chooseFile'));
  await page.getByText('Favorites').click();
  await captureScreen(page, 'archive');
  await pressButton(page, t('common:back'));

  await saveRestaurant(kenji, group, FORNO);
  await chooseFile(phone, 'Tokyo food.csv', TAKEOUT_LIST);
  await pressButton(page, t('imports:source.chooseFile'));
  await expect(page.getByText('Tokyo food')).toBeVisible();
  await captureScreen(page, 'review');
  await pressButton(page, t('imports:name.title'));
  await page.getByRole('textbox').fill('Taiyaki Wakaba');
  await captureScreen(page, 'name');
  await page.getByRole('textbox').press('Enter');
  for (const status of ['ready', 'skipped', 'already_saved', 'other_city']) {
    await pressButton(page, `${t(`imports:review.sections.${status}`)} · `);
  }
  await captureScreen(page, 'review-sections');

  const saveLabel = t('imports:review.save', { count: 5 });
  await phone.goOffline();
  await pressButton(page, saveLabel);
  await captureScreen(page, 'offline');
  await phone.goOnline();
  await pressButton(page, saveLabel);
  await expect(getRow(page, 'Taiyaki Wakaba')).toBeVisible();
  await captureScreen(page, 'saved');
  await page.getByRole('tab').nth(1).click();
  await expect(page.getByRole('button', { name: t('imports:undo.action') })).toBeVisible();
  await expect(page.getByText(t('imports:saved.all', { count: 5 }))).toBeHidden({
    timeout: 10_000,
  });
  await captureScreen(page, 'card');
});

test('a list link and a likely duplicate in Add', async ({ openApp, t }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const phone = await openApp(mei);
  const { page } = phone;
  phone.allowNetworkErrors();
  await pressButton(page, group.name);
  await pressButton(page, t('restaurants:addRestaurant'));
  const linkField = page.getByRole('textbox', { name: t('addRestaurant:link.label') });
  await linkField.fill(LIST_LINK);
  await expect(page.getByRole('button', { name: t('imports:guide.showHow') })).toBeVisible();
  await captureScreen(page, 'list-link');

  await linkField.fill('');
  await pressButton(page, t('addRestaurant:addManually'));
  await page.getByRole('textbox').first().fill(FORNO);
  await pressButton(page, t('addRestaurant:saveTo', { group: group.name }));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'likely-duplicate');
});

test('copying and removed places', async ({ openApp, t }) => {
  const { mei, group, forno } = await createGroupWithRestaurants();
  await createGroup(mei, { name: 'Office Lunch' });
  await callApi(mei, 'DELETE', `/groups/${group.id}/restaurants/${forno.id}`);
  const { page } = await openApp(mei);
  await pressButton(page, group.name);
  await pressButton(page, t('imports:menu'));
  await captureScreen(page, 'menu');

  await pressButton(page, t('restaurants:removed.title'));
  await expect(page.getByText(t('restaurants:removed.hint'))).toBeVisible();
  await captureScreen(page, 'removed');
  await pressButton(page, t('restaurants:removed.restoreNamed', { name: FORNO }));
  await expect(page.getByText(t('restaurants:removed.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'removed-empty');
  await expect(page.getByRole('status').filter({ hasText: FORNO })).toBeHidden();

  await pressButton(page, t('common:back'));
  await pressButton(page, t('imports:menu'));
  await pressButton(page, t('imports:copy.title'));
  await page.getByRole('checkbox', { name: KOHARU }).click();
  await captureScreen(page, 'copy');
  await pressButton(page, t('imports:copy.submit', { count: 1 }));
  await captureScreen(page, 'copy-target');
});
