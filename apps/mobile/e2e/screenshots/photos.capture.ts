import { getButton } from '../support/account';
import { callApi, createSampleData } from '../support/api';
import { captureScreen } from '../support/capture';
import { createTwoMemberGroup } from '../support/chat';
import { getPlaceRow, listRestaurants } from '../support/detail';
import { openGroup, pressDialogButton } from '../support/groups';
import { expect, test } from '../support/test';

const UPLOAD_PATTERN = 'POST /groups/*/photos';

test('an album in the chat', async ({ openApp, t }) => {
  const { mei, group } = await createTwoMemberGroup();
  const phone = await openApp(mei, {
    device: { cameraPermission: 'blocked', chosenPhotoCount: 4 },
  });
  const { page } = phone;
  const pressOverlayButton = (key) => pressDialogButton(page, t('photos:send'), t(key));
  async function openCamera() {
    await getButton(page, t('chat:composer.attach')).click();
    await captureScreen(page, 'attachments');
    await pressDialogButton(page, t('chat:composer.attach'), t('photos:take'));
  }
  await openGroup(page, group, t('groups:tabs.chat'));
  await openCamera();
  await captureScreen(page, 'camera-denied');
  await pressOverlayButton('common:close');

  await phone.setDeviceState({ cameraPermission: 'granted', isCameraAvailable: false });
  await openCamera();
  await captureScreen(page, 'camera-failed');
  await phone.setDeviceState({ isCameraAvailable: true });
  await pressOverlayButton('common:retry');
  await captureScreen(page, 'camera');
  await pressOverlayButton('chat:camera.shutter');
  await pressOverlayButton('photos:chooseFromLibrary');
  await expect(page.getByRole('radio')).toHaveCount(5);
  await page.getByRole('textbox', { name: t('photos:composer.caption') }).fill('Worth the queue');
  await captureScreen(page, 'editor');

  const restoreUploads = await phone.failRequests(UPLOAD_PATTERN);
  await pressOverlayButton('chat:composer.send');
  await expect(getButton(page, t('photos:upload.retry'))).toHaveCount(5);
  await captureScreen(page, 'album-failed');
  await getButton(page, t('photos:upload.retry')).first().click();
  await captureScreen(page, 'album-photo-failed');
  await pressDialogButton(page, t('photos:upload.failed'), t('photos:composer.remove'));
  await restoreUploads();
  const releaseUploads = await phone.holdRequests(UPLOAD_PATTERN);
  await getButton(page, t('common:retry')).click();
  await captureScreen(page, 'album-uploading');

  const restoreDownloads = await phone.failRequests('GET /photos/*');
  await releaseUploads();
  await expect(getButton(page, t('photos:loadFailed'))).toHaveCount(4);
  await captureScreen(page, 'album-unavailable');
  await restoreDownloads();
  await getButton(page, t('photos:loadFailed')).first().click();
  await getButton(page, t('photos:photoAt', { position: 1, total: 4 })).click();
  await captureScreen(page, 'album-viewer');
});

test('a gallery', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  const phone = await openApp(users.mei, { device: { chosenPhotoCount: 2 } });
  const { page } = phone;
  const releaseDownloads = await phone.holdRequests('GET /photos/*');
  await openGroup(page, groups['Friday Ramen Club'], t('groups:tabs.restaurants'));
  await captureScreen(page, 'placeholders');
  await releaseDownloads();
  await captureScreen(page, 'covers');

  const restoreList = await phone.failRequests('GET /groups/*/restaurants/*/photos');
  await getPlaceRow(page, '麺屋 こはる').click();
  await getButton(page, t('photos:seeAll')).click();
  await captureScreen(page, 'gallery-failed');
  await restoreList();
  await getButton(page, t('common:retry')).click();
  await getButton(page, t('photos:photoAt', { position: 1, total: 3 })).click();
  await captureScreen(page, 'viewer');
  await getButton(page, t('photos:menu.title')).click();
  await captureScreen(page, 'menu');
  await pressDialogButton(page, t('photos:menu.title'), t('photos:menu.move'));
  await captureScreen(page, 'choose-restaurant');
  await getPlaceRow(page, '蜀香楼').click();
  await captureScreen(page, 'choose-visit');
  await getButton(page, t('common:dismiss'))
    .last()
    .click({ position: { x: 10, y: 10 } });
  await pressDialogButton(page, t('photos:photo'), t('common:close'));

  await phone.failRequests(UPLOAD_PATTERN);
  await getButton(page, t('photos:add')).click();
  await captureScreen(page, 'add');
  await pressDialogButton(page, t('photos:add'), t('photos:chooseFromLibrary'));
  await pressDialogButton(page, t('photos:add'), t('common:add'));
  await expect(getButton(page, t('photos:upload.retry'))).toHaveCount(2);
  await captureScreen(page, 'gallery');
  await getButton(page, t('common:back')).click();
  await getButton(page, t('photos:upload.retry')).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'strip');
});

test('a gallery while loading, offline and empty', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  const group = groups['Friday Ramen Club'];
  const phone = await openApp(users.mei);
  const { page } = phone;
  phone.allowAccessErrors();
  await openGroup(page, group, t('groups:tabs.restaurants'));
  const releaseList = await phone.holdRequests('GET /groups/*/restaurants/*/photos');
  await getPlaceRow(page, '麺屋 こはる').click();
  await getButton(page, t('photos:seeAll')).click();
  await captureScreen(page, 'gallery-loading');
  await releaseList();
  await expect(getButton(page, t('photos:photoAt', { position: 1, total: 3 }))).toBeVisible();
  await phone.goOffline();
  await captureScreen(page, 'gallery-offline');
  await phone.goOnline();

  const { id } = (await listRestaurants(users.mei, group)).find(
    ({ name }) => name === '麺屋 こはる',
  );
  const photos = await callApi(users.mei, 'GET', `/groups/${group.id}/restaurants/${id}/photos`);
  for (const { photoKey } of photos) {
    await callApi(users.mei, 'DELETE', `/groups/${group.id}/photos/${photoKey}`);
  }
  await expect(page.getByText(t('photos:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'gallery-empty');
});
