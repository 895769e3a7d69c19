import type { Page } from '@playwright/test';

import { getButton } from '../support/account';
import { callApi, createGroup, createUser, recordVisit, saveRestaurant } from '../support/api';
import { captureScreen } from '../support/capture';
import { getPlaceRow, LINKS, listRestaurants, saveLink, setReview } from '../support/detail';
import { openGroup } from '../support/groups';
import { expect, test } from '../support/test';

async function captureSheet(page: Page, name: string, dismissLabel: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await getButton(page, dismissLabel).click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a rated and visited restaurant', async ({ openApp, t }) => {
  const [mei, kenji, wei] = await Promise.all(['Mei', 'Kenji', 'Wei'].map(createUser));
  const group = await createGroup(mei, { members: [kenji, wei] });
  const restaurant = await saveRestaurant(mei, group, '麺屋 こはる', {
    note: 'Koharu, the yuzu ramen one',
    tags: ['late_night', 'cheap'],
  });
  await setReview(kenji, restaurant, 5, 'Bright broth, and the queue moves fast.');
  await setReview(wei, restaurant, 4, '只有九个座位，六个人一起去得分两批。');
  await recordVisit(kenji, restaurant, 40);
  const { page } = await openApp(mei);
  const dismissLabel = t('common:dismiss');
  await openGroup(page, group);
  await getPlaceRow(page, restaurant.name).click();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await captureScreen(page, 'top');

  await getButton(page, t('facts:directions')).click();
  await captureSheet(page, 'open-in-maps', dismissLabel);
  await getButton(page, t('restaurantDetail:tags.edit')).click();
  await captureSheet(page, 'tags', dismissLabel);
  await getButton(page, t('restaurantDetail:visits.recordEarlier')).click();
  await captureSheet(page, 'visit-day', dismissLabel);
  await getButton(page, t('restaurantDetail:visits.record')).click();
  await expect(getButton(page, t('common:undo'))).toBeVisible();
  await captureScreen(page, 'visit-recorded');

  await getButton(page, t('restaurantDetail:visits.rate')).click();
  await getButton(page, t('common:save')).click();
  await captureScreen(page, 'review-without-stars');
  await page.getByRole('dialog').getByRole('radio').nth(3).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Get the yuzu shio.');
  await getButton(page, t('common:save')).click();
  await expect(getButton(page, t('restaurantDetail:reviews.edit'))).toBeVisible();
  await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews');
  await getButton(page, t('restaurantDetail:reviews.edit')).click();
  await captureScreen(page, 'review-edit');
  await getButton(page, t('restaurantDetail:reviews.delete')).click();
  await captureScreen(page, 'review-delete');
  await getButton(page, t('common:delete')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, t('common:more')).click();
  await captureScreen(page, 'menu');
  await getButton(page, t('common:edit')).click();
  await captureScreen(page, 'edit');
  await getButton(page, t('restaurantDetail:pin.move')).click();
  await captureScreen(page, 'pin');
});

test('a restaurant without a pin, on a phone without maps', async ({ openApp, t }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { members: [kenji] });
  await saveLink(kenji, group, LINKS.withoutCoordinates);
  const [{ id }] = await listRestaurants(kenji, group);
  const path = `/groups/${group.id}/restaurants/${id}`;
  const name = 'Cantina Lucciola Trattoria e Pizzeria Napoletana Daikanyama';
  await callApi(kenji, 'PATCH', path, { name });
  const phone = await openApp(mei, { device: { isMapAvailable: false } });
  const { page } = phone;
  phone.allowNetworkErrors();
  await openGroup(page, group);
  const release = await phone.holdRequests('GET /groups/*/restaurants/*/reviews');
  await getPlaceRow(page, name).click();
  await captureScreen(page, 'without-pin-loading');
  await release();
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'without-ratings');
  await getButton(page, t('facts:directions')).click();
  await captureSheet(page, 'open-in-maps-without-pin', t('common:dismiss'));
  await getButton(page, t('restaurantDetail:pin.set')).click();
  await captureSheet(page, 'pin-without-map', t('common:dismiss'));

  await callApi(kenji, 'DELETE', path);
  await phone.setAppState('background');
  await phone.setAppState('active');
  await expect(getButton(page, t('restaurantDetail:removed.back'))).toBeVisible();
  await captureScreen(page, 'removed');
});

test('reviews that did not load', async ({ openApp, t }) => {
  const mei = await createUser();
  const group = await createGroup(mei);
  await setReview(mei, await saveRestaurant(mei, group, 'Forno Piccolo'), 4);
  const phone = await openApp(mei);
  await openGroup(phone.page, group);
  await expect(getPlaceRow(phone.page, 'Forno Piccolo')).toBeVisible();
  await phone.goOffline();
  await getPlaceRow(phone.page, 'Forno Piccolo').click();
  await expect(phone.page.getByText(t('restaurantDetail:reviews.offline'))).toBeVisible();
  await captureScreen(phone.page, 'offline');

  phone.allowNetworkErrors();
  await phone.failRequests('GET /groups/*/restaurants/*/reviews');
  await phone.goOnline();
  await getButton(phone.page, t('common:retry')).hover();
  await captureScreen(phone.page, 'reviews-error');
});

test('a restaurant opened from the chat before the list arrives', async ({ openApp, t }) => {
  const mei = await createUser();
  const group = await createGroup(mei);
  await saveRestaurant(mei, group, 'Forno Piccolo');
  let releaseList;
  const { page } = await openApp(mei, {
    async beforeLaunch(phone) {
      await phone.failRequests('GET /groups/*/restaurants');
      releaseList = await phone.holdRequests('GET /groups/*/restaurants');
    },
  });
  await openGroup(page, group, t('groups:tabs.chat'));
  await getPlaceRow(page, 'Forno Piccolo').click();
  await captureScreen(page, 'loading');
  await releaseList();
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'error');
});

test('a review in a group of two', async ({ openApp, t }) => {
  const mei = await createUser('Mei');
  const group = await createGroup(mei, { members: [await createUser('Kenji')] });
  const restaurant = await saveRestaurant(mei, group, '麺屋 こはる');
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await getPlaceRow(page, restaurant.name).click();
  await page.getByRole('radio').nth(3).click();
  await expect(page.getByText(t('restaurantDetail:reviews.smallGroup'))).toBeVisible();
  await captureScreen(page, 'review-small-group');
});
