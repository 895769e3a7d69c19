import { getButton } from './support/account';
import { saveRestaurant } from './support/api';
import { createTwoMemberGroup, pressAndHold, submitGalleryPhoto } from './support/chat';
import { getPlaceRow } from './support/detail';
import { getToast, openGroup, pressDialogButton } from './support/groups';
import { expect, test } from './support/test';

const NAME = '麺屋 こはる';

const getCover = (page) => getPlaceRow(page, NAME).locator('img[src*="/photos/"]');
const getViewer = (page) => page.getByRole('dialog', { name: 'Photo', exact: true });

async function openAlbum(openApp) {
  const members = await createTwoMemberGroup();
  const phone = await openApp(members.mei, { device: { chosenPhotoCount: 3 } });
  await openGroup(phone.page, members.group, 'Chat');
  await submitGalleryPhoto(phone.page);
  await getButton(phone.page, 'Photo 1 of 3').click();
  await expect(getViewer(phone.page).getByText('1 of 3')).toBeVisible();
  return { ...members, phone, page: phone.page };
}

test('a swipe shows the next photo of an album', async ({ openApp }) => {
  const { page } = await openAlbum(openApp);
  await getViewer(page).hover({ position: { x: 320, y: 420 } });

  await page.mouse.down();
  await page.mouse.move(60, 420, { steps: 10 });
  await page.mouse.up();

  await expect(getViewer(page).getByText('2 of 3')).toBeVisible();
});

test('the viewer saves the full photo', async ({ openApp }) => {
  const { phone, page } = await openAlbum(openApp);

  await getButton(page, 'Save to your photos').click();

  await expect(getToast(page, 'Saved to your photos')).toBeVisible();
  const [url] = (await phone.getDeviceState()).savedPhotoUrls;
  expect([url, (await page.request.get(url)).status()]).toEqual([
    expect.stringContaining('size=full'),
    200,
  ]);
});

test("a deleted photo leaves another member's image cache", async ({ openApp }) => {
  const { page, kenji, group } = await openAlbum(openApp);
  const kenjiPhone = await openApp(kenji);
  await openGroup(kenjiPhone.page, group, 'Chat');
  await expect(getButton(kenjiPhone.page, 'Photo 1 of 3')).toBeVisible();

  await getButton(page, 'Photo options').click();
  await pressDialogButton(page, 'Photo options', 'Delete photo');
  await pressDialogButton(page, 'Delete this photo?', 'Delete');

  await expect(getButton(kenjiPhone.page, 'Photo 1 of 2')).toBeVisible();
  expect((await kenjiPhone.getDeviceState()).evictedCacheKeys).toHaveLength(2);
});

test('a chat photo that is added to a restaurant becomes its cover', async ({ openApp }) => {
  const { mei, group } = await createTwoMemberGroup();
  await saveRestaurant(mei, group, NAME);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');
  await submitGalleryPhoto(page);

  await pressAndHold(getButton(page, 'Photo'));
  await getButton(page, 'Add to a restaurant').click();
  await getPlaceRow(page, NAME).click();
  await page.getByRole('tab', { name: 'Restaurants' }).click();

  await expect(getCover(page)).toHaveJSProperty('naturalWidth', 640);
});

test("a chosen cover reaches another member's list", async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await saveRestaurant(mei, group, NAME);
  const { page } = await openApp(mei, { device: { chosenPhotoCount: 2 } });
  const { page: kenjiPage } = await openApp(kenji);
  await openGroup(kenjiPage, group, 'Restaurants');
  await openGroup(page, group, 'Restaurants');
  await getPlaceRow(page, NAME).click();
  await getButton(page, 'Add photos').last().click();
  await pressDialogButton(page, 'Add photos', 'Choose photos');
  await pressDialogButton(page, 'Add photos', 'Add');
  const newestTile = getButton(page, 'Photo 1 of 2');
  const newestUrl = await newestTile.locator('img[src*="/photos/"]').getAttribute('src');

  await newestTile.click();
  await getButton(page, 'Photo options').click();
  await pressDialogButton(page, 'Photo options', 'Use as cover');

  await expect(getCover(kenjiPage).last()).toHaveAttribute(
    'src',
    new RegExp(new URL(newestUrl).pathname),
  );
});
