import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestUser } from '../../../dev/testing/createTestUser';
import { delayResponse, mockApi, TEST_API_URL } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { SettingsScreen } from './SettingsScreen';

jest.useFakeTimers();

let account;

const advanceTime = (durationMs = 1000) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getSwitch = () => screen.getByRole('switch', { name: 'Messages' });

function updateAccount({ data }) {
  account = { ...account, ...JSON.parse(data) };
  return { data: account };
}

async function renderSettings(routes = {}, overrides = {}) {
  account = createTestUser(overrides);
  const requests = mockApi({ 'GET /account': () => ({ data: account }), ...routes });
  const testStore = renderWithProviders(
    <BottomTabBarHeightContext value={0}>
      <SettingsScreen />
    </BottomTabBarHeightContext>,
  );
  await advanceTime();
  return { ...testStore, requests };
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

async function toggleTwice() {
  fireEvent.press(getSwitch());
  await advanceTime(100);
  fireEvent.press(getSwitch());
  await advanceTime(2000);
}

test('a switch moves before its response arrives', async () => {
  await renderSettings({ 'PATCH /account': () => new Promise(() => undefined) });
  await press('Messages', 'switch');
  expect(getSwitch()).not.toBeChecked();
});

test("a switch returns to the server's value after two failed taps", async () => {
  await renderSettings({ 'PATCH /account': () => delayResponse({ status: 500 }, 500) });
  await toggleTwice();
  expect(getSwitch()).toBeChecked();
});

test('the second tap wins when the first request is slower', async () => {
  const delaysMs = [800, 0];
  await renderSettings({
    'PATCH /account': (request) =>
      delayResponse({}, delaysMs.shift()).then(() => updateAccount(request)),
  });
  await toggleTwice();
  expect(account.notifyMessages).toBe(true);
});

test("a switch shows the server's value after a lost response", async () => {
  await renderSettings({
    'PATCH /account': (request) => ({ ...updateAccount(request), status: 504, data: '' }),
  });
  await press('Messages', 'switch');
  expect(getSwitch()).not.toBeChecked();
});

test('the language changes offline', async () => {
  const { controls } = await renderSettings();
  act(() => controls.setState({ isOnline: false }));
  await press('Language, System');
  await press('日本語', 'radio');
  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('a wrong current password shows under its field', async () => {
  await renderSettings({
    'PUT /account/password': { status: 403, data: { code: 'wrong_password' } },
  });
  await press('Change password');
  fireEvent.changeText(screen.getByLabelText('Current password'), 'a guess');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');
  await press('Save');
  expect(screen.getByText("That's not your password.")).toBeOnTheScreen();
});

test('a pending email change can be cancelled', async () => {
  await renderSettings(
    { 'DELETE /account/pending-email': () => updateAccount({ data: '{"pendingEmail":null}' }) },
    { pendingEmail: 'new@example.com' },
  );
  await press('Cancel change');
  expect(screen.queryByText(/new@example\.com/)).toBeNull();
});

test('the export is shared as a JSON file', async () => {
  const data = { records: { notes: [{ text: '窓側の席' }] } };
  const { device } = await renderSettings({ 'GET /account/export': { data } });
  const shareTextFile = jest.spyOn(device.files, 'shareTextFile');
  await press('Export my data');
  expect(JSON.parse(shareTextFile.mock.calls[0][0].text)).toEqual(data);
});

test('a failed export says why', async () => {
  await renderSettings();
  await press('Export my data');
  expect(screen.getByText(/Couldn't reach Forkroll/)).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', '/privacy'],
  ['Terms of use', '/terms'],
  ['Support', '/support'],
])("%s opens the server's page in the app's language", async (name, path) => {
  const { controls } = await renderSettings();
  await press(name);
  expect(controls.getState().openedUrls).toEqual([`${TEST_API_URL}${path}?language=en`]);
});
