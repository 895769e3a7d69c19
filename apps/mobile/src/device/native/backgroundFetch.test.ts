import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundFetch, setBackgroundFetchEnabled } from './backgroundFetch';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineFetch(task = async () => {}) {
  defineBackgroundFetch(task);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { taskName, runTask };
}

test('a completed fetch reports success', async () => {
  expect(await defineFetch().runTask()).toBe(BackgroundTaskResult.Success);
});

test('a rejected fetch reports failure', async () => {
  const { runTask } = defineFetch(() => Promise.reject(new Error('Network error')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

test('enabling registers the defined task', async () => {
  const { taskName } = defineFetch();

  await setBackgroundFetchEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('disabling unregisters the defined task', async () => {
  const { taskName } = defineFetch();

  await setBackgroundFetchEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
