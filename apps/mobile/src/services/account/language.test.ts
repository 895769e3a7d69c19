import { createMemoryPlatform } from '../../../dev/fakes/fakePlatform';
import { TEST_CREDENTIALS } from '../../../dev/testing/createTestStore';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { launchStore } from '../../../dev/testing/launchStore';
import { delayResponse, mockApi } from '../../../dev/testing/mockApi';
import { languageChosen, selectLanguageSetting } from '../../store/preferencesSlice';
import { accountApi } from '../api/accountApi';

jest.useFakeTimers();

const { getAccount, logIn } = accountApi.endpoints;

let account;
let storage;
let saveDelaysMs;

const advanceTime = () => jest.advanceTimersByTimeAsync(2000);

beforeEach(() => {
  ({ storage } = createMemoryPlatform());
  account = createTestUser({ language: 'en' });
  saveDelaysMs = [];
  mockApi({
    'POST /auth/login': () => ({ data: { ...TEST_CREDENTIALS, user: account } }),
    'GET /account': () => ({ data: account }),
    'PATCH /account': async ({ data }) => {
      await delayResponse({}, saveDelaysMs.shift() ?? 0);
      account = { ...account, ...JSON.parse(data) };
      return { data: account };
    },
  });
});

async function signIn(store) {
  store.dispatch(logIn.initiate({ loginRequest: { email: account.email, password: 'password' } }));
  await advanceTime();
}

async function loadAccount(store) {
  store.dispatch(getAccount.initiate(undefined, { forceRefetch: true }));
  await advanceTime();
}

test('a language chosen before signing in is saved to the account', async () => {
  const { store } = await launchStore(storage);
  store.dispatch(languageChosen('zh'));
  await signIn(store);
  expect(account.language).toBe('zh');
});

test('a language chosen offline is saved after a restart', async () => {
  const { store, controls } = await launchStore(storage);
  await signIn(store);
  controls.setState({ isOnline: false });
  store.dispatch(languageChosen('ja'));
  await advanceTime();
  await loadAccount((await launchStore(storage)).store);
  expect(account.language).toBe('ja');
});

test('the later of two quick choices is saved last', async () => {
  const { store } = await launchStore(storage);
  await signIn(store);
  saveDelaysMs = [800];
  store.dispatch(languageChosen('ja'));
  await jest.advanceTimersByTimeAsync(100);
  store.dispatch(languageChosen('zh'));
  await advanceTime();
  expect(account.language).toBe('zh');
});

test("another device's choice replaces a saved one", async () => {
  const { store } = await launchStore(storage);
  store.dispatch(languageChosen('zh'));
  await signIn(store);
  account = { ...account, language: 'ja' };
  await loadAccount(store);
  expect(selectLanguageSetting(store.getState())).toBe('ja');
});
