export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): Mutex {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}

/** Returns a function that queues `task`. Calls made before the queued run starts share that run. */
export function coalesceCalls(
  task: () => Promise<void>,
  runExclusive: Mutex = createMutex(),
): () => Promise<void> {
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
