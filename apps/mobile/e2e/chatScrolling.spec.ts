import {
  createTwoMemberGroup,
  getBubble,
  getComposer,
  getSettledTop,
  scrollMessages,
  sendNumberedMessages,
  submitText,
} from './support/chat';
import { openGroup } from './support/groups';
import { expect, test } from './support/test';

async function openChatWithMessages(openApp, messageCount) {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendNumberedMessages(kenji, group, 'Recent', messageCount);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');
  await getSettledTop(getBubble(page, `Recent ${messageCount}`));
  return { page, kenji, group };
}

test('a list at its end scrolls with a burst of messages', async ({ openApp }) => {
  const { page, kenji, group } = await openChatWithMessages(openApp, 1);
  await sendNumberedMessages(kenji, group, 'New', 40);

  await expect(getBubble(page, 'New 40')).toBeInViewport({ ratio: 1 });
});

test('the newest message stays visible when the list gets shorter', async ({ openApp }) => {
  const { page } = await openChatWithMessages(openApp, 30);
  await page.setViewportSize({ width: 390, height: 500 });
  await getComposer(page).fill('One\nTwo\nThree\nFour');

  await getSettledTop(getBubble(page, 'Recent 30'));
  await expect(getBubble(page, 'Recent 30')).toBeInViewport({ ratio: 1 });
});

test('sending scrolls to the sent message', async ({ openApp }) => {
  const { page } = await openChatWithMessages(openApp, 60);
  await scrollMessages(page, -1500);
  await expect(getBubble(page, 'Recent 60')).not.toBeInViewport();

  await submitText(page, 'Count me in');
  await expect(getBubble(page, 'Count me in')).toBeInViewport({ ratio: 1 });
});

test('the scroll offset survives a tab switch', async ({ openApp }) => {
  const { page } = await openChatWithMessages(openApp, 40);
  await scrollMessages(page, -600);
  const top = await getSettledTop(getBubble(page, 'Recent 20'));

  await page.getByRole('tab', { name: 'Members' }).click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  expect(await getSettledTop(getBubble(page, 'Recent 20'))).toBeCloseTo(top, -0.5);
});
