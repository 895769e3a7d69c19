import { getButton } from './support/account';
import { backdateMessages, callApi, sendMessage } from './support/api';
import {
  createTwoMemberGroup,
  getBubble,
  getComposer,
  pressAndHold,
  sendNumberedMessages,
  submitText,
} from './support/chat';
import { openGroup } from './support/groups';
import { expect, test } from './support/test';

async function openChat(openApp, user, group) {
  const { page } = await openApp(user);
  await openGroup(page, group, 'Chat');
  return page;
}

function sendReply(user, group, original) {
  const body = { text: 'West', replyToId: original.id, clientMessageId: crypto.randomUUID() };
  return callApi(user, 'POST', `/groups/${group.id}/messages`, body);
}

test('a quote loses its text when the original is deleted', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  const original = await sendMessage(kenji, group, 'Which exit?');
  const page = await openChat(openApp, mei, group);
  await pressAndHold(getBubble(page, 'Which exit?'));
  await getButton(page, 'Reply').click();
  await submitText(page, 'West');
  await expect(getButton(page, 'Reply to Kenji: Which exit?')).toBeVisible();

  await callApi(kenji, 'DELETE', `/groups/${group.id}/messages/${original.id}`);

  await expect(getButton(page, 'Reply to Kenji: Message deleted')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain('Which exit?');
});

for (const [name, ageDays] of [
  ['is loaded', 0],
  ['is outside the loaded window', 10],
]) {
  test(`a quote jumps to an original that ${name}, and back`, async ({ openApp }) => {
    const { mei, kenji, group } = await createTwoMemberGroup();
    await sendNumberedMessages(kenji, group, 'Before', 25);
    const original = await sendMessage(kenji, group, 'Which exit?');
    await sendNumberedMessages(kenji, group, 'After', 55);
    if (ageDays > 0) await backdateMessages(group, ageDays);
    await sendReply(kenji, group, original);
    const page = await openChat(openApp, mei, group);

    await getButton(page, 'Reply to Kenji: Which exit?').click();
    await expect(page.getByTestId('row-highlight')).toBeInViewport();
    await expect(page.getByTestId('row-highlight')).toBeHidden();
    await expect(getBubble(page, 'Which exit?')).toBeInViewport();

    await getButton(page, 'Go to the latest message').click();
    await expect(getBubble(page, 'West')).toBeInViewport();
  });
}

test('a mention is completed after a kana composition', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await callApi(kenji, 'PATCH', '/account', { displayName: 'ケンジ' });
  const page = await openChat(openApp, mei, group);
  const devTools = await page.context().newCDPSession(page);
  await getComposer(page).fill('明日＠');

  for (const text of ['k', 'け', 'けn', 'けん']) {
    const range = { selectionStart: text.length, selectionEnd: text.length };
    await devTools.send('Input.imeSetComposition', { text, ...range });
  }
  await expect(getComposer(page)).toHaveValue('明日＠けん');
  await getButton(page, 'Mention ケンジ').click();

  await expect(getComposer(page)).toHaveValue('明日@ケンジ ');
});
