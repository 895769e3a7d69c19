import type { Locator, Page } from '@playwright/test';

import { SYSTEM_SETTINGS_URL } from '../dev/fakes/fakeDeviceState';
import {
  confirmVerificationLink,
  getButton,
  getField,
  submitSignIn,
  submitSignUp,
} from './support/account';
import {
  addMember,
  callApi,
  createEmailAddress,
  createGroup,
  createUser,
  getInvite,
  requestToJoin,
  type TestGroup,
} from './support/api';
import { getGroupCard, getToast, openGroup, openJoin, pressDialogButton } from './support/groups';
import { waitForMail } from './support/mail';
import { expect, test } from './support/test';

async function createInvitation() {
  const [owner, invitee] = [await createUser('Mei'), await createUser('Sora')];
  const group = await createGroup(owner);
  return { owner, invitee, group, invite: await getInvite(owner, group) };
}

async function openScanner(page: Page): Promise<void> {
  await openJoin(page);
  await getButton(page, 'Scan QR code').click();
}

async function submitCode(page: Page, text: string): Promise<void> {
  await getButton(page, 'Enter a code').click();
  await getField(page, 'Invite code').fill(text);
  await getButton(page, 'Find group').click();
}

function getRequestButton(page: Page, group: TestGroup): Locator {
  return getButton(page, `Request to join ${group.name}`);
}

function getCancelButton(page: Page, group: TestGroup): Locator {
  return getButton(page, `${group.name}, pending. Cancel request`);
}

