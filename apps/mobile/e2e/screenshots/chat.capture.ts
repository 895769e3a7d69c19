import { getButton } from '../support/account';
import {
  backdateMessages,
  callApi,
  createGroup,
  createSampleData,
  createUser,
  sendMessage,
} from '../support/api';
import { captureScreen } from '../support/capture';
import {
  blockSocket,
  createTwoMemberGroup,
  getBubble,
  getSettledTop,
  pressAndHold,
  scrollMessages,
} from '../support/chat';
import { openGroup, pressDialogButton } from '../support/groups';
import { expect, test } from '../support/test';

test('conversation', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  const group = groups['Friday Ramen Club'];
  let releaseRequests;
  const phone = await openApp(users.mei, {
    async beforeLaunch(launching) {
      releaseRequests = await launching.holdRequests('GET /groups/*/messages');
    },
  });
  const { page } = phone;
  await openGroup(page, group, t('groups:tabs.chat'));
  await captureScreen(page, 'loading');
  await releaseRequests();
  await expect(page.getByRole('article').first()).toBeAttached();
  await captureScreen(page, 'filled');

  await scrollMessages(page, -300);
  await expect(getButton(page, t('chat:history.scrollToLatest'))).toBeVisible();
  await captureScreen(page, 'scrolled');
  await sendMessage(users.kenji, group, 'Or this? https://maps.apple.com/?q=Canal&ll=35.64,139.69');
  const newMessagesButton = getButton(page, t('chat:history.newMessages', { count: 1 }));
  await expect(newMessagesButton).toBeVisible();
  await captureScreen(page, 'new-messages');
  await newMessagesButton.click();
  await getSettledTop(getButton(page, t('chat:message.saveToGroup')).last());
  await phone.goOffline();
  await captureScreen(page, 'offline');
});

test('a message that is newer than the app', async ({ openApp, t }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'Are we still on for tonight?');
  await sendMessage(kenji, group, 'Newer kind');
  const { page } = await openApp(mei, {
    async beforeLaunch(launching) {
      await launching.page.route('**/groups/*/messages', async (route) => {
        const response = await route.fetch();
        const json = await response.json();
        json.messages.at(-1).kind = 'future_kind';
        await route.fulfill({ response, json });
      });
    },
  });
  await openGroup(page, group, t('groups:tabs.chat'));
  await expect(page.getByText(t('chat:message.unsupported'))).toBeVisible();
  await captureScreen(page, 'unsupported');
});

test('sending and deleting', async ({ openApp, t }) => {
  const mei = await createUser('Mei');
  const member = await createUser('Maximiliane Featherstonehaugh');
  const group = await createGroup(mei, { members: [member] });
  await sendMessage(member, group, 'Are we still on for tonight?');
  await sendMessage(member, group, 'I can book');
  await sendMessage(mei, group, 'Wrong chat');
  group.name += ' 2';
  await callApi(mei, 'PATCH', `/groups/${group.id}`, { name: group.name });
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group, t('groups:tabs.chat'));

  await pressAndHold(getBubble(page, 'Wrong chat'));
  await captureScreen(page, 'actions');
  await pressDialogButton(page, t('chat:message.actions'), t('common:delete'));
  await captureScreen(page, 'delete');
  await pressDialogButton(page, t('chat:message.deleteTitle'), t('common:delete'));

  const composer = page.getByRole('textbox');
  const restoreRequests = await phone.failRequests('POST /groups/*/messages');
  await composer.fill('Yes, 7:30 at the station');
  await getButton(page, t('chat:composer.send')).click();
  await expect(page.getByText(t('chat:outgoing.failed'))).toBeVisible();
  await getButton(page, t('common:discard')).click();
  await captureScreen(page, 'discard');
  await pressDialogButton(page, t('chat:outgoing.discardTitle'), t('common:cancel'));
  await restoreRequests();
  await phone.holdRequests('POST /groups/*/messages');
  await composer.fill('West exit');
  await getButton(page, t('chat:composer.send')).click();
  await captureScreen(page, 'outgoing');
  await composer.fill('A very long story. '.repeat(106));
  await captureScreen(page, 'too-long');
});

test('empty, quiet and failed', async ({ openApp, t }) => {
  const { mei, group: quietGroup } = await createTwoMemberGroup();
  await backdateMessages(quietGroup, 60);
  const emptyGroup = await createGroup(mei);
  let restoreRequests;
  const phone = await openApp(mei, {
    async beforeLaunch(launching) {
      await blockSocket(launching);
      restoreRequests = await launching.failRequests(`GET /groups/${emptyGroup.id}/messages`);
    },
  });
  const { page } = phone;
  await openGroup(page, quietGroup, t('groups:tabs.chat'));
  await expect(page.getByText(t('chat:history.quietTitle'))).toBeVisible();
  await captureScreen(page, 'quiet');
  await getButton(page, t('common:back')).click();

  await phone.failRequests(`GET /groups/${quietGroup.id}/changes`);
  await openGroup(page, quietGroup, t('groups:tabs.chat'));
  await expect(page.getByText(t('chat:history.refreshFailed'))).toBeVisible();
  await captureScreen(page, 'refresh-failed');
  await getButton(page, t('common:back')).click();
  await openGroup(page, emptyGroup, t('groups:tabs.chat'));
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'error');
  await restoreRequests();
  await getButton(page, t('common:retry')).click();
  await expect(page.getByRole('heading', { name: t('chat:history.emptyTitle') })).toBeVisible();
  await captureScreen(page, 'empty');
});
