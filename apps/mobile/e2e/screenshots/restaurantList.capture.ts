import { createGroup, createSampleData, createUser } from '../support/api';
import { captureScreen } from '../support/capture';
import { openGroup } from '../support/groups';
import { waitForConnection } from '../support/realtime';
import {
  createGroupWithRestaurants,
  FORNO,
  getRow,
  KOHARU,
  savePlace,
  selectNamedPin,
  SHIOSAI,
  swipeRow,
} from '../support/restaurantList';
import { expect, test } from '../support/test';

const LIST_REQUESTS = 'GET /groups/*/restaurants';

test('list, filters and map', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  let releaseRequests;
  const phone = await openApp(users.mei, {
    beforeLaunch: async (phone) => (releaseRequests = await phone.holdRequests(LIST_REQUESTS)),
  });
  const { page } = phone;
  const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
  await openGroup(page, groups['Friday Ramen Club']);
  await captureScreen(page, 'loading');
  await releaseRequests();
  await expect(getRow(page, KOHARU)).toBeVisible();
  await captureScreen(page, 'filled');

  await getButton('filters:untried').click();
  await getButton('filters:nearMe').click();
  await captureScreen(page, 'filtered');

  await page.getByRole('textbox', { name: t('restaurants:search.label') }).fill('haggis');
  await captureScreen(page, 'no-match');
  await getButton('restaurants:noMatch.reset').click();

  await savePlace(users.mei, groups['Friday Ramen Club'], { name: 'Pop-up Tacos' });
  await getButton('restaurants:map.show').click();
  await captureScreen(page, 'map');
  await selectNamedPin(page);
  await captureScreen(page, 'map-zoomed');

  await phone.setDeviceState({ locationPermission: 'blocked' });
  await getButton('filters:nearMe').click();
  await captureScreen(page, 'location-denied');
});

test('row actions', async ({ openApp, t }) => {
  const { mei, group } = await createGroupWithRestaurants();
  await savePlace(mei, group, {
    name: 'The Extraordinarily Long-Named Oyster Bar and Grill',
    area: 'Kita-Aoyama',
  });
  const phone = await openApp(mei);
  const { page } = phone;
  const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
  await openGroup(page, group);

  await swipeRow(page, SHIOSAI);
  await captureScreen(page, 'swiped');
  await getButton('restaurants:note.action').click();
  await captureScreen(page, 'note');
  await getButton('common:save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await swipeRow(page, FORNO);
  await getButton('common:remove').click();
  await captureScreen(page, 'remove');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common:remove') })
    .click();
  await expect(getButton('common:undo')).toBeVisible();
  await captureScreen(page, 'removed');

  await phone.goOffline();
  await captureScreen(page, 'offline');
});

test('error and empty list', async ({ openApp, t }) => {
  const mei = await createUser();
  const group = await createGroup(mei);
  let restoreRequests;
  const phone = await openApp(mei, {
    beforeLaunch: async (phone) => (restoreRequests = await phone.failRequests(LIST_REQUESTS)),
  });
  const { page } = phone;
  phone.allowNetworkErrors();
  await waitForConnection(phone);
  await openGroup(page, group);
  const retryButton = page.getByRole('button', { name: t('common:retry') });
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'error');

  await restoreRequests();
  await retryButton.click();
  await expect(page.getByText(t('restaurants:empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');
});
