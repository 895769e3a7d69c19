import {
  confirmVerificationLink,
  getButton,
  getField,
  getSettingsTab,
  submitSignIn,
  submitSignUp,
} from './support/account';
import { callApi, createEmailAddress, createUser } from './support/api';
import { listMails, waitForMail } from './support/mail';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';

const createCredentials = (password = 'correct horse') => ({
  email: createEmailAddress(),
  password,
});

async function createUnverifiedUser() {
  const credentials = createCredentials();
  await callApi(null, 'POST', '/auth/signup', {
    ...credentials,
    displayName: 'Mei',
    language: 'en',
  });
  await waitForMail(credentials.email);
  return credentials;
}

test('acceptance check 1: an unverified user gets an error and stays on Verify', async ({
  openApp,
}) => {
  const phone = await openApp(null);
  const { page } = phone;
  phone.allowNetworkErrors();
  await submitSignUp(page, createCredentials());
  await getButton(page, "I've verified").click();

  await expect(page.getByRole('alert')).toHaveText('Verification failed — try again or resend.');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test("a new user signs in after confirming the mail's link", async ({ openApp }) => {
  const credentials = createCredentials('麺屋こはるの柚子塩らーめん'.repeat(3));
  const { page } = await openApp(null);
  await submitSignUp(page, credentials);
  await expect(page.getByText(credentials.email, { exact: true })).toBeVisible();
  await confirmVerificationLink(page, (await waitForMail(credentials.email)).link);
  await getButton(page, "I've verified").click();

  await expect(getSettingsTab(page)).toBeVisible();
});

test('an unverified sign-in can resend the mail, then shows the cooldown', async ({ openApp }) => {
  const credentials = await createUnverifiedUser();
  const phone = await openApp(null);
  phone.allowNetworkErrors();
  await submitSignIn(phone.page, credentials);
  await getButton(phone.page, 'Resend email').click();

  await expect(phone.page.getByRole('timer')).toHaveText(/^Resend in \d+ s$/);
  expect((await waitForMail(credentials.email, 2)).subject).toContain('Verify');
});

test('a restart during verification returns to Verify', async ({ openApp }) => {
  const credentials = createCredentials();
  const phone = await openApp(null);
  const { page } = phone;
  await submitSignUp(page, credentials);
  await waitForStoredText(phone, credentials.email);
  await phone.restart();
  await confirmVerificationLink(page, (await waitForMail(credentials.email)).link);
  await getField(page, 'Password').fill(credentials.password);
  await getButton(page, "I've verified").click();

  await expect(getSettingsTab(page)).toBeVisible();
});

test("Sign in's language control translates the screen", async ({ openApp }) => {
  const { page } = await openApp(null);
  await getButton(page, 'Language, English').click();
  await page.getByRole('radio', { name: '日本語' }).click();

  await expect(getButton(page, 'ログイン')).toBeVisible();
});

test('the name of a deleted account is refused', async ({ openApp }) => {
  const phone = await openApp(null);
  phone.allowNetworkErrors();
  await submitSignUp(phone.page, { ...createCredentials(), name: 'Deleted user' });

  await expect(phone.page.getByRole('alert')).toHaveText('That name is reserved. Choose another.');
});

async function verifyRegisteredAddress(openApp) {
  const { email } = await createUser();
  const phone = await openApp(null);
  phone.allowNetworkErrors();
  await submitSignUp(phone.page, { email, password: 'another password' });
  await getButton(phone.page, "I've verified").click();
  return phone.page;
}

test('sign-up with a registered address leads back to Sign in', async ({ openApp }) => {
  const page = await verifyRegisteredAddress(openApp);

  await getButton(page, 'Already have an account? Sign in').click();

  await expect(getButton(page, 'Forgot password?')).toBeVisible();
});

test('sign-up shows an error under each invalid field', async ({ openApp }) => {
  const { page } = await openApp(null);
  await submitSignUp(page, { email: 'mei@example', password: 'short' });

  await expect(page.getByRole('alert')).toHaveText([
    'Enter an address like name@example.com.',
    'Use at least 8 characters.',
  ]);
});

async function leaveFilledSignUp(openApp) {
  const { page } = await openApp(null);
  await getButton(page, 'Create an account').click();
  await getField(page, 'Name').fill('Mei');
  await getButton(page, 'Back').click();
  return page;
}

test('Keep editing returns to a filled sign-up form', async ({ openApp }) => {
  const page = await leaveFilledSignUp(openApp);
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, 'Name')).toHaveValue('Mei');
});

test('Discard leaves a filled sign-up form', async ({ openApp }) => {
  const page = await leaveFilledSignUp(openApp);
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('sign-in accepts a padded, full-width address', async ({ openApp }) => {
  const user = await createUser();
  const fullWidthEmail = user.email
    .toUpperCase()
    .replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
  const { page } = await openApp(null);
  await submitSignIn(page, { ...user, email: `\u3000${fullWidthEmail} ` });

  await expect(getSettingsTab(page)).toBeVisible();
});

test('a wrong password shows an error and keeps the form', async ({ openApp }) => {
  const { email } = await createUser();
  const phone = await openApp(null);
  phone.allowNetworkErrors();
  await submitSignIn(phone.page, { email, password: 'wrong password' });

  await expect(phone.page.getByRole('alert')).toHaveText('Wrong email or password.');
  await expect(getField(phone.page, 'Email')).toHaveValue(email);
});

test('a user signs in with the password chosen through the reset mail', async ({ openApp }) => {
  const { email } = await createUser();
  const password = 'a new password';
  const { page } = await openApp(null);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  const mailCount = (await listMails(email)).length;
  await getButton(page, 'Send link').click();

  const mailPage = await page.context().newPage();
  await mailPage.goto((await waitForMail(email, mailCount + 1)).link);
  await mailPage.getByLabel('New password').fill(password);
  await mailPage.getByRole('button', { name: 'Save password' }).click();
  await mailPage.getByRole('heading', { name: 'Password changed' }).waitFor();
  await mailPage.close();

  await getButton(page, 'Back to sign in').click();
  await submitSignIn(page, { email, password });
  await expect(getSettingsTab(page)).toBeVisible();
});

test('a session and its account are restored by an offline cold start', async ({ openApp }) => {
  const user = await createUser();
  const phone = await openApp(null);
  await submitSignIn(phone.page, user);
  await waitForStoredText(phone, user.email);
  await phone.goOffline();
  await phone.restart();
  await getSettingsTab(phone.page).click();

  await expect(phone.page.getByText(user.email)).toBeVisible();
});

test('an expired session returns to Sign in with the reason', async ({ openApp }) => {
  const user = await createUser();
  const phone = await openApp(user);
  phone.allowNetworkErrors();
  await expect(getSettingsTab(phone.page)).toBeVisible();
  await callApi(user, 'POST', '/auth/logout');

  await expect(phone.page.getByRole('alert')).toHaveText('Your session has ended. Sign in again.');
});
