import { join } from 'node:path';

import { confirmDialog, getButton } from '../support/account';
import { callApi, createGroup, createSampleData, createUser, saveRestaurant } from '../support/api';
import { captureScreen } from '../support/capture';
import { createPick, getPickedName } from '../support/deciding';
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
  await getButton(page, t('filters:nearMe')).click();
  await expect(getButton(page, t('pick:clearFilter'))).toBeVisible();
  await captureScreen(page, 'no-match');

  await getButton(page, t('pick:clearFilter')).click();
  await getButton(page, t('common:close')).click();
  await phone.goOffline();
  await getButton(page, t('groups:pick')).click();
  await expect(page.getByText(t('pick:notPosted'))).toBeVisible();
  await captureScreen(page, 'offline');
});

test('ways to decide, and folded cards', async ({ openApp, t }) => {
  const mei = await createUser('Mei');
  const group = await createGroup(mei);
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group, t('groups:tabs.chat'));
  const names = ['麺屋 こはる', 'Forno Piccolo', 'Green Table'];
  const restaurants = await Promise.all(names.map((name) => saveRestaurant(mei, group, name)));
  for (let index = 0; index < 4; index++) await createPick(mei, group);
  const foldButton = getButton(page, t('chat:card.earlierRolls', { count: 3 }));
  await expect(foldButton).toBeVisible();
  await captureScreen(page, 'folded');

  await getButton(page, t('pick:menu.title')).click();
  await captureScreen(page, 'menu');
  await confirmDialog(page, t('pick:menu.filter'));
  await getButton(page, t('tags:pizza')).click();
  const restore = await phone.dropResponses(PICK_REQUEST);
  await getButton(page, t('pick:roll')).click();
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await restore();
  await getButton(page, t('tags:pizza')).click();
  await getButton(page, t('tags:ramen')).click();
  await getButton(page, t('common:retry')).click();
  await expect(page.getByRole('heading', { name: t('pick:postedEarlier.title') })).toBeVisible();
  await captureScreen(page, 'posted-earlier');

  await getButton(page, t('common:close')).click();
  await callApi(mei, 'DELETE', `/groups/${group.id}/restaurants/${restaurants[1]!.id}`);
  await expect(page.getByText(t('chat:card.removed')).last()).toBeVisible();
  await captureScreen(page, 'removed');
  await getButton(page, t('chat:card.earlierRolls', { count: 4 })).click();
  await captureScreen(page, 'folded-sheet');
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
