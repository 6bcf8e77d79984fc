import type { Unsubscribe } from '../../src/services/ports';

export class ListenerSet<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...values: Arguments) => Promise<void> | void>();

  add(listener: (...values: Arguments) => Promise<void> | void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async emit(...values: Arguments): Promise<void> {
    await Promise.all(Array.from(this.listeners).map(async (listener) => listener(...values)));
  }
}
