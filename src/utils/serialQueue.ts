export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a queue that starts each task after the previous task has settled. */
export function createSerialQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = queueTail.then(task);
    // The caller receives the rejection through `result`; the queue continues.
    queueTail = result.catch(() => undefined);
    return result;
  };
}
