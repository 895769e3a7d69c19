import { SYSTEM_SETTINGS_URL } from '../dev/fakes/fakeDeviceState';
import {
  confirmDialog,
  getButton,
  getField,
  getSettingsTab,
  submitSignIn,
} from './support/account';
import { callApi, createEmailAddress, createGroup, createUser } from './support/api';
import { API_URL } from './support/environment';
import { listMails, waitForMail } from './support/mail';
import { expect, test } from './support/test';

async function openSettings(openApp, user, options?) {
  const phone = await openApp(user, options);
  await getSettingsTab(phone.page).click();
  return phone;
}

const getAccount = (user) => callApi(user, 'GET', '/account');

const isSessionValid = (user) =>
  getAccount(user).then(
    () => true,
    () => false,
  );

async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

async function submitDeletion(page, password) {
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete');
}

test('a new display name is saved', async ({ openApp }) => {
  const user = await createUser();
  const { page } = await openSettings(openApp, user);
  await page.getByRole('button', { name: 'Change your name' }).click();
  await getField(page, 'Name').fill('  Mei   Lin ');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Name updated')).toBeVisible();
  expect(await getAccount(user)).toMatchObject({ displayName: 'Mei Lin' });
});

test('each toggle changes its own setting', async ({ openApp }) => {
  const user = await createUser();
  const { page } = await openSettings(openApp, user);
  const expectedAccount = await getAccount(user);

  for (const [name, field] of Object.entries({
    'Set city from location': 'autoCity',
    'Group activity': 'notifyActivity',
    'Join requests': 'notifyRequests',
    Messages: 'notifyMessages',
  })) {
    await page.getByRole('switch', { name }).click();
    expectedAccount[field] = false;
    await expect.poll(() => getAccount(user)).toEqual(expectedAccount);
  }
});

test('a toggle is refused while offline', async ({ openApp }) => {
  const phone = await openSettings(openApp, await createUser());
  const toggle = phone.page.getByRole('switch', { name: 'Messages' });
  await expect(toggle).toBeChecked();
  await phone.goOffline();
  await toggle.click();

  const bannerAndToast = phone.page.getByRole('alert').filter({ hasText: "You're offline" });
  await expect(bannerAndToast).toHaveCount(2);
  await expect(toggle).toBeChecked();
});

const NOTIFICATIONS_BLOCKED = { device: { notificationPermission: 'blocked' } };

