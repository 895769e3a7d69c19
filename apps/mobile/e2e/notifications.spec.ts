import type { JoinRequestResponse } from '../src/services/api/generatedApi';
import { confirmDialog, getButton, getSettingsTab } from './support/account';
import {
  callApi,
  createGroup,
  createUser,
  requestToJoin,
  saveRestaurant,
  sendMessage,
  type TestGroup,
  type TestUser,
} from './support/api';
import { openGroup } from './support/groups';
import type { Phone } from './support/Phone';
import { createJoinedGroup, launchWithProxy, waitForConnection } from './support/realtime';
import { expect, test, type OpenApp } from './support/test';

interface ConnectedMember {
  mei: TestUser;
  kenji: TestUser;
  group: TestGroup;
  phone: Phone;
}

/** Opens Mei's phone. */
async function connectMember(openApp: OpenApp): Promise<ConnectedMember> {
  const joinedGroup = await createJoinedGroup();
  const phone = await openApp(joinedGroup.mei);
  await waitForConnection(phone);
  return { ...joinedGroup, phone };
}

async function getNotificationBodies(phone: Phone): Promise<string[]> {
  return (await phone.getDeviceState()).notifications.map(({ body }) => body);
}

/** The worker delivers in order, so every earlier notification precedes this one. */
async function waitForLaterNotification(phone: Phone, user: TestUser): Promise<void> {
  await requestToJoin(await createUser('Sora'), await createGroup(user));
  await phone.waitForNotification('Sora');
}

test('a message shows a notification, which the app acknowledges', async ({ openApp }) => {
  const { mei, kenji, group, phone } = await connectMember(openApp);

  await sendMessage(kenji, group, 'Lunch?');

  await phone.waitForNotification('Lunch?');
  expect((await phone.getDeviceState()).notifications).toMatchObject([
    { channelId: 'messages', title: group.name, body: 'Kenji: Lunch?' },
  ]);
  await expect.poll(() => callApi(mei, 'GET', '/notifications')).toEqual([]);
});

test('a newer notification replaces only that of its own channel', async ({ openApp }) => {
  const { kenji, group, phone } = await connectMember(openApp);
  await sendMessage(kenji, group, 'Lunch?');
  await saveRestaurant(kenji, group, 'Forno Piccolo');
  await phone.waitForNotification('Forno Piccolo');

  await sendMessage(kenji, group, 'Pizza?');

  await expect
    .poll(() => getNotificationBodies(phone))
    .toEqual([expect.stringContaining('Forno Piccolo'), 'Kenji: Pizza?']);
});

test("a notification is in the device's language", async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  const phone = await openApp(mei, { language: 'ja' });
  await waitForConnection(phone);

  await saveRestaurant(kenji, group, 'Forno Piccolo');

  await expect
    .poll(() => getNotificationBodies(phone))
    .toEqual([expect.stringContaining('保存しました')]);
});

test('the Messages toggle silences messages', async ({ openApp }) => {
  const { mei, kenji, group, phone } = await connectMember(openApp);
  await getSettingsTab(phone.page).click();
  await phone.page.getByRole('switch', { name: 'Messages' }).click();
  await expect.poll(() => callApi(mei, 'GET', '/account')).toMatchObject({ notifyMessages: false });

  await sendMessage(kenji, group, 'Lunch?');

  await waitForLaterNotification(phone, mei);
  expect(await getNotificationBodies(phone)).toHaveLength(1);
});

test('the server sends no notification for a visible chat', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  const { phone, proxy } = await launchWithProxy(openApp, mei);
  await openGroup(phone.page, group, 'Chat');
  await proxy.waitForHandledEvent('chat:open');

  await sendMessage(kenji, group, 'Lunch?');

  await waitForLaterNotification(phone, mei);
  expect(proxy.events.filter(({ type }) => type === 'notification:new')).toHaveLength(1);
});

/** Sends a message while Mei's app is in the background with that chat open. */
async function sendToBackgroundChat(openApp: OpenApp): Promise<Phone> {
  const { mei, kenji, group } = await createJoinedGroup();
  const { phone, proxy } = await launchWithProxy(openApp, mei);
  await openGroup(phone.page, group, 'Chat');
  await proxy.waitForHandledEvent('chat:open');
  await phone.setAppState('background');
  await proxy.waitForHandledEvent('chat:close');
  await sendMessage(kenji, group, 'Lunch?');
  return phone;
}

test('an open chat causes notifications while the app is in the background', async ({
  openApp,
}) => {
  const phone = await sendToBackgroundChat(openApp);

  await expect.poll(() => getNotificationBodies(phone)).toEqual(['Kenji: Lunch?']);
});

