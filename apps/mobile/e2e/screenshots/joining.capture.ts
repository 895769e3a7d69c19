import { confirmDialog, getButton, getField } from '../support/account';
import { createGroup, createUser, getInvite, requestToJoin } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/test';

test('search and invite', async ({ openApp, t }) => {
  const [owner, invitee] = [await createUser('Mei'), await createUser('Sora')];
  const pendingGroup = await createGroup(owner, { name: 'Supper Society' });
  await requestToJoin(invitee, pendingGroup);
  const group = await createGroup(owner, { name: 'Sunday Brunch Crew' });
  const phone = await openApp(invitee);
  const { page } = phone;
  await page.getByText(t('pending'), { exact: true }).waitFor();
  await captureScreen(page, 'pending-card');
  await getButton(page, t('groups:cancelRequest.label', { name: pendingGroup.name })).click();
  await captureScreen(page, 'cancel-request');
  await confirmDialog(page, t('groups:cancelRequest.keep'));
  await getButton(page, t('groups:add')).click();
  await getButton(page, t('groups:join.title')).click();
  await captureScreen(page, 'search-prompt');
  await page.getByLabel(t('groups:join.searchLabel')).fill('su');
  await expect(page.getByText(group.name).first()).toBeVisible();
  await captureScreen(page, 'search');
  await page.getByLabel(t('groups:join.searchLabel')).fill('qqqq');
  await expect(page.getByText(t('groups:join.noResults'))).toBeVisible();
  await captureScreen(page, 'search-empty');

  await getButton(page, t('groups:join.enterCode')).click();
  await getField(page, t('groups:code.label')).fill('K7PM');
  await getButton(page, t('groups:code.submit')).click();
  await captureScreen(page, 'code');
  await getField(page, t('groups:code.label')).fill((await getInvite(owner, group)).code);
  await getButton(page, t('groups:code.submit')).click();
  await expect(page.getByText(t('groups:join.approvalNeeded'))).toBeVisible();
  await captureScreen(page, 'invite');
  await getButton(page, t('groups:join.requestLabel', { name: group.name })).click();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'invite-pending');

  phone.allowNetworkErrors();
  await phone.openDeepLink('forkroll://join/22222222');
  await expect(page.getByText(t('errors:codes.invite_not_found'))).toBeVisible();
  await captureScreen(page, 'invite-invalid');
});

test('search with more matches than it shows', async ({ openApp, t }) => {
  const owner = await createUser();
  for (let index = 0; index <= 30; index++) await createGroup(owner, { name: `Ramen ${index}` });
  const { page } = await openApp(await createUser());
  await getButton(page, t('groups:join.title')).click();
  await page.getByLabel(t('groups:join.searchLabel')).fill('ramen');
  await expect(page.getByText(t('groups:join.moreResults', { limit: 30 }))).toBeVisible();
  await captureScreen(page, 'search-cut');
});

test('search and invite before their data arrives', async ({ openApp, t }) => {
  const phone = await openApp(await createUser());
  const { page } = phone;
  await phone.failRequests('GET /group-search');
  const releaseSearch = await phone.holdRequests('GET /group-search');
  await getButton(page, t('groups:join.title')).click();
  await page.getByLabel(t('groups:join.searchLabel')).fill('su');
  await expect(page.getByText(t('groups:join.typeName'))).toBeHidden();
  await captureScreen(page, 'search-loading');
  await releaseSearch();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen(page, 'search-error');

  await phone.failRequests('GET /invites/*');
  const releaseInvite = await phone.holdRequests('GET /invites/*');
  await phone.openDeepLink('forkroll://join/22222222');
  await captureScreen(page, 'invite-loading');
  await releaseInvite();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen(page, 'invite-error');
  await phone.goOffline();
  await captureScreen(page, 'offline');
});

test('scanner', async ({ openApp, t }) => {
  const phone = await openApp(await createUser(), { device: { cameraPermission: 'blocked' } });
  const { page } = phone;
  await getButton(page, t('groups:join.title')).click();
  await getButton(page, t('groups:join.scan')).click();
  await expect(page.getByText(t('groups:camera.denied'))).toBeVisible();
  await captureScreen(page, 'camera-denied');

  await phone.setDeviceState({ cameraPermission: 'granted' });
  await phone.setAppState('background');
  await phone.setAppState('active');
  await expect(page.getByText(t('groups:scan.hint'))).toBeVisible();
  await captureScreen(page, 'scanner');
  await phone.setDeviceState({ qrText: 'https://example.com/menu' });
  await expect(page.getByText(t('groups:scan.foreign'))).toBeVisible();
  await captureScreen(page, 'scanner-foreign');
  await phone.setDeviceState({ isCameraAvailable: false });
  await expect(page.getByText(t('groups:scan.unavailableMessage'))).toBeVisible();
  await captureScreen(page, 'camera-unavailable');
});

test('invite while signed out', async ({ openApp, t }) => {
  const { page } = await openApp(null, { device: { launchUrl: 'forkroll://join/22222222' } });
  await expect(page.getByText(t('groups:join.inviteWaiting'))).toBeVisible();
  await captureScreen(page, 'signed-out');
});