test('acceptance check 3: a friend joins by QR code after the owner approves', async ({
  openApp,
}) => {
  const { owner, invitee, group } = await createInvitation();
  const ownerPhone = await openApp(owner, { colorScheme: 'dark' });
  await openGroup(ownerPhone.page, group, 'Members');
  await getButton(ownerPhone.page, 'Share invite').click();

  const inviteePhone = await openApp(invitee);
  await openScanner(inviteePhone.page);
  await inviteePhone.scanQrCode(ownerPhone.page.getByRole('img', { name: 'Invite QR code' }));
  await getRequestButton(inviteePhone.page, group).click();
  await getButton(inviteePhone.page, 'Back').click();
  await expect(getCancelButton(inviteePhone.page, group)).toBeVisible();

  await ownerPhone.waitForNotification('Sora wants to join');
  await getButton(ownerPhone.page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await expect(
    ownerPhone.page.getByRole('tab', { name: 'Members, 1 person wants to join' }),
  ).toBeVisible();
  await expect(ownerPhone.page.getByText('Used your invite')).toBeVisible();
  await getButton(ownerPhone.page, 'Approve Sora').click();

  await expect(getGroupCard(inviteePhone.page, group)).toContainText('2 members');
});

test('a group found by search shows Pending after a request', async ({ openApp }) => {
  const { invitee, group } = await createInvitation();
  const { page } = await openApp(invitee);
  await openJoin(page);
  await page.getByLabel('Search groups').fill(group.name.toLowerCase());
  await getRequestButton(page, group).click();

  await expect(getCancelButton(page, group)).toHaveText('Pending');
});

test('a pending request can be cancelled from its card', async ({ openApp }) => {
  const { owner, invitee, group } = await createInvitation();
  await requestToJoin(invitee, group);
  const { page } = await openApp(invitee);
  await getCancelButton(page, group).click();
  await pressDialogButton(page, 'Cancel your request?', 'Cancel request');

  await expect(page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
  expect(await callApi(owner, 'GET', `/groups/${group.id}/join-requests`)).toEqual([]);
});

test("a rejection removes the requester's card and notifies them", async ({ openApp }) => {
  const { owner, invitee, group } = await createInvitation();
  await requestToJoin(invitee, group);
  const inviteePhone = await openApp(invitee);
  await expect(getCancelButton(inviteePhone.page, group)).toBeVisible();
  const { page } = await openApp(owner);
  await openGroup(page, group, 'Members');
  await expect(page.getByText('Found it in search')).toBeVisible();
  await getButton(page, 'Reject Sora').click();

  await expect(page.getByRole('heading', { name: 'Wants to join' })).toBeHidden();
  await expect(getCancelButton(inviteePhone.page, group)).toBeHidden();
  await inviteePhone.waitForNotification('declined');
});

test('a requester learns of a deletion that happened while the app was closed', async ({
  openApp,
}) => {
  const { owner, invitee, group } = await createInvitation();
  await requestToJoin(invitee, group);
  await callApi(owner, 'DELETE', `/groups/${group.id}`);
  const { page } = await openApp(invitee);
  const notice = page.getByText(`${group.name} was deleted before your request was answered.`);
  await expect(notice).toBeVisible();

  await getButton(page, 'OK').click();

  await expect(notice).toBeHidden();
});

test('a foreign QR code has its own message', async ({ openApp }) => {
  const { page } = await openApp(await createUser(), {
    device: { qrText: 'https://example.com/menu' },
  });
  await openScanner(page);

  await expect(page.getByRole('alert')).toHaveText("That QR code isn't a Forkroll invite.");
});

test('a replaced code has its own message', async ({ openApp }) => {
  const { owner, invitee, group, invite } = await createInvitation();
  await callApi(owner, 'POST', `/groups/${group.id}/invite`);
  const phone = await openApp(invitee, { device: { qrText: invite.deepLink } });
  phone.allowNetworkErrors();
  await openScanner(phone.page);

  await expect(phone.page.getByRole('alert')).toContainText("This invite doesn't work.");
});

test('an existing membership has its own message and opens the group', async ({ openApp }) => {
  const { owner, invitee, group, invite } = await createInvitation();
  await addMember(owner, group, invitee);
  const { page } = await openApp(invitee, { device: { launchUrl: invite.deepLink } });
  await expect(page.getByRole('alert')).toHaveText("You're already in this group.");

  await getButton(page, `Open ${group.name}`).click();
  await expect(page.getByRole('tab', { name: 'Restaurants' })).toBeVisible();
});

test('a repeated request has its own message', async ({ openApp }) => {
  const { invitee, group, invite } = await createInvitation();
  await requestToJoin(invitee, group);
  const { page } = await openApp(invitee);
  await openJoin(page);
  await submitCode(page, invite.url);

  await expect(page.getByRole('alert')).toHaveText("You've already asked to join this group.");
});

test('a denied camera is explained, with a Settings link and code entry', async ({ openApp }) => {
  const { invitee, group, invite } = await createInvitation();
  const phone = await openApp(invitee, { device: { permissionPromptResult: 'blocked' } });
  const { page } = phone;
  await openScanner(page);
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await getButton(page, 'Open Settings').click();
  expect((await phone.getDeviceState()).openedUrls).toEqual([SYSTEM_SETTINGS_URL]);

  await submitCode(page, [...invite.code.toLowerCase()].join(' '));
  await expect(getRequestButton(page, group)).toBeVisible();
});

test('a malformed code is explained under the field, which keeps its text', async ({ openApp }) => {
  const { page } = await openApp(await createUser());
  await openJoin(page);
  await submitCode(page, 'K7PM 4XQO');

  await expect(page.getByRole('alert')).toContainText('A code has 8 letters and digits');
  await expect(getField(page, 'Invite code')).toHaveValue('K7PM 4XQO');
});

test('the whole shared text works in the code field', async ({ openApp }) => {
  const { owner, invitee, group } = await createInvitation();
  const ownerPhone = await openApp(owner);
  await openGroup(ownerPhone.page, group, 'Members');
  await getButton(ownerPhone.page, 'Share invite').click();
  await pressDialogButton(ownerPhone.page, 'Invite friends', 'Share invite');
  const [sharedText = ''] = (await ownerPhone.getDeviceState()).sharedTexts;

  const { page } = await openApp(invitee);
  await openJoin(page);
  await submitCode(page, sharedText);
  await expect(getRequestButton(page, group)).toBeVisible();
});

test('a new code replaces the one on the invite sheet', async ({ openApp }) => {
  const { owner, group, invite } = await createInvitation();
  const { page } = await openApp(owner);
  await openGroup(page, group, 'Members');
  await getButton(page, 'Share invite').click();
  await getButton(page, 'Make a new code').click();
  await pressDialogButton(page, 'Make a new code?', 'Replace code');
  await expect(getToast(page, 'New code ready')).toBeVisible();

  const { code } = await getInvite(owner, group);
  expect(code).not.toBe(invite.code);
  await expect(page.getByText(`${code.slice(0, 4)} ${code.slice(4)}`)).toBeVisible();
});

test('a deep link survives sign-up, verification and a restart, and opens Join once', async ({
  openApp,
}) => {
  const { group, invite } = await createInvitation();
  const credentials = { email: createEmailAddress(), password: 'correct horse' };
  const phone = await openApp(null, { device: { launchUrl: invite.deepLink } });
  const { page } = phone;
  await expect(page.getByText('An invite is waiting.')).toBeVisible();
  await submitSignUp(page, credentials);
  await confirmVerificationLink(page, (await waitForMail(credentials.email)).link);

  await phone.restart({ launchUrl: null });
  await getField(page, 'Password').fill(credentials.password);
  await getButton(page, "I've verified").click();
  await getRequestButton(page, group).click();
  await expect(getCancelButton(page, group)).toBeVisible();

  await phone.restart();
  await expect(getButton(page, 'City: Tokyo. Change city')).toBeVisible();
  await expect(getCancelButton(page, group)).toHaveText('Cancel request');
});

test('a deep link waits for the next sign-in if the session has expired', async ({ openApp }) => {
  const { invitee, group, invite } = await createInvitation();
  await callApi(invitee, 'POST', '/auth/logout');
  const { page } = await openApp(invitee, {
    device: { launchUrl: invite.deepLink },
    beforeLaunch: (phone) => phone.allowNetworkErrors(),
  });
  await submitSignIn(page, invitee);

  await expect(getRequestButton(page, group)).toBeVisible();
});
