import { getButton } from '../support/account';
import { createGroup, createUser, saveRestaurant } from '../support/api';
import { captureScreen } from '../support/capture';
import { getPlaceRow, LINKS } from '../support/detail';
import { openGroup } from '../support/groups';
import { expect, test } from '../support/test';

async function createRamenClub() {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { name: 'Friday Ramen Club', members: [kenji] });
  await saveRestaurant(kenji, group, '麺屋 こはる', { tags: ['late_night'] });
  return { mei, group };
}

test('paste link', async ({ openApp, t }) => {
  const { mei, group } = await createRamenClub();
  const phone = await openApp(mei);
  const { page } = phone;
  phone.allowNetworkErrors();
  const linkField = page.getByRole('textbox', { name: t('addRestaurant:link.label') });
  const saveButton = getButton(page, t('addRestaurant:saveTo', { group: group.name }));
  await openGroup(page, group);
  await getButton(page, t('restaurants:addRestaurant')).click();
  await captureScreen(page, 'link-empty');

  const release = await phone.holdRequests('POST /groups/*/places/resolve-link');
  await linkField.fill(LINKS.route);
  await captureScreen(page, 'link-loading');
  await release();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'link-unreadable');

  await phone.goOffline();
  await linkField.fill(LINKS.inCatalog);
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'link-offline');
  await phone.goOnline();
  await expect(saveButton).toBeVisible();
  await captureScreen(page, 'link-preview');
  await saveButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'duplicate');
  await getButton(page, t('common:cancel')).click();

  for (const [name, text] of [
    ['link-far', LINKS.inShanghai],
    ['link-without-name', LINKS.withoutName],
    ['link-without-pin', LINKS.withoutCoordinates],
  ]) {
    await linkField.fill(text);
    await expect(saveButton).toBeVisible();
    await captureScreen(page, name);
  }
  await saveButton.click();
  await expect(getButton(page, t('addRestaurant:addAnother'))).toBeVisible();
  await captureScreen(page, 'saved');
});

test('search and manual entry', async ({ openApp, t }) => {
  const { mei, group } = await createRamenClub();
  const phone = await openApp(mei);
  const { page } = phone;
  phone.allowNetworkErrors();
  const searchField = page.getByRole('textbox', { name: t('addRestaurant:search.placeholder') });
  await openGroup(page, group);
  await getButton(page, t('restaurants:addRestaurant')).click();
  await page.getByRole('tab', { name: t('addRestaurant:modes.search') }).click();
  await captureScreen(page, 'search-empty');

  const restore = await phone.failRequests('GET /groups/*/places');
  await searchField.fill('ramen');
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'search-error');
  await restore();
  const release = await phone.holdRequests('GET /groups/*/places');
  await searchField.fill('Ramen');
  await captureScreen(page, 'search-loading');
  await release();
  await expect(getButton(page, t('addRestaurant:search.notListed'))).toBeVisible();
  await captureScreen(page, 'search-results');

  await searchField.fill('curry');
  await getPlaceRow(page, 'スパイスカレー').click();
  await captureScreen(page, 'search-preview');
  await getButton(page, t('restaurantDetail:tags.new')).click();
  await captureScreen(page, 'new-tag');
  await getButton(page, t('common:cancel')).click();
  await getButton(page, t('common:back')).click();

  await searchField.fill('Qwxz');
  await expect(getButton(page, t('addRestaurant:addManually'))).toBeVisible();
  await captureScreen(page, 'search-no-result');
  await getButton(page, t('addRestaurant:addManually')).click();
  await page.getByRole('textbox', { name: t('restaurantDetail:fields.name') }).clear();
  await getButton(page, t('addRestaurant:saveTo', { group: group.name })).click();
  await captureScreen(page, 'manual');
});

test('city without a catalog', async ({ openApp, t }) => {
  const mei = await createUser();
  const group = await createGroup(mei, { city: 'Lisbon' });
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await getButton(page, t('restaurants:addRestaurant')).click();
  await page.getByRole('tab', { name: t('addRestaurant:modes.search') }).click();
  await expect(getButton(page, t('addRestaurant:search.pasteInstead'))).toBeVisible();
  await captureScreen(page, 'search-no-catalog');
});

test('shared caption', async ({ openApp, t }) => {
  const { mei, group } = await createRamenClub();
  await createGroup(mei, { name: 'Office Lunch' });
  const phone = await openApp(mei);
  const { page } = phone;
  phone.allowNetworkErrors();
  await phone.shareIntoApp(
    '📍 Forno Piccolo\n予算 ¥3,000\nhttps://www.instagram.com/p/C1a2B3c4D5e/',
  );
  await expect(getPlaceRow(page, 'Forno Piccolo')).toBeVisible();
  await captureScreen(page, 'caption-draft');

  await page
    .getByRole('button', { name: t('addRestaurant:shared.changeGroup', { group: group.name }) })
    .first()
    .click();
  await expect(page.getByRole('radio', { name: group.name })).toBeVisible();
  await captureScreen(page, 'choose-group');
  await page.getByRole('radio', { name: group.name }).click();

  await getButton(page, t('restaurantDetail:pin.set')).click();
  await page.getByRole('dialog').getByRole('textbox').fill(LINKS.withoutCoordinates);
  await expect(page.getByText(t('restaurantDetail:pin.linkWithoutPosition'))).toBeVisible();
  await captureScreen(page, 'pin-link-without-position');
});
