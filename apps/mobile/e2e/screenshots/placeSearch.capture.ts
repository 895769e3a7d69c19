import { getButton } from '../support/account';
import { createGroup, createUser, saveRestaurant } from '../support/api';
import { captureScreen } from '../support/capture';
import { getPlaceRow, LINKS } from '../support/detail';
import { openGroup } from '../support/groups';
import { expect, test } from '../support/test';

test('branches, partial results and suggestions', async ({ openApp, t }) => {
  const mei = await createUser('Mei');
  const group = await createGroup(mei, { name: 'Friday Ramen Club' });
  await saveRestaurant(mei, group, 'ひだまり茶房');
  const phone = await openApp(mei);
  const { page } = phone;
  phone.allowNetworkErrors();
  const searchField = page.getByRole('textbox', { name: t('addRestaurant:search.placeholder') });
  await openGroup(page, group);
  await getButton(page, t('restaurants:addRestaurant')).click();

  await page.getByRole('textbox', { name: t('addRestaurant:link.label') }).fill(LINKS.nearNamesake);
  await expect(getPlaceRow(page, 'Forno Piccolo')).toBeVisible();
  await captureScreen(page, 'link-suggestion');

  await page.getByRole('tab', { name: t('addRestaurant:modes.search') }).click();
  await searchField.fill('Trattoria Forno Piccolo Tokyo');
  await expect(page.getByText(t('addRestaurant:search.partial'))).toBeVisible();
  await captureScreen(page, 'partial');

  await searchField.fill('hidamari');
  const showMoreButton = getButton(page, t('addRestaurant:search.showMore'));
  await expect(showMoreButton).toBeVisible();
  await captureScreen(page, 'branches');

  await phone.failRequests('GET /groups/*/places');
  await showMoreButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, t('addRestaurant:search.notListed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'next-page-error');
});
