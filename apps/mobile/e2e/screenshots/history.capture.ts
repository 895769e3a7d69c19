import { getButton } from '../support/account';
import { createGroup, createSampleData, createUser, saveRestaurant } from '../support/api';
import { captureScreen } from '../support/capture';
import { getPlaceRow } from '../support/detail';
import { openGroup } from '../support/groups';
import { addVisit, getVisitCard, openHistory } from '../support/history';
import { expect, test } from '../support/test';

test('meals with photos, and their restaurant', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  const { page } = await openApp(users.mei);
  await openGroup(page, groups['Friday Ramen Club']);
  await expect(getPlaceRow(page, '麺屋 こはる')).toBeVisible();
  await captureScreen(page, 'list-with-covers');
  await getButton(page, t('history:title')).click();
  await expect(getVisitCard(page, '蜀香楼').first()).toBeVisible();
  await captureScreen(page, 'photos');
  await getVisitCard(page, '蜀香楼').first().click();
  await captureScreen(page, 'menu');
  await getButton(page, t('history:openRestaurant')).click();
  await captureScreen(page, 'restaurant-with-cover');
  await page.getByRole('radiogroup').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'restaurant-with-histogram');
});

test('the first meals of a group', async ({ openApp, t }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { name: 'Friday Ramen Club', members: [kenji] });
  const pizza = await saveRestaurant(mei, group, 'Forno Piccolo');
  const salad = await saveRestaurant(mei, group, 'Green Table');
  const phone = await openApp(mei);
  const { page } = phone;
  phone.allowNetworkErrors();
  const endFailure = await phone.failRequests('GET /groups/*/history');
  const release = await phone.holdRequests('GET /groups/*/history');
  await openHistory(page, group, t('history:title'));
  await captureScreen(page, 'loading');
  await release();
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'error');
  await getButton(page, t('common:back')).click();
  await endFailure();
  await getButton(page, t('history:title')).click();
  await expect(page.getByText(t('history:empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');

  await getButton(page, t('history:add')).click();
  await captureScreen(page, 'add-place');
  await page.getByRole('dialog').getByRole('button', { name: pizza.name }).click();
  await captureScreen(page, 'add-form');
  await getButton(page, `${t('history:day')}: ${t('common:today')}`).click();
  await captureScreen(page, 'add-day');
  await getButton(page, t('common:today')).click();
  await addVisit(kenji, salad, '2025-12-20', [kenji]);
  await addVisit(kenji, pizza, '2025-12-06');
  await getButton(page, t('common:save')).click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await captureScreen(page, 'without-photos');

  // Axe would measure the contrast of the toast while it fades.
  await expect(page.getByRole('status')).toBeHidden();
  await getVisitCard(page, salad.name).click();
  await getButton(page, t('history:remove')).click();
  await captureScreen(page, 'remove');
  await getButton(page, t('common:cancel')).last().click();
  await phone.goOffline();
  await captureScreen(page, 'offline');
});
