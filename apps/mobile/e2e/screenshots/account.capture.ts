import { confirmDialog, getButton, getField, submitSignIn, submitSignUp } from '../support/account';
import { callApi, createEmailAddress, createUser } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/test';

test('sign in and password reset', async ({ openApp, t }) => {
  const phone = await openApp(null);
  const { page } = phone;
  phone.allowNetworkErrors();
  await expect(getButton(page, t('account:signIn.submit'))).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: t('settings:language') }).click();
  await captureScreen(page, 'sign-in-language');
  await confirmDialog(page, t('cancel'));

  await submitSignIn(page, { email: 'mei.lin@example.com', password: 'wrong password' }, t);
  await expect(page.getByText(t('errors:codes.invalid_credentials'))).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await getButton(page, t('account:signIn.forgotPassword')).click();
  await captureScreen(page, 'forgot-password');

  await getButton(page, t('account:forgotPassword.submit')).click();
  await expect(getButton(page, t('account:forgotPassword.backToSignIn'))).toBeVisible();
  await captureScreen(page, 'forgot-password-sent');

  await getButton(page, t('account:forgotPassword.backToSignIn')).click();
  await phone.goOffline();
  await getButton(page, t('account:signIn.submit')).click();
  await captureScreen(page, 'sign-in-offline');
});

test('sign up and verification', async ({ openApp, t }) => {
  const phone = await openApp(null);
  const { page } = phone;
  phone.allowNetworkErrors();
  await getButton(page, t('account:signIn.createAccount')).click();
  await captureScreen(page, 'sign-up');

  await getField(page, t('account:password')).fill('short');
  await getButton(page, t('account:signUp.submit')).click();
  await captureScreen(page, 'sign-up-errors');

  await getButton(page, t('back')).click();
  await captureScreen(page, 'sign-up-discard');

  await getButton(page, t('discard')).click();
  await submitSignUp(page, { email: createEmailAddress(), password: 'correct horse' }, t);
  await expect(getButton(page, t('account:verify.submit'))).toBeVisible();
  await captureScreen(page, 'verify');
  await getButton(page, t('account:verify.submit')).click();
  await expect(page.getByText(t('errors:codes.email_not_verified'))).toBeVisible();
  await captureScreen(page, 'verify-failed');

  await phone.restart();
  await expect(page.getByText(t('account:verify.passwordDescription'))).toBeVisible();
  await captureScreen(page, 'verify-restarted');
});

test('expired session', async ({ openApp, t }) => {
  const user = await createUser();
  await callApi(user, 'POST', '/auth/logout');
  const { page } = await openApp(user, { beforeLaunch: (phone) => phone.allowNetworkErrors() });
  await expect(page.getByText(t('errors:codes.session_expired'))).toBeVisible();
  await captureScreen(page, 'session-expired');
});
