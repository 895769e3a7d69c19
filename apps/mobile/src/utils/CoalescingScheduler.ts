interface Run {
  target: number;
  result: Promise<void>;
}

/**
 * Runs one task at a time for each key. The calls that arrive while a task is running share the
 * next run, which receives the highest of their targets.
 */
export class CoalescingScheduler {
  private readonly waitingRuns = new Map<string, Run>();
  private readonly lastResults = new Map<string, Promise<unknown>>();

  schedule(key: string, target: number, task: (target: number) => Promise<void>): Promise<void> {
    const waitingRun = this.waitingRuns.get(key);
    if (waitingRun) {
      waitingRun.target = Math.max(waitingRun.target, target);
      return waitingRun.result;
    }
    const result: Promise<void> = Promise.resolve(this.lastResults.get(key)).then(() => {
      this.waitingRuns.delete(key);
      return task(run.target);
    });
    const run: Run = { target, result };
    this.waitingRuns.set(key, run);
    this.lastResults.set(key, Promise.allSettled([result]));
    return result;
  }
}
