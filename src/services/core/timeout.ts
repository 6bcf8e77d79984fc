import type { Clock } from '../ports';

/** Settles like `promise`, or rejects after `timeoutMs`. The work of `promise` continues. */
export function applyTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(timeoutMs, () => {
      reject(new Error(`No result within timeoutMs (${timeoutMs})`));
      return Promise.resolve();
    });
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
