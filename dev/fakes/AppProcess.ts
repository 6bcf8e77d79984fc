import type { Unsubscribe } from '../../src/services/ports';
import type { CallMonitor, CallName } from './CallMonitor';

/**
 * One run of the app. JavaScript cannot stop running code, so after `kill` every call throws
 * instead of having an effect, which also settles the promises of interrupted use cases.
 */
export class AppProcess {
  isAlive = true;
  private readonly subscriptions = new Set<Unsubscribe>();

  constructor(
    private readonly monitor: CallMonitor,
    readonly initialUrl: string | null,
  ) {}

  kill(): void {
    this.isAlive = false;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions.clear();
  }

  assertAlive(): void {
    if (!this.isAlive) throw new Error('The app process was killed');
  }

  /** Throws if the call must have no effect. The interceptor can kill this process. */
  beginCall(name: CallName): void {
    this.assertAlive();
    this.monitor.recordCall(name);
    this.assertAlive();
  }

  async callPort<Result>(name: CallName, action: () => Result | Promise<Result>): Promise<Result> {
    this.beginCall(name);
    return action();
  }

  /** Registers a listener or timer that ends with this process. */
  addSubscription(subscribe: () => Unsubscribe): Unsubscribe {
    const unsubscribe = subscribe();
    if (this.isAlive) this.subscriptions.add(unsubscribe);
    else unsubscribe();
    return () => {
      this.subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  }
}
