import { getButton } from './support/account';
import {
  createTwoMemberGroup,
  getMessageList,
  getSettledTop,
  listStoredMessages,
  pressAndHold,
  submitGalleryPhoto,
} from './support/chat';
import { openGroup, pressDialogButton } from './support/groups';
import { expect, test } from './support/test';

const UPLOAD_PATTERN = 'POST /groups/*/photos';
const REMOTE_IMAGE = 'img[src*="/photos/"]';

async function openOwnChat(openApp, options?) {
  const members = await createTwoMemberGroup();
  const phone = await openApp(members.mei, options);
  await openGroup(phone.page, members.group, 'Chat');
  return { ...members, phone, page: phone.page };
}

test('a gallery photo reaches the other member as a thumbnail', async ({ openApp }) => {
  const { page, kenji, group } = await openOwnChat(openApp);
  const { page: kenjiPage } = await openApp(kenji);
  await openGroup(kenjiPage, group, 'Chat');

  await submitGalleryPhoto(page);
  const image = getButton(kenjiPage, 'Photo').locator(REMOTE_IMAGE);
  await expect(image).toHaveJSProperty('naturalWidth', 640);
  await expect(image).toHaveJSProperty('naturalHeight', 480);
});

test('a photo has its final size before it downloads', async ({ openApp }) => {
  const { page, kenji, group } = await openOwnChat(openApp);
  await submitGalleryPhoto(page);
  const kenjiPhone = await openApp(kenji);
  const releaseRequests = await kenjiPhone.holdRequests('GET /photos/*');
  await openGroup(kenjiPhone.page, group, 'Chat');
  const bubble = getButton(kenjiPhone.page, 'Photo');
  await getSettledTop(bubble);
  const { width, height } = await bubble.boundingBox();

  await releaseRequests();
  await expect(bubble.locator(REMOTE_IMAGE)).toHaveJSProperty('naturalWidth', 640);
  expect(await bubble.boundingBox()).toMatchObject({ width, height });
});

test('a photo from the camera is sent', async ({ openApp }) => {
  const { page, mei, group } = await openOwnChat(openApp);
  await getButton(page, 'Add to chat').click();
  await pressDialogButton(page, 'Add to chat', 'Take a photo');
  await pressDialogButton(page, 'Send photos', 'Take photo');
  await pressDialogButton(page, 'Send photos', 'Send');

  await expect(getButton(page, 'Photo')).toBeVisible();
  expect(await listStoredMessages(mei, group)).toMatchObject([{ kind: 'photo' }]);
});

test('a failed upload shows a retry icon, which sends the photo once', async ({ openApp }) => {
  const { phone, page, mei, group } = await openOwnChat(openApp);
  const restoreRequests = await phone.failRequests(UPLOAD_PATTERN);
  await submitGalleryPhoto(page);
  await expect(getButton(page, 'Send photo again')).toBeVisible();

  await restoreRequests();
  await getButton(page, 'Send photo again').click();
  await expect(getButton(page, 'Photo')).toBeVisible();
  await expect(page.getByText('Not sent')).toBeHidden();
  expect(await listStoredMessages(mei, group)).toHaveLength(1);
});

test('a refused photo shows the cause', async ({ openApp }) => {
  const { phone, page } = await openOwnChat(openApp);
  await phone.failRequests(UPLOAD_PATTERN, { status: 413, json: { code: 'photo_too_large' } });
  await submitGalleryPhoto(page);

  await expect(page.getByText('This photo is over 5 MB. Choose a smaller one.')).toBeVisible();
});

test('the viewer zooms on a double tap', async ({ openApp }) => {
  const { page } = await openOwnChat(openApp);
  await submitGalleryPhoto(page);
  await getButton(page, 'Photo').click();
  const viewer = page.getByRole('dialog', { name: 'Photo', exact: true });
  const image = viewer.getByRole('img', { name: 'Photo' }).last();
  const getImageWidth = async () => (await image.boundingBox())?.width;
  const { width } = page.viewportSize();
  await expect.poll(getImageWidth).toBe(width);

  await viewer.dblclick();
  await expect.poll(getImageWidth).toBeCloseTo(width * 2.5);
});

test('a deleted photo is erased', async ({ openApp }) => {
  const { page } = await openOwnChat(openApp);
  await submitGalleryPhoto(page);
  const image = getButton(page, 'Photo').locator(REMOTE_IMAGE);
  await expect(image).toHaveJSProperty('naturalWidth', 640);
  const photoUrl = await image.getAttribute('src');

  await pressAndHold(getButton(page, 'Photo'));
  await pressDialogButton(page, 'Photo', 'Delete');
  await pressDialogButton(page, 'Delete this message?', 'Delete');
  await expect(getMessageList(page).getByText('Message deleted')).toBeVisible();
  expect((await page.request.get(photoUrl)).status()).toBe(404);
});
