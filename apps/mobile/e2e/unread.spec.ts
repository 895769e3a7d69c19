import type { Locator, Page } from '@playwright/test';

import { getButton } from './support/account';
import { sendMessage, signInAgain, type TestGroup } from './support/api';
import { sendNumberedMessages } from './support/chat';
import { getGroupCard, openGroup } from './support/groups';
import { createJoinedGroup, launchWithProxy, waitForConnection } from './support/realtime';
import { expect, test } from './support/test';

function getBadge(page: Page, group: TestGroup): Locator {
  return getGroupCard(page, group).getByText(/^\d+\+?$/);
}

/** The list recycles its rows, so their order in the document is arbitrary. */
function readTextsFromTop(rows: Locator): Promise<(string | null)[]> {
  return rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

test('acceptance check 8: two messages show a badge of 2 until Chat opens', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  const phone = await openApp(mei);
  const { page } = phone;
  await waitForConnection(phone);

  await sendMessage(kenji, group, 'Lunch?');
  await sendMessage(kenji, group, 'Ramen?');
  await expect(getBadge(page, group)).toHaveText('2');

  await openGroup(page, group, 'Chat');
  await expect(page.getByText('Ramen?', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getGroupCard(page, group)).toBeVisible();
  await expect(getBadge(page, group)).toBeHidden();
});

test('the Chat tab counts messages while another tab is open', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  const { phone, proxy } = await launchWithProxy(openApp, mei);
  const { page } = phone;
  await openGroup(page, group, 'Chat');
  await page.getByRole('tab', { name: 'Members' }).click();
  await proxy.waitForHandledEvent('chat:close');

  await sendMessage(kenji, group, 'Lunch?');

  await expect(page.getByRole('tab', { name: 'Chat' }).getByText('1')).toBeVisible();
});

test('the badge shows 99+ from the hundredth message', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  await sendNumberedMessages(kenji, group, 'Message', 99);
  const { page } = await openApp(mei);
  await expect(getBadge(page, group)).toHaveText('99');

  await sendMessage(kenji, group, 'One more');

  await expect(getBadge(page, group)).toHaveText('99+');
});

test('a message that arrives in the visible chat is read', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  const { phone, proxy } = await launchWithProxy(openApp, mei);
  await openGroup(phone.page, group, 'Chat');
  await proxy.waitForHandledEvent('chat:open');

  const { sequenceNumber } = await sendMessage(kenji, group, 'Lunch?');

  await expect
    .poll(() => proxy.events)
    .toContainEqual({
      type: 'unread:changed',
      revision: expect.any(Number),
      readSequenceNumber: 2,
      groupId: group.id,
      unreadCount: 0,
      lastSequenceNumber: sequenceNumber,
    });
});

test('reading on one device clears the badge and notification on another', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  const phone = await openApp(mei);
  await waitForConnection(phone);
  await sendMessage(kenji, group, 'Lunch?');
  await phone.waitForNotification('Lunch?');
  await expect(getBadge(phone.page, group)).toHaveText('1');

  const tablet = await openApp(await signInAgain(mei));
  await openGroup(tablet.page, group, 'Chat');

  await expect(getBadge(phone.page, group)).toBeHidden();
  await expect.poll(async () => (await phone.getDeviceState()).notifications).toEqual([]);
});

test('messages sent during an outage appear once and in order', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  await sendMessage(kenji, group, 'Message 1');
  const { phone, proxy } = await launchWithProxy(openApp, mei);
  const messages = phone.page.getByText(/^Message \d$/);
  await openGroup(phone.page, group, 'Chat');
  await expect(messages).toHaveCount(1);

  const endOutage = await proxy.startOutage();
  await sendMessage(kenji, group, 'Message 2');
  await sendMessage(kenji, group, 'Message 3');
  endOutage();
  await sendMessage(kenji, group, 'Message 4');

  await expect
    .poll(() => readTextsFromTop(messages))
    .toEqual(['Message 1', 'Message 2', 'Message 3', 'Message 4']);
});

test('the heartbeat recovers a message whose event was lost', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  const { phone, proxy } = await launchWithProxy(openApp, mei);
  proxy.shouldDropEvent = ({ type }) => type === 'message:new';
  await sendMessage(kenji, group, 'Lunch?');

  await phone.page.clock.fastForward('00:25');

  await expect(getBadge(phone.page, group)).toHaveText('1');
});
