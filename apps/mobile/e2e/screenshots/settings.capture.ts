import { confirmDialog, getButton, getField, getSettingsTab } from '../support/account';
import { createEmailAddress, createSampleData, createUser } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/test';

test('settings and its sheets', async ({ openApp, t }) => {
  const { users } = await createSampleData();
  const phone = await openApp(users.mei);
  const { page } = phone;
  await getSettingsTab(page, t).click();
  await expect(page.getByText(users.mei.email)).toBeVisible();
  await captureScreen(page, 'filled');

  for (const [name, label] of Object.entries({
    language: t('settings:language'),
    appearance: t('settings:appearance.title'),
    'sign-out': t('settings:signOut.label'),
  })) {
    await page.getByRole('button', { name: label }).last().click();
    await captureScreen(page, name);
    await confirmDialog(page, t('cancel'));
  }

  await getButton(page, t('settings:attributions.title')).click();
  await captureScreen(page, 'attributions');
  await getButton(page, t('back')).click();

  await getButton(page, t('settings:deleteAccount.title')).click();
  await expect(
    page.getByText(t('settings:deleteAccount.ownedGroups'), { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'delete-owned-groups');
  await getButton(page, t('back')).click();

  await page.getByRole('button', { name: users.mei.email }).click();
  await captureScreen(page, 'name');
});

test('loading, error, denied permissions and offline', async ({ openApp, t }) => {
  let release, restore;
  const phone = await openApp(await createUser('Maximiliana Featherstonehaugh'), {
    device: { notificationPermission: 'blocked', locationPermission: 'blocked' },
    beforeLaunch: async (newPhone) => {
      restore = await newPhone.failRequests('GET /account');
      release = await newPhone.holdRequests('GET /account');
    },
  });
  const { page } = phone;
  await getSettingsTab(page, t).click();
  await captureScreen(page, 'loading');

  await release();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen(page, 'error');

  await restore();
  await getButton(page, t('retry')).click();
  await expect(page.getByText(t('settings:notifications.denied'))).toBeVisible();
  await phone.goOffline();
  await captureScreen(page, 'denied-offline');

  await getButton(page, t('settings:signOut.label')).click();
  await captureScreen(page, 'sign-out-offline');
});

test('account deletion', async ({ openApp, t }) => {
  const user = await createUser();
  const phone = await openApp(user);
  const { page } = phone;
  phone.allowNetworkErrors();
  await getSettingsTab(page, t).click();
  await getButton(page, t('settings:deleteAccount.title')).click();
  await getField(page, t('account:password')).fill(user.password);
  await captureScreen(page, 'delete');

  await getButton(page, t('settings:deleteAccount.title')).click();
  await captureScreen(page, 'delete-confirm');

  await confirmDialog(page, t('settings:deleteAccount.confirm'));
  await expect(page.getByText(t('account:signIn.accountDeleted'))).toBeVisible();
  await captureScreen(page, 'deleted');
});

test('account security', async ({ openApp, t }) => {
  const user = await createUser();
  const phone = await openApp(user);
  const { page } = phone;
  phone.allowNetworkErrors();
  await getSettingsTab(page, t).click();
  await getButton(page, t('settings:otherDevices.label')).click();
  await captureScreen(page, 'other-devices');
  await confirmDialog(page, t('cancel'));

  await getButton(page, t('settings:email.title')).click();
  await getField(page, t('settings:email.new')).fill(createEmailAddress());
  await getField(page, t('account:password')).fill(user.password);
  await captureScreen(page, 'email');
  await getButton(page, t('account:forgotPassword.submit')).click();
  await getButton(page, t('settings:email.cancel')).waitFor();
  await getButton(page, t('settings:attributions.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'email-pending');

  await getButton(page, t('settings:password.title')).click();
  await getField(page, t('settings:password.current')).fill('wrong password');
  await getField(page, t('settings:password.new')).fill('a new password');
  await getButton(page, t('save')).click();
  await expect(page.getByText(t('errors:codes.wrong_password'))).toBeVisible();
  await captureScreen(page, 'password-error');
});