test('the notice about denied notifications opens the system settings', async ({ openApp }) => {
  const phone = await openSettings(openApp, await createUser(), NOTIFICATIONS_BLOCKED);
  await getButton(phone.page, 'Open Settings').click();

  expect((await phone.getDeviceState()).openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

test('a grant in the system settings removes the notice', async ({ openApp }) => {
  const phone = await openSettings(openApp, await createUser(), NOTIFICATIONS_BLOCKED);
  const notice = phone.page.getByText('Notifications are off');
  await expect(notice).toBeVisible();

  await phone.setAppState('background');
  await phone.setDeviceState({ notificationPermission: 'granted' });
  await phone.setAppState('active');
  await expect(notice).toBeHidden();
});

test('the dark appearance overrides a light system', async ({ openApp }) => {
  const { page } = await openSettings(openApp, await createUser());
  await getButton(page, 'Appearance, System').click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test("the dark appearance reaches the system's views", async ({ openApp }) => {
  const phone = await openSettings(openApp, await createUser());
  await getButton(phone.page, 'Appearance, System').click();
  await phone.page.getByRole('radio', { name: 'Dark' }).click();

  await expect.poll(async () => (await phone.getDeviceState()).appearance).toBe('dark');
});

test('a data source opens its license page', async ({ openApp }) => {
  const phone = await openSettings(openApp, await createUser());
  await getButton(phone.page, 'Data sources').click();
  await phone.page.getByRole('button', { name: /^OpenStreetMap, / }).click();

  const { openedUrls } = await phone.getDeviceState();
  expect(openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});

test('sign-out revokes the session', async ({ openApp }) => {
  const user = await createUser();
  const phone = await openSettings(openApp, user);
  phone.allowAccessErrors();
  await signOut(phone.page);

  await expect.poll(() => isSessionValid(user)).toBe(false);
});

test('an offline sign-out revokes the session on reconnection', async ({ openApp }) => {
  const user = await createUser();
  const phone = await openSettings(openApp, user);
  await phone.goOffline();
  await signOut(phone.page);
  expect(await isSessionValid(user)).toBe(true);
  await phone.goOnline();

  await expect.poll(() => isSessionValid(user)).toBe(false);
});

test('a deleted account cannot sign in', async ({ openApp }) => {
  const user = await createUser();
  const phone = await openSettings(openApp, user);
  phone.allowNetworkErrors();
  await submitDeletion(phone.page, user.password);
  await expect(phone.page.getByText('Your account was deleted.')).toBeVisible();
  await submitSignIn(phone.page, user);

  await expect(phone.page.getByText('Wrong email or password.')).toBeVisible();
});

test('a deletion whose response is lost is reported as done', async ({ openApp }) => {
  const user = await createUser();
  const phone = await openSettings(openApp, user);
  phone.allowNetworkErrors();
  await phone.dropResponses('POST /account/deletion');
  await submitDeletion(phone.page, user.password);

  await expect(phone.page.getByText('Your account was deleted.')).toBeVisible();
});

test('a changed password signs in', async ({ openApp }) => {
  const user = await createUser();
  const password = 'a new password';
  const { page } = await openSettings(openApp, user);
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(user.password);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  const login = await callApi(null, 'POST', '/auth/login', { email: user.email, password });
  expect(login.user.email).toBe(user.email);
});

test('a new address shows once its link is confirmed', async ({ openApp }) => {
  const user = await createUser();
  const email = createEmailAddress();
  const { page } = await openSettings(openApp, user);
  await getButton(page, 'Change email').click();
  await getField(page, 'New email').fill(email);
  await getField(page, 'Password').fill(user.password);
  await getButton(page, 'Send link').click();

  const mailPage = await page.context().newPage();
  await mailPage.goto((await waitForMail(email)).link);
  await mailPage.getByRole('button', { name: 'Confirm my new email' }).click();
  await mailPage.getByRole('heading', { name: 'Email changed' }).waitFor();
  await mailPage.close();

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('an owner deletes their account on the web, and a member gets the group', async ({ page }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { members: [kenji] });
  const mailCount = (await listMails(mei.email)).length;
  await page.goto(`${API_URL}/delete-account`);
  await page.getByLabel('Email').fill(mei.email);
  await page.getByRole('button', { name: 'Send link' }).click();

  await page.goto((await waitForMail(mei.email, mailCount + 1)).link);
  await page.getByLabel(group.name).selectOption({ label: 'Make Kenji the owner' });
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account was deleted' })).toBeVisible();
  expect((await callApi(kenji, 'GET', '/groups')).groups).toMatchObject([{ ownerId: kenji.id }]);
});

test('deletion with a wrong password keeps the account', async ({ openApp }) => {
  const user = await createUser();
  const phone = await openSettings(openApp, user);
  phone.allowNetworkErrors();
  await submitDeletion(phone.page, 'wrong password');

  await expect(phone.page.getByRole('alert')).toHaveText("That's not your password.");
  expect(await isSessionValid(user)).toBe(true);
});

test('deletion lists only the groups that the user owns', async ({ openApp }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  await createGroup(mei, { name: 'Owned by Mei' });
  await createGroup(kenji, { name: 'Owned by Kenji', members: [mei] });
  const { page } = await openSettings(openApp, mei);
  await getButton(page, 'Delete account').click();

  await expect(page.getByText('Transfer or delete the groups you own first.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Owned by' })).toHaveText([/Owned by Mei/]);
  await expect(getField(page, 'Password')).toBeHidden();
});
