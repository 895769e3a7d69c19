import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createPermissionAdapter } from './permissions';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const checkStatus = jest.fn();
const requestStatus = jest.fn();
const createAdapter = () => createPermissionAdapter({ name: 'camera', checkStatus, requestStatus });

beforeEach(() => AsyncStorage.clear());

test.each([
  ['denied', 'undetermined'],
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the system status %s as %s before any request', async (systemStatus, expected) => {
  checkStatus.mockResolvedValue(systemStatus);

  expect(await createAdapter().getPermission()).toBe(expected);
});

test.each(['denied', 'blocked'])(
  'only Android restores a %s result after a restart',
  async (status) => {
    requestStatus.mockResolvedValue(status);
    checkStatus.mockResolvedValue('denied');
    await createAdapter().requestPermission();

    expect(await createAdapter().getPermission()).toBe(
      Platform.OS === 'android' ? status : 'undetermined',
    );
  },
);

test('a grant in the system settings clears an earlier refusal', async () => {
  const adapter = createAdapter();
  requestStatus.mockResolvedValue('blocked');
  await adapter.requestPermission();
  checkStatus.mockResolvedValueOnce('granted').mockResolvedValueOnce('denied');

  expect(await adapter.getPermission()).toBe('granted');
  expect(await adapter.getPermission()).toBe('undetermined');
});

test('an expired one-time grant can be requested again', async () => {
  const adapter = createAdapter();
  requestStatus.mockResolvedValue('granted');
  await adapter.requestPermission();
  checkStatus.mockResolvedValue('denied');

  expect(await adapter.getPermission()).toBe('undetermined');
});

test('starts a request only after the previous prompt has closed', async () => {
  let closePrompt = (_status: string) => {};
  requestStatus.mockReset().mockResolvedValue('granted');
  requestStatus.mockReturnValueOnce(new Promise((resolve) => (closePrompt = resolve)));

  const requests = [createAdapter().requestPermission(), createAdapter().requestPermission()];
  await AsyncStorage.getAllKeys();
  expect(requestStatus).toHaveBeenCalledTimes(1);

  closePrompt('denied');
  expect(await Promise.all(requests)).toEqual(['denied', 'granted']);
});

test('a read during a prompt returns the result of that prompt', async () => {
  let closePrompt = (_status: string) => {};
  requestStatus.mockReturnValueOnce(new Promise((resolve) => (closePrompt = resolve)));
  checkStatus.mockResolvedValue('denied');
  const adapter = createAdapter();

  void adapter.requestPermission();
  const status = adapter.getPermission();
  await AsyncStorage.getAllKeys();
  checkStatus.mockResolvedValue('granted');
  closePrompt('granted');

  expect(await status).toBe('granted');
});
