/** Wraps `task` so that each call starts after the previous call has settled. */
export function serializeCalls<Arguments extends unknown[]>(
  task: (...values: Arguments) => Promise<void>,
): (...values: Arguments) => Promise<void> {
  let previousCall = Promise.resolve();
  return (...values) => {
    const runTask = (): Promise<void> => task(...values);
    previousCall = previousCall.then(runTask, runTask);
    return previousCall;
  };
}
