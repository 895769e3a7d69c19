import { getButton, getField } from '../support/account';
import { createGroup, createSampleData, createUser } from '../support/api';
import { captureScreen } from '../support/capture';
import { getGroupCard, openGroup, pressDialogButton } from '../support/groups';
import { expect, test } from '../support/test';

const LONG_NAME = 'The Extremely Hungry Thursday Dumplings';

test('group list and city picker', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  let release = async () => {};
  let restore = async () => {};
  const phone = await openApp(users.mei, {
    beforeLaunch: async (newPhone) => {
      restore = await newPhone.failRequests('GET /groups');
      release = await newPhone.holdRequests('GET /groups');
    },
  });
  const { page } = phone;
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'loading');
  await release();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen(page, 'error');
  await restore();
  await getButton(page, t('retry')).click();
  await expect(getGroupCard(page, groups['Friday Ramen Club'])).toBeVisible();
  await captureScreen(page, 'list');

  await phone.goOffline();
  await page.getByRole('heading', { name: t('groups:otherCities') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'offline');
  await phone.goOnline();

  await page.getByRole('button', { name: new RegExp(t('cities:change', { city: '.+' })) }).click();
  await expect(page.getByText(t('countries:KR'))).toBeAttached();
  await captureScreen(page, 'city-picker');
  await page.getByLabel(t('cities:picker.search')).fill('qqqq');
  await expect(page.getByText(t('cities:picker.noResults'))).toBeVisible();
  await captureScreen(page, 'city-picker-empty');
});

test('first group', async ({ openApp, t }) => {
  const { page } = await openApp(await createUser(), { device: { locationPermission: 'denied' } });
  await expect(page.getByText(t('groups:empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');
  await getButton(page, t('groups:add')).click();
  await captureScreen(page, 'menu');
  await pressDialogButton(page, t('groups:add'), t('groups:create.title'));
  await getButton(page, t('groups:create.submit')).click();
  await captureScreen(page, 'create-invalid');

  await getField(page, t('groups:create.name')).fill(LONG_NAME);
  await getButton(page, t('cities:chooseShort')).click();
  await page.getByRole('button', { name: /New York/ }).click();
  await captureScreen(page, 'create');
  await getButton(page, t('groups:create.submit')).click();
  await page.getByRole('tab', { name: t('groups:tabs.members') }).click();
  await expect(page.getByText(t('members:alone.title'))).toBeVisible();
  await captureScreen(page, 'members-alone');
});

test('members and settings as the owner', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  const group = groups['Friday Ramen Club'];
  const { page } = await openApp(users.mei);
  const dismiss = () =>
    getButton(page, t('dismiss'))
      .last()
      .click({ position: { x: 10, y: 10 } });
  await openGroup(page, group, t('groups:tabs.members'));
  await expect(getButton(page, t('members:requests.approveLabel', { name: 'Sora' }))).toBeVisible();
  await captureScreen(page, 'members');
  await getButton(page, t('members:invite.share')).click();
  await expect(page.getByRole('img', { name: t('members:invite.qrCode') })).toBeVisible();
  await captureScreen(page, 'invite');
  await getButton(page, t('members:invite.regenerate')).click();
  await captureScreen(page, 'invite-regenerate');
  await pressDialogButton(page, t('members:invite.regenerateTitle'), t('cancel'));
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await dismiss();
  await getButton(page, t('members:options', { name: 'Kenji' })).click();
  await captureScreen(page, 'member-menu');
  await getButton(page, t('members:transfer.action')).click();
  await captureScreen(page, 'make-owner');
  await pressDialogButton(page, t('members:transfer.title', { name: 'Kenji' }), t('cancel'));
  await getButton(page, t('members:options', { name: 'Kenji' })).click();
  await getButton(page, t('members:remove.action')).click();
  await captureScreen(page, 'remove');
  await dismiss();

  await getButton(page, t('groups:openSettings', { name: group.name })).click();
  await captureScreen(page, 'settings');
  await getButton(page, t('groups:settings.rename')).click();
  await captureScreen(page, 'rename');
  await dismiss();
  await getButton(page, t('groups:leave.action')).click();
  await captureScreen(page, 'owner-leave');
  await pressDialogButton(page, t('groups:leave.ownerTitle'), t('groups:settings.transfer'));
  await expect(getButton(page, 'Kenji')).toBeVisible();
  await captureScreen(page, 'transfer');
  await dismiss();
  await getButton(page, t('groups:delete.action')).click();
  await captureScreen(page, 'delete');
});

test('members and settings as a member', async ({ openApp, t }) => {
  const [owner, member] = [await createUser('Alexandria Montgomery-Hughes'), await createUser()];
  const group = await createGroup(owner, { name: LONG_NAME, members: [member] });
  const { page } = await openApp(member);
  await openGroup(page, group, t('groups:tabs.members'));
  await getButton(page, t('groups:settings.title')).waitFor();
  await captureScreen(page, 'members-member');
  await getButton(page, t('groups:settings.title')).click();
  await captureScreen(page, 'settings-member');
  await getButton(page, t('groups:leave.action')).click();
  await captureScreen(page, 'leave');
  await pressDialogButton(
    page,
    t('groups:leave.title', { name: LONG_NAME }),
    t('groups:leave.action'),
  );
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'left');
});
