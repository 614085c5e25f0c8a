/** Runs `task` after every earlier task has settled, and returns its result. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
