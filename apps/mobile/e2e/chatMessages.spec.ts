import { getButton } from './support/account';
import { callApi, createGroup, sendMessage } from './support/api';
import {
  blockSocket,
  createTwoMemberGroup,
  getBubble,
  getComposer,
  getMessageList,
  listStoredMessages,
  pressAndHold,
  submitText,
} from './support/chat';
import { openGroup, pressDialogButton } from './support/groups';
import { readStoredValues } from './support/storage';
import { expect, test } from './support/test';

const SEND_PATTERN = 'POST /groups/*/messages';

async function openChat(openApp, user, group, options?) {
  const phone = await openApp(user, options);
  await openGroup(phone.page, group, 'Chat');
  await expect(getComposer(phone.page)).toBeVisible();
  return phone;
}

test('a text reaches the other member live', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  const meiPhone = await openChat(openApp, mei, group);
  const kenjiPhone = await openChat(openApp, kenji, group);

  await submitText(meiPhone.page, 'Ramen tonight?');
  await expect(getBubble(kenjiPhone.page, 'Ramen tonight?')).toBeInViewport();
  await submitText(kenjiPhone.page, '行きましょう');
  await expect(getBubble(meiPhone.page, '行きましょう')).toBeInViewport();
  await expect(meiPhone.page.getByRole('article')).toHaveCount(2);
});

test('a text appears as sending before the server answers', async ({ openApp }) => {
  const { mei, group } = await createTwoMemberGroup();
  const phone = await openChat(openApp, mei, group);
  const releaseRequests = await phone.holdRequests(SEND_PATTERN);
  await submitText(phone.page, 'On my way');

  await expect(getBubble(phone.page, 'On my way')).toBeVisible();
  await expect(phone.page.getByText('Sending…')).toBeVisible();
  await releaseRequests();
  await expect(phone.page.getByText('Sending…')).toBeHidden();
});

test('a retry after a lost response posts no duplicate', async ({ openApp }) => {
  const { mei, group } = await createTwoMemberGroup();
  // The socket would otherwise deliver the message, and resolve the failure by itself.
  const phone = await openChat(openApp, mei, group, { beforeLaunch: blockSocket });
  const restoreResponses = await phone.dropResponses(SEND_PATTERN);
  await submitText(phone.page, 'Table for six');
  await expect(phone.page.getByText('Not sent')).toBeVisible();

  await restoreResponses();
  await getButton(phone.page, 'Retry').click();
  await expect(phone.page.getByText(/Not sent|Sending…/)).toBeHidden();
  await expect(getBubble(phone.page, 'Table for six')).toHaveCount(1);
  expect(await listStoredMessages(mei, group)).toHaveLength(1);
});

test('a text that was sending at a restart is restored as failed', async ({ openApp }) => {
  const { mei, group } = await createTwoMemberGroup();
  const phone = await openChat(openApp, mei, group);
  await phone.holdRequests(SEND_PATTERN);
  await submitText(phone.page, 'Running late');
  await expect(phone.page.getByText('Sending…')).toBeVisible();
  await expect
    .poll(() => readStoredValues(phone, 'persist:outbox'))
    .toEqual([expect.stringContaining('Running late')]);

  await phone.restart();
  await openGroup(phone.page, group, 'Chat');
  await expect(getBubble(phone.page, 'Running late')).toBeVisible();
  await expect(phone.page.getByText('Not sent')).toBeVisible();
});

test('a failed text can be discarded', async ({ openApp }) => {
  const { mei, group } = await createTwoMemberGroup();
  const phone = await openChat(openApp, mei, group);
  await phone.failRequests(SEND_PATTERN);
  await submitText(phone.page, 'Never mind');

  await getButton(phone.page, 'Discard').click();
  await pressDialogButton(phone.page, 'Discard this message?', 'Discard');
  await expect(getBubble(phone.page, 'Never mind')).toHaveCount(0);
});

test('a text over 2,000 characters is kept whole and cannot be sent', async ({ openApp }) => {
  const { mei, group } = await createTwoMemberGroup();
  const { page } = await openChat(openApp, mei, group);
  await getComposer(page).fill('🍜'.repeat(2001));

  await expect(page.getByText('2001/2000')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('the limit of 2,000 characters counts an emoji once', async ({ openApp }) => {
  const { mei, group } = await createTwoMemberGroup();
  const { page } = await openChat(openApp, mei, group);
  await submitText(page, '🍜'.repeat(2000));

  await expect.poll(() => listStoredMessages(mei, group)).toHaveLength(1);
});

test('each group keeps its own draft', async ({ openApp }) => {
  const { mei, group } = await createTwoMemberGroup();
  const otherGroup = await createGroup(mei);
  const { page } = await openChat(openApp, mei, group);
  await getComposer(page).fill('Half a thought');

  await getButton(page, 'Back').click();
  await openGroup(page, otherGroup, 'Chat');
  await expect(getComposer(page)).toHaveValue('');
  await getButton(page, 'Back').click();
  await openGroup(page, group, 'Chat');
  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a deleted message reads "Message deleted" for every member', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(mei, group, 'Wrong chat');
  const phones = [await openChat(openApp, mei, group), await openChat(openApp, kenji, group)];
  const [{ page: meiPage }] = phones;

  await pressAndHold(getBubble(meiPage, 'Wrong chat'));
  await pressDialogButton(meiPage, 'Message', 'Delete');
  await pressDialogButton(meiPage, 'Delete this message?', 'Delete');
  for (const { page } of phones) {
    await expect(getMessageList(page).getByText('Message deleted')).toBeVisible();
    await expect(getBubble(page, 'Wrong chat')).toHaveCount(0);
  }
});

test("a member who is not the owner cannot delete another's message", async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(mei, group, 'Door code 4821');
  const { page } = await openChat(openApp, kenji, group);

  await pressAndHold(getBubble(page, 'Door code 4821'));
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    'Reply',
    'Copy',
    'Report message',
    'Block Mei',
    'Cancel',
  ]);
});

test('Copy writes a message to the clipboard', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'Door code 4821');
  const { page } = await openChat(openApp, mei, group);

  await pressAndHold(getBubble(page, 'Door code 4821'));
  await pressDialogButton(page, 'Message', 'Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Door code 4821');
});

test('a link in a message opens', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'Menu: https://example.com/menu.');
  const phone = await openChat(openApp, mei, group);

  await phone.page.getByRole('link').click();
  expect((await phone.getDeviceState()).openedUrls).toEqual(['https://example.com/menu']);
});

test('the messages of a deleted account stay as "Deleted user"', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'Goodbye');
  const { page } = await openChat(openApp, mei, group);
  await expect(getMessageList(page).getByText('Kenji', { exact: true })).toBeVisible();

  await callApi(kenji, 'POST', '/account/deletion', { password: kenji.password });
  await expect(getMessageList(page).getByText('Deleted user', { exact: true })).toBeVisible();
  await expect(getMessageList(page)).not.toContainText('Kenji');
  await expect(getBubble(page, 'Goodbye')).toBeVisible();
});
