/** Runs tasks one after another, whether or not the one before failed. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/** Never runs the task twice at once. Calls made during a run share the next one. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const inTurn = createQueue();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return task();
    }));
}
