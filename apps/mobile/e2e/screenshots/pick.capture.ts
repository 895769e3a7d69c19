import { join } from 'node:path';

import { getButton } from '../support/account';
import { createGroup, createSampleData, createUser, saveRestaurant } from '../support/api';
import { captureScreen } from '../support/capture';
import { getPickedName } from '../support/deciding';
import { OUTPUT_DIRECTORY } from '../support/environment';
import { openGroup } from '../support/groups';
import { waitForConnection } from '../support/realtime';
import { expect, test } from '../support/test';

const LIST_REQUEST = 'GET /groups/*/restaurants';
const PICK_REQUEST = 'POST /groups/*/picks';
const FRAME_COUNT = 21;
const FRAME_INTERVAL_MS = 96;

test('pick states', async ({ openApp, t }) => {
  const mei = await createUser('Mei');
  const group = await createGroup(mei);
  let restoreList!: () => Promise<void>;
  const phone = await openApp(mei, {
    beforeLaunch: async (newPhone) => {
      restoreList = await newPhone.failRequests(LIST_REQUEST);
    },
  });
  const { page } = phone;
  await waitForConnection(phone);
  await openGroup(page, group);
  await getButton(page, t('groups:pick')).click();
  await expect(getButton(page, t('common:close'))).toBeVisible();
  await captureScreen(page, 'list-error');

  await restoreList();
  const releaseList = await phone.holdRequests(LIST_REQUEST);
  await getButton(page, t('common:retry')).click();
  await captureScreen(page, 'loading');
  await releaseList();
  await expect(page.getByRole('heading', { name: t('errors:codes.no_candidates') })).toBeVisible();
  await captureScreen(page, 'no-restaurants');

  await saveRestaurant(mei, group, '麺屋 こはる', { note: 'Koharu, the yuzu ramen one' });
  await expect(getButton(page, t('pick:roll'))).toBeVisible();
  await captureScreen(page, 'ready');

  const restore = await phone.failRequests(PICK_REQUEST);
  await getButton(page, t('pick:roll')).click();
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'failed');
  await restore();
  await getButton(page, t('common:retry')).click();
  await expect(getPickedName(page)).toBeVisible();
  await saveRestaurant(mei, group, 'Forno Piccolo');
  await expect(getButton(page, t('poll:start'))).toBeVisible();
  await captureScreen(page, 'result');

  await phone.setDeviceState({ coordinate: { lat: 34.7, lng: 135.5 } });
  await getButton(page, t('restaurants:filter.nearby')).click();
  await expect(getButton(page, t('pick:clearFilter'))).toBeVisible();
  await captureScreen(page, 'no-match');

  await getButton(page, t('pick:clearFilter')).click();
  await getButton(page, t('common:close')).click();
  await phone.goOffline();
  await getButton(page, t('groups:pick')).click();
  await expect(page.getByRole('heading', { name: t('pick:offline.title') })).toBeVisible();
  await captureScreen(page, 'offline');
});

test('frames of a roll', async ({ openApp, t }, { project }) => {
  test.skip(project.name !== 'en-light', 'The roll is the same in every variant.');
  test.slow();
  const { users, groups } = await createSampleData();
  const { page } = await openApp(users.mei, { beforeLaunch: ({ page }) => page.clock.install() });
  await openGroup(page, groups['Friday Ramen Club']);
  await getButton(page, t('groups:pick')).click();
  await expect(getPickedName(page)).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

  await Promise.all([page.waitForResponse(/\/picks$/), getButton(page, t('pick:reroll')).click()]);
  for (let index = 0; index < FRAME_COUNT; index++) {
    await page.clock.runFor(FRAME_INTERVAL_MS);
    const fileName = `pick-frame-${String(index).padStart(2, '0')}.png`;
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, 'screenshots', project.name, fileName) });
  }
  await expect(getPickedName(page)).toBeVisible();
});
