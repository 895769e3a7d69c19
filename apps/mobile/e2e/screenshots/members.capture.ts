import { getButton } from '../support/account';
import { createGroup, createUser, requestToJoin } from '../support/api';
import { captureScreen } from '../support/capture';
import { blockSocket } from '../support/chat';
import { openGroup } from '../support/groups';
import { expect, test } from '../support/test';

test('members, requests and invite before their data arrives', async ({ openApp, t }) => {
  const owner = await createUser('Mei');
  const group = await createGroup(owner, { members: [await createUser('Kenji')] });
  await requestToJoin(await createUser('Maximiliane Featherstonehaugh'), group);
  let releaseInvite, releaseMembers, restoreMembers, restoreJoinRequests;
  const phone = await openApp(owner, {
    async beforeLaunch(launching) {
      await blockSocket(launching);
      await launching.failRequests('GET /groups/*/invite');
      releaseInvite = await launching.holdRequests('GET /groups/*/invite');
      restoreJoinRequests = await launching.failRequests('GET /groups/*/join-requests');
      restoreMembers = await launching.failRequests('GET /groups/*/members');
      releaseMembers = await launching.holdRequests('GET /groups/*/members');
    },
  });
  const { page } = phone;
  const retryButton = getButton(page, t('retry'));
  await openGroup(page, group, t('groups:tabs.members'));
  await captureScreen(page, 'loading');
  await releaseMembers();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'error');
  await restoreMembers();
  await retryButton.click();
  await expect(getButton(page, t('members:invite.share'))).toBeVisible();
  await captureScreen(page, 'requests-error');
  await restoreJoinRequests();
  await retryButton.click();
  await expect(page.getByText(t('members:requests.approve'))).toBeVisible();
  await phone.goOffline();
  await captureScreen(page, 'offline');
  await phone.goOnline();

  await getButton(page, t('members:invite.share')).click();
  await captureScreen(page, 'invite-loading');
  await releaseInvite();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'invite-error');
  await phone.goOffline();
  await retryButton.click();
  await expect(page.getByText(t('errors:notCached'))).toBeVisible();
  await captureScreen(page, 'invite-offline');
});
