import { getButton } from './support/account';
import { backdateMessages, sendMessage } from './support/api';
import {
  blockSocket,
  createTwoMemberGroup,
  getBubble,
  getMessageList,
  getSettledTop,
  scrollMessages,
  sendNumberedMessages,
} from './support/chat';
import { openGroup } from './support/groups';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

test('acceptance check 9: Chat opens on the last 3 days, and scrolling up loads older messages', async ({
  openApp,
  variant,
}) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  const oldMessage = await sendMessage(kenji, group, 'Five days old');
  await backdateMessages(group, 4);
  await sendMessage(kenji, group, 'One day old');
  await backdateMessages(group, 1);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');

  await getSettledTop(getBubble(page, 'One day old'));
  await expect(getBubble(page, 'Five days old')).toHaveCount(0);

  await scrollMessages(page, -2000);
  await expect(getBubble(page, 'Five days old')).toBeVisible();
  const sentAt = new Date(Date.parse(oldMessage.createdAt) - 5 * DAY_MS);
  const timeZone = variant.timezoneId;
  const time = sentAt.toLocaleString('en-US', { timeZone, timeStyle: 'short' }).replace(/\s/, ' ');
  const day = sentAt.toLocaleString('en-US', { timeZone, month: 'short', day: 'numeric' });
  const row = getMessageList(page).locator('div', { has: getBubble(page, 'Five days old') });
  await expect(row.filter({ hasNotText: 'One day old' }).first()).toContainText(`Kenji · ${time}`);
  await expect(page.getByRole('heading', { name: day })).toBeVisible();
  await expect(page.getByText('Beginning of chat')).toBeVisible();
});

test('the visible message keeps its position when a fast response prepends a window', async ({
  openApp,
}) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  for (let index = 0; index < 20; index++) {
    await sendMessage(index % 3 ? kenji : mei, group, `Old ${index}${' and more'.repeat(index)}`);
  }
  await backdateMessages(group, 5);
  await sendNumberedMessages(kenji, group, 'Recent', 25);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');
  await getSettledTop(getBubble(page, 'Recent 25'));

  await getMessageList(page).evaluate((element) => (element.scrollTop = 300));
  await getSettledTop(getBubble(page, 'Recent 3'));
  await getMessageList(page).evaluate((element) => (element.scrollTop = 100));
  const topBeforeScroll = await getSettledTop(getBubble(page, 'Recent 3'));
  await scrollMessages(page, -100);

  await expect(page.getByText('Beginning of chat')).toBeAttached();
  expect(await getSettledTop(getBubble(page, 'Recent 3'))).toBeCloseTo(topBeforeScroll + 100, -0.5);
});

test('new messages keep the offset of a scrolled list, and a button scrolls to them', async ({
  openApp,
}) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendNumberedMessages(kenji, group, 'Recent', 40);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');
  await getSettledTop(getBubble(page, 'Recent 40'));
  await scrollMessages(page, -600);
  const top = await getSettledTop(getBubble(page, 'Recent 20'));

  await sendNumberedMessages(kenji, group, 'New', 2);
  await expect(getButton(page, '2 new messages')).toBeVisible();
  expect(await getSettledTop(getBubble(page, 'Recent 20'))).toBeCloseTo(top, -0.5);

  await getButton(page, '2 new messages').click();
  await expect(getBubble(page, 'New 2')).toBeInViewport();
  await expect(getButton(page, '2 new messages')).toBeHidden();
});

test('one step loads the last message of a group that was inactive for months', async ({
  openApp,
}) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'See you in spring');
  await backdateMessages(group, 140);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');
  await expect(page.getByText('No messages in the last 3 days.')).toBeVisible();

  await getButton(page, 'Earlier messages').click();
  await expect(getBubble(page, 'See you in spring')).toBeInViewport();
});

test('a window above the page size arrives in pages', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendNumberedMessages(kenji, group, 'Busy', 130);
  const { page } = await openApp(mei);
  const pageSizes = [];
  page.on('response', async (response) => {
    if (response.request().method() === 'GET' && response.url().includes('/messages?before=')) {
      pageSizes.push((await response.json()).messages.length);
    }
  });
  await openGroup(page, group, 'Chat');
  await getSettledTop(getBubble(page, 'Busy 130'));

  await expect(async () => {
    await scrollMessages(page, -3000);
    await expect(getBubble(page, 'Busy 1')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  // The 30 oldest texts and the message about Kenji joining.
  await expect.poll(() => pageSizes).toEqual([31]);
});

test('scrolling up in a quiet chat loads older messages', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'Old');
  await backdateMessages(group, 60);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');

  await page.getByText("It's been quiet").hover();
  await page.mouse.wheel(0, -200);
  await expect(getBubble(page, 'Old')).toBeVisible();
});

/** Loads the 5-day-old message "Old", then opens the chat again after an offline cold start. */
async function reopenChatOffline(openApp) {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'Old');
  await backdateMessages(group, 5);
  await sendMessage(kenji, group, 'Recent');
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group, 'Chat');
  await getButton(page, 'Earlier messages').click();
  await waitForStoredText(phone, '"text":"Old"');
  await phone.goOffline();
  await phone.restart();
  await openGroup(page, group, 'Chat');
  return page;
}

test('a reopened chat hides the stored messages before the last 3 days', async ({ openApp }) => {
  const page = await reopenChatOffline(openApp);

  await expect(getBubble(page, 'Recent')).toBeVisible();
  await expect(getBubble(page, 'Old')).toHaveCount(0);
});

test('the stored messages before the last 3 days are readable offline', async ({ openApp }) => {
  const page = await reopenChatOffline(openApp);

  await getButton(page, 'Earlier messages').click();
  await expect(getBubble(page, 'Old')).toBeVisible();
});

test('a chat that failed to load can be retried', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'Hello');
  let restoreRequests;
  const phone = await openApp(mei, {
    async beforeLaunch(launching) {
      await blockSocket(launching);
      restoreRequests = await launching.failRequests('GET /groups/*/messages');
    },
  });
  await openGroup(phone.page, group, 'Chat');
  await expect(getButton(phone.page, 'Retry')).toBeVisible();

  await restoreRequests();
  await getButton(phone.page, 'Retry').click();
  await expect(getBubble(phone.page, 'Hello')).toBeVisible();
});
