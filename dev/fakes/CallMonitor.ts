import type { Ports } from '../../src/services/ports';

export type AsyncMethodName<Port> = {
  [Name in keyof Port & string]: Port[Name] extends (...values: never[]) => Promise<unknown>
    ? Name
    : never;
}[keyof Port & string];

/** An asynchronous port method, such as `screenTime.unblock`, or a database write. */
export type CallName =
  | { [PortName in keyof Ports]: `${PortName}.${AsyncMethodName<Ports[PortName]>}` }[keyof Ports]
  | `database.${'open' | 'delete' | 'execSync' | 'runSync' | 'commit'}`;

export type CallInterceptor = (name: CallName) => void;

/** The microtask turns without a call after which the app counts as idle. */
const IDLE_TURN_COUNT = 50;
/** The microtask turns without a call after which a pending task counts as blocked. */
const BLOCKED_TURN_COUNT = 1000;

/** Observes the app's calls into the device, to inject failures and to detect idleness. */
export class CallMonitor {
  interceptor: CallInterceptor | null = null;
  private readonly pendingFailures: CallName[] = [];
  private callCount = 0;

  /** Each invocation fails one more call. */
  failNextCall(name: CallName): void {
    this.pendingFailures.push(name);
  }

  recordCall(name: CallName): void {
    this.callCount += 1;
    this.interceptor?.(name);
    const failureIndex = this.pendingFailures.indexOf(name);
    if (failureIndex === -1) return;
    this.pendingFailures.splice(failureIndex, 1);
    throw new Error(`Injected failure of ${name}`);
  }

  /**
   * Waits for `task` and the work that follows it, and rethrows its rejection. Also returns once
   * `task` is blocked: awaiting a task that needs a later fake timer would deadlock.
   */
  async waitUntilIdle(task: Promise<unknown> = Promise.resolve()): Promise<void> {
    const taskState = { isSettled: false };
    const markSettled = (): void => {
      taskState.isSettled = true;
    };
    task.then(markSettled, markSettled);

    let idleTurnCount = 0;
    while (idleTurnCount < (taskState.isSettled ? IDLE_TURN_COUNT : BLOCKED_TURN_COUNT)) {
      const previousCallCount = this.callCount;
      await Promise.resolve();
      idleTurnCount = this.callCount === previousCallCount ? idleTurnCount + 1 : 0;
    }
    if (taskState.isSettled) await task;
  }
}
