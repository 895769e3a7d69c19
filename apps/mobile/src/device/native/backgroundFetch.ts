import BackgroundFetch from 'react-native-background-fetch';

const CONFIG = {
  /** In minutes. The operating systems accept no shorter interval. */
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  // These three let Android run the task after the app's process has ended.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/**
 * Runs `task` as an app refresh task on iOS and as a scheduled job on Android. Call this at the top
 * level of the entry point: a background launch mounts no component. Returns the task's switch.
 */
export function defineBackgroundFetch(
  task: () => Promise<void>,
): (isEnabled: boolean) => Promise<void> {
  const finishTask = (taskId: string): void => BackgroundFetch.finish(taskId);

  async function runTask(taskId: string): Promise<void> {
    // A failure, usually a missing network, is retried at the next interval.
    await task().catch(() => undefined);
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );

  return async (isEnabled) => {
    if (!isEnabled) await BackgroundFetch.stop();
    // On iOS, `configure` rejects if the user has turned Background App Refresh off.
    else if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
      await BackgroundFetch.configure(CONFIG, runTask, finishTask);
    }
  };
}
