import { getButton, getField } from './support/account';
import { callApi, createUser, sendMessage } from './support/api';
import { createTwoMemberGroup } from './support/chat';
import {
  getGroupCard,
  getToast,
  openGroup,
  openGroupSettings,
  openJoin,
  pressDialogButton,
} from './support/groups';
import { expect, test } from './support/test';

test('acceptance check 2: a user without groups sees Create and Join', async ({ openApp }) => {
  const { page } = await openApp(await createUser());

  await expect(page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
  await expect(getButton(page, 'Create a group')).toBeVisible();
  await expect(getButton(page, 'Join a group')).toBeVisible();
});

test('a card shows the city, the counts and the latest message', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'Curry again?');
  const { page } = await openApp(mei);

  await expect(getGroupCard(page, group)).toContainText(
    /Tokyo · 2 members · 0 places.*Kenji: Curry again\?/,
  );
});

test('a new group opens in the current city and leads to its invite', async ({ openApp }) => {
  const { page } = await openApp(await createUser());
  await getButton(page, 'Create a group').click();
  await getField(page, 'Group name').fill(' 金曜ラーメン部 ');
  await expect(getButton(page, 'City: Tokyo. Change city')).toBeVisible();
  await getButton(page, 'Create group').click();

  await expect(getButton(page, '金曜ラーメン部, group settings')).toContainText('Tokyo · 1 member');
  await getButton(page, 'Invite friends').click();
  await expect(page.getByRole('img', { name: 'Invite QR code' })).toBeVisible();
});

test('an edited retry after a lost response creates one group', async ({ openApp }) => {
  const mei = await createUser();
  const phone = await openApp(mei);
  const { page } = phone;
  await getButton(page, 'Create a group').click();
  await getField(page, 'Group name').fill('Lnuch');
  await expect(getButton(page, 'City: Tokyo. Change city')).toBeVisible();
  const restoreResponses = await phone.dropResponses('POST /groups');
  await getButton(page, 'Create group').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await restoreResponses();

  await getField(page, 'Group name').fill('Lunch');
  await getButton(page, 'Create group').click();

  await expect(getButton(page, 'Lunch, group settings')).toBeVisible();
  expect(await callApi(mei, 'GET', '/groups')).toMatchObject({ groups: [{ name: 'Lunch' }] });
});

test('creation names a short name and a missing city under their fields', async ({ openApp }) => {
  const { page } = await openApp(await createUser(), { device: { locationPermission: 'denied' } });
  await getButton(page, 'Create a group').click();
  await getField(page, 'Group name').fill('🍜');
  await getButton(page, 'Create group').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Use at least 2 characters.',
    'Choose the city where your group eats.',
  ]);
});

test("a new name reaches a member's open screen", async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  const { page: memberPage } = await openApp(kenji);
  await openGroup(memberPage, group);
  const { page } = await openApp(mei);
  await openGroupSettings(page, group);
  await getButton(page, 'Rename group').click();
  await getField(page, 'Group name').fill('Noodle Night');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Noodle Night' })).toBeVisible();
  await expect(getButton(memberPage, 'Noodle Night, group settings')).toBeVisible();
});

test('a hidden group is not found by search', async ({ openApp }) => {
  const { mei, group } = await createTwoMemberGroup();
  const { page } = await openApp(mei);
  await openGroupSettings(page, group);
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    page.getByRole('switch', { name: 'Hide from search' }).click(),
  ]);

  const { page: strangerPage } = await openApp(await createUser('Sora'));
  await openJoin(strangerPage);
  await strangerPage.getByLabel('Search groups').fill(group.name);
  await expect(strangerPage.getByRole('heading', { name: 'No groups found' })).toBeVisible();
});

test('a member is told who can invite', async ({ openApp }) => {
  const { kenji, group } = await createTwoMemberGroup();
  const { page } = await openApp(kenji);
  await openGroup(page, group, 'Members');

  await expect(page.getByText('Only the owner can invite people. Ask Mei')).toBeVisible();
  await expect(getButton(page, 'Share invite')).toBeHidden();
});

const LOSES_ACCESS = { beforeLaunch: (phone) => phone.allowAccessErrors() };

test('a member can leave', async ({ openApp }) => {
  const { kenji, group } = await createTwoMemberGroup();
  const { page } = await openApp(kenji, LOSES_ACCESS);
  await openGroup(page, group, 'Members');
  await getButton(page, 'Group settings').click();
  await getButton(page, 'Leave group').click();
  await pressDialogButton(page, `Leave ${group.name}?`, 'Leave group');

  await expect(getToast(page, `You left ${group.name}`)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
});

test('an owner who tries to leave is led to a transfer, and can then leave', async ({
  openApp,
}) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  const { page } = await openApp(mei, LOSES_ACCESS);
  await openGroupSettings(page, group);
  await getButton(page, 'Leave group').click();
  await pressDialogButton(page, 'You own this group', 'Transfer ownership');
  await pressDialogButton(page, 'Transfer ownership', 'Kenji');
  await pressDialogButton(page, 'Make Kenji the owner?', 'Make owner');
  await expect(getButton(page, 'Rename group')).toBeHidden();
  await getButton(page, 'Leave group').click();
  await pressDialogButton(page, `Leave ${group.name}?`, 'Leave group');

  await expect(page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
  expect(await callApi(kenji, 'GET', `/groups/${group.id}/members`)).toMatchObject([
    { userId: kenji.id, isOwner: true },
  ]);
});

test("a removed member is taken out of the group's screens with a notice", async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  const { page: memberPage } = await openApp(kenji, LOSES_ACCESS);
  await openGroupSettings(memberPage, group);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Members');
  await getButton(page, 'Options for Kenji').click();
  await pressDialogButton(page, 'Kenji', 'Remove from group');
  await pressDialogButton(page, 'Remove Kenji?', 'Remove');

  await expect(getToast(memberPage, `You were removed from ${group.name}`)).toBeVisible();
  await expect(memberPage.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '1 member' })).toBeVisible();
});

test('a member who was removed while offline gets the notice on reconnection', async ({
  openApp,
}) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  const phone = await openApp(kenji);
  await openGroup(phone.page, group, 'Members');
  await phone.goOffline();
  await callApi(mei, 'DELETE', `/groups/${group.id}/members/${kenji.id}`);
  await phone.goOnline();

  await expect(getToast(phone.page, `You're no longer in ${group.name}`)).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
});

test('deletion closes the group for the owner and for members', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  const { page: memberPage } = await openApp(kenji, LOSES_ACCESS);
  await openGroup(memberPage, group);
  const { page } = await openApp(mei, LOSES_ACCESS);
  await openGroupSettings(page, group);
  await getButton(page, 'Delete group').click();
  await pressDialogButton(page, `Delete ${group.name}?`, 'Delete group');

  await expect(getToast(memberPage, `${group.name} was deleted`)).toBeVisible();
  await expect(memberPage.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
});
