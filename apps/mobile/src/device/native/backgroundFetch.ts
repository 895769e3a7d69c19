import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'fetch-notifications';
/** The shortest interval that the operating systems accept. */
const MIN_INTERVAL_MINUTES = 15;

/** Call this at the top level of the entry point: a background launch mounts no component. */
export function defineBackgroundFetch(task: () => Promise<void>): void {
  // A failure, usually a missing network, is retried at the next interval.
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** Enabling rejects unless `defineBackgroundFetch` was called. Both directions are idempotent. */
export function setBackgroundFetchEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}