test('a return to an open chat cancels its notification', async ({ openApp }) => {
  const phone = await sendToBackgroundChat(openApp);
  await phone.waitForNotification('Lunch?');

  await phone.setAppState('active');

  await expect.poll(() => getNotificationBodies(phone)).toEqual([]);
});

test('a notification sent without a connection shows after the next one', async ({ openApp }) => {
  const { mei, kenji, group, phone } = await connectMember(openApp);
  await phone.goOffline();
  await sendMessage(kenji, group, 'Lunch?');
  await expect.poll(() => callApi(mei, 'GET', '/notifications')).toHaveLength(1);

  await phone.goOnline();

  await expect.poll(() => getNotificationBodies(phone)).toEqual(['Kenji: Lunch?']);
});

test('a tap on a join request opens Members', async ({ openApp }) => {
  const mei = await createUser('Mei');
  const group = await createGroup(mei);
  const phone = await openApp(mei);
  await waitForConnection(phone);
  await requestToJoin(await createUser('Sora'), group);

  await phone.pressNotification('Sora');

  await expect(phone.page.getByRole('tab', { name: 'Members', selected: true })).toBeVisible();
});

test('a tap on a join request closes the invite sheet above it', async ({ openApp }) => {
  const mei = await createUser('Mei');
  const group = await createGroup(mei);
  const phone = await openApp(mei);
  await openGroup(phone.page, group, 'Members');
  await getButton(phone.page, 'Share invite').click();
  await requestToJoin(await createUser('Sora'), group);

  await phone.pressNotification('Sora');

  await expect(phone.page.getByRole('dialog')).toBeHidden();
});

test('a tap on a rejection returns to Groups', async ({ openApp }) => {
  const { mei, kenji, group, phone } = await connectMember(openApp);
  const otherGroup = await createGroup(kenji);
  await requestToJoin(mei, otherGroup);
  await openGroup(phone.page, group);
  const path = `/groups/${otherGroup.id}/join-requests`;
  const [request] = await callApi<JoinRequestResponse[]>(kenji, 'GET', path);
  await callApi(kenji, 'POST', `${path}/${request?.id}/reject`);

  await phone.pressNotification(otherGroup.name);

  await expect(phone.page.getByRole('heading', { name: 'Groups', exact: true })).toBeVisible();
});

test('a tap opens the chat from a cold start', async ({ openApp }) => {
  const { kenji, group, phone } = await connectMember(openApp);
  await sendMessage(kenji, group, 'Lunch?');
  await phone.waitForNotification('Lunch?');
  const [notification] = (await phone.getDeviceState()).notifications;

  await phone.restart({ launchNotificationData: notification?.data });

  await expect(phone.page.getByText('Lunch?', { exact: true })).toBeVisible();
});

test('a tap for a deleted group shows that it is unavailable', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  await callApi(kenji, 'DELETE', `/groups/${group.id}`);

  const { page } = await openApp(mei, {
    device: { launchNotificationData: { groupId: group.id, target: 'chat' } },
  });

  await expect(page.getByText('Group unavailable')).toBeVisible();
});

test("removal cancels the group's notifications", async ({ openApp }) => {
  const { mei, kenji, group, phone } = await connectMember(openApp);
  phone.allowAccessErrors();
  await sendMessage(kenji, group, 'Lunch?');
  await phone.waitForNotification('Lunch?');

  await callApi(kenji, 'DELETE', `/groups/${group.id}/members/${mei.id}`);

  await expect.poll(() => getNotificationBodies(phone)).toEqual([]);
});

test('sign-out cancels the notifications and the background task', async ({ openApp }) => {
  const { kenji, group, phone } = await connectMember(openApp);
  phone.allowAccessErrors();
  await sendMessage(kenji, group, 'Lunch?');
  await phone.waitForNotification('Lunch?');

  await getSettingsTab(phone.page).click();
  await getButton(phone.page, 'Sign out').click();
  await confirmDialog(phone.page, 'Sign out');

  await expect
    .poll(() => phone.getDeviceState())
    .toMatchObject({ notifications: [], isBackgroundFetchEnabled: false });
});

test('the permission prompt waits for the first group', async ({ openApp }) => {
  const mei = await createUser('Mei');
  const phone = await openApp(mei, { device: { notificationPermission: 'undetermined' } });
  await waitForConnection(phone);
  await expect(phone.page.getByText('No groups yet')).toBeVisible();
  expect(await phone.getDeviceState()).toMatchObject({ notificationPermission: 'undetermined' });

  await createGroup(mei);

  await expect
    .poll(() => phone.getDeviceState())
    .toMatchObject({ notificationPermission: 'granted' });
});
