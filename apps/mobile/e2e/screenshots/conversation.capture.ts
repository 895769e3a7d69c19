import { getButton } from '../support/account';
import { callApi, createSampleData, sendMessage } from '../support/api';
import { captureScreen } from '../support/capture';
import { getBubble, pressAndHold } from '../support/chat';
import { openGroup } from '../support/groups';
import { expect, test } from '../support/test';

const REPLY_TEXT = 'Five minutes from the west exit';

test('replies, reactions, mentions and search', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  const group = groups['Friday Ramen Club'];
  const path = `/groups/${group.id}/messages`;
  const { messages } = await callApi(users.kenji, 'GET', `${path}/search?query=guideline`);
  const text = '@Mei still true? 今晚吃拉面';
  const body = { text, replyToId: messages[0].id, clientMessageId: crypto.randomUUID() };
  const { id } = await callApi(users.kenji, 'POST', path, body);
  await callApi(users.alex, 'PUT', `${path}/${id}/reaction`, { emoji: '😂', isSelected: true });
  const phone = await openApp(users.mei);
  const { page } = phone;
  await openGroup(page, group, t('groups:tabs.chat'));
  await expect(getBubble(page, text)).toBeInViewport();
  await captureScreen(page, 'reply');

  await pressAndHold(getBubble(page, text));
  await captureScreen(page, 'actions');
  await getButton(page, t('chat:reply.action')).click();
  await page.getByRole('textbox', { name: t('chat:composer.label') }).fill('＠');
  await expect(getButton(page, t('chat:composer.mention', { name: 'Kenji' }))).toBeVisible();
  await captureScreen(page, 'composing');
  await page.getByRole('textbox', { name: t('chat:composer.label') }).fill('');
  await getButton(page, t('chat:reply.cancel')).click();

  await getButton(page, t('chat:reactions.summary', { counts: '👍 3, 🍜 1' })).click();
  await captureScreen(page, 'reactions');
  await page.getByRole('checkbox', { name: '👍' }).click();
  await expect(page.getByText('👍 4')).toBeVisible();
  await expect(getBubble(page, REPLY_TEXT)).toBeVisible();

  await getButton(page, t('chat:search.title')).click();
  await captureScreen(page, 'search-empty');
  const field = page.getByRole('textbox', { name: t('chat:search.placeholder') });
  await field.fill('tacos');
  await expect(page.getByText(t('chat:search.noResults'))).toBeVisible();
  await captureScreen(page, 'search-no-results');
  await field.fill('the');
  const result = page.getByRole('dialog').getByRole('button', { name: 'more of a guideline' });
  await expect(page.getByRole('dialog').getByText(REPLY_TEXT)).toBeVisible();
  await captureScreen(page, 'search-results');
  await field.fill('guide');
  await expect(page.getByRole('dialog').getByText(REPLY_TEXT)).toBeHidden();
  await result.click();
  await expect(getBubble(page, 'The name is more of a guideline')).toBeInViewport();
  await captureScreen(page, 'jump');

  await phone.goOffline();
  await getButton(page, t('chat:search.title')).click();
  await field.fill('ramen');
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test('muting', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  const group = groups['Office Lunch'];
  await sendMessage(users.kenji, group, 'Lunch at 12?');
  const { page } = await openApp(users.mei);
  await openGroup(page, group);
  await getButton(page, t('groups:openSettings', { name: group.name })).click();
  await getButton(page, t('chat:mute.title')).click();
  await captureScreen(page, 'mute-choices');
  await getButton(page, t('chat:mute.eightHours')).click();
  await expect(getButton(page, t('chat:mute.muted'))).toBeVisible();
  await captureScreen(page, 'muted-settings');
  await getButton(page, t('common:back')).click();
  await captureScreen(page, 'muted-tab');
  await getButton(page, t('common:back')).click();
  await page.getByRole('button', { name: t('chat:mute.muted') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'muted-card');
});
