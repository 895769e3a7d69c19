import { createSampleData, createUser } from '../support/api';
import { captureScreen } from '../support/capture';
import { waitForConnection } from '../support/realtime';
import { getRow, selectNamedPin, SHIOSAI } from '../support/restaurantList';
import { expect, test } from '../support/test';

test('saved places', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  let releaseRequests, restoreRequests;
  const phone = await openApp(users.mei, {
    beforeLaunch: async (phone) => {
      releaseRequests = await phone.holdRequests(
        `GET /groups/${groups['Office Lunch'].id}/restaurants`,
      );
      restoreRequests = await phone.failRequests(
        `GET /groups/${groups['Hotpot Reunion'].id}/restaurants`,
      );
    },
  });
  const { page } = phone;
  const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
  phone.allowNetworkErrors();
  await waitForConnection(phone);
  await page.getByRole('tab', { name: t('common:tabs.Saved') }).click();
  await captureScreen(page, 'loading');

  await releaseRequests();
  await expect(page.getByText(t('saved:incomplete'))).toBeVisible();
  await captureScreen(page, 'incomplete');

  await restoreRequests();
  await getButton('common:retry').click();
  await expect(page.getByText(t('saved:incomplete'))).toBeHidden();
  await captureScreen(page, 'filled');

  await getButton('saved:expandMap').click();
  await selectNamedPin(page);
  await captureScreen(page, 'map');

  await getButton('saved:collapseMap').click();
  await getRow(page, SHIOSAI).click();
  await captureScreen(page, 'choose-group');
  await getButton('common:cancel').click();

  await phone.goOffline();
  await captureScreen(page, 'offline');
});

test('no list loads', async ({ openApp, t }) => {
  const { page } = await openApp(await createUser(), {
    beforeLaunch: (phone) => phone.failRequests('GET /groups'),
  });
  await page.getByRole('tab', { name: t('common:tabs.Saved') }).click();
  await expect(page.getByRole('button', { name: t('common:retry') })).toBeVisible();
  await captureScreen(page, 'error');
});

test('nothing saved', async ({ openApp, t }) => {
  const { page } = await openApp(await createUser());
  await page.getByRole('tab', { name: t('common:tabs.Saved') }).click();
  await expect(page.getByText(t('saved:empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');
});
