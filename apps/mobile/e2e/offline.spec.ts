import { formatInviteCode } from '../src/utils/inviteCode';
import { getButton, getField } from './support/account';
import {
  callApi,
  createGroup,
  createUser,
  getInvite,
  saveRestaurant,
  sendMessage,
  type TestGroup,
  type TestUser,
} from './support/api';
import { getGroupCard, openGroup } from './support/groups';
import type { Phone } from './support/Phone';
import { readQueryCache } from './support/queryCache';
import { createJoinedGroup } from './support/realtime';
import { waitForStoredText } from './support/storage';
import { expect, test, type OpenApp } from './support/test';

interface CachedGroup {
  mei: TestUser;
  kenji: TestUser;
  group: TestGroup;
  phone: Phone;
}

/** Launches Mei's phone and waits for the prefetch. She never opens the group. */
async function cacheGroup(openApp: OpenApp): Promise<CachedGroup> {
  const { mei, kenji, group } = await createJoinedGroup();
  await saveRestaurant(kenji, group, 'Forno Piccolo');
  await sendMessage(kenji, group, 'Pizza tonight?');
  const phone = await openApp(mei);
  const paths = ['members', 'messages', 'restaurants'].map((name) => `/groups/${group.id}/${name}`);
  await expect
    .poll(async () => Object.keys(await readQueryCache(phone)), { timeout: 30_000 })
    .toEqual(expect.arrayContaining(paths));
  return { mei, kenji, group, phone };
}

test('a group is readable after a cold start without a network', async ({ openApp }) => {
  const { group, phone } = await cacheGroup(openApp);
  const { page } = phone;

  await phone.goOffline();
  await phone.restart();

  await openGroup(page, group, 'Chat');
  await expect(page.getByText('Pizza tonight?', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByText('Kenji', { exact: true }).filter({ visible: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Restaurants' }).click();
  await page.getByRole('button', { name: 'Forno Piccolo' }).first().click();
  await expect(page.getByText('Saved by Kenji')).toBeVisible();
});

test("an owner's invite code shows after a cold start without a network", async ({ openApp }) => {
  const owner = await createUser();
  const group = await createGroup(owner);
  const { code } = await getInvite(owner, group);
  const phone = await openApp(owner);
  await waitForStoredText(phone, code);
  await phone.goOffline();
  await phone.restart();

  await openGroup(phone.page, group, 'Members');
  await getButton(phone.page, 'Share invite').click();

  await expect(phone.page.getByText(formatInviteCode(code))).toBeVisible();
});

test('a launch with a cache shows Groups before any response', async ({ openApp }) => {
  const { group, phone } = await cacheGroup(openApp);
  await phone.holdRequests('GET /*');

  await phone.restart();

  await expect(getGroupCard(phone.page, group)).toContainText('Pizza tonight?');
});

test('sending offline is refused, and the text is neither lost nor queued', async ({ openApp }) => {
  const { mei, kenji, group, phone } = await cacheGroup(openApp);
  const { page } = phone;
  await openGroup(page, group, 'Chat');
  await phone.goOffline();

  await getField(page, 'Message').fill('Count me in');
  await getButton(page, 'Send').click();

  // One is the banner, and the other is the toast.
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toHaveCount(2);
  await sendMessage(kenji, group, 'Anyone?');
  await phone.goOnline();
  await expect(page.getByText('Anyone?', { exact: true })).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('Count me in');
  const history = await callApi(mei, 'GET', `/groups/${group.id}/messages`);
  expect(JSON.stringify(history)).not.toContain('Count me in');
});

test('saving a note offline is refused, and the text stays', async ({ openApp }) => {
  const { group, phone } = await cacheGroup(openApp);
  const { page } = phone;
  await openGroup(page, group);
  await page.getByRole('button', { name: 'Forno Piccolo' }).first().click();
  await phone.goOffline();

  await page.getByRole('button', { name: 'Add a note' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill('Order the marinara');
  await sheet.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(sheet.getByText("You're offline")).toBeVisible();
  await expect(sheet.getByRole('textbox')).toHaveValue('Order the marinara');
});
