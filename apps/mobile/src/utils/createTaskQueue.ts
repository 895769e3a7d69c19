export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs one task at a time, in call order. A rejection reaches only that task's caller. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
