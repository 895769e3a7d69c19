import BackgroundFetch from 'react-native-background-fetch';

import { defineBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
  stop: jest.fn(),
}));

const task = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  task.mockResolvedValue();
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

test('an event runs the task once it is enabled', async () => {
  await defineBackgroundFetch(task)(true);

  await BackgroundFetch.configure.mock.lastCall[1]('task-1');

  expect(task).toHaveBeenCalledTimes(1);
});

test('a failed task still reports that it has finished', async () => {
  task.mockRejectedValue(new Error('Network error'));
  defineBackgroundFetch(task);

  await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'task-1' });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('a timeout does not run the task again', async () => {
  defineBackgroundFetch(task);

  await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'task-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
});

test('nothing is scheduled while Background App Refresh is off', async () => {
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  await defineBackgroundFetch(task)(true);

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test('disabling stops the schedule', async () => {
  await defineBackgroundFetch(task)(false);

  expect(BackgroundFetch.stop).toHaveBeenCalledTimes(1);
});
