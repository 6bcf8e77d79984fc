import type { Listener, Unsubscribe } from '../../src/services/ports';
import { ListenerSet } from './ListenerSet';

export class FakeLifecycle {
  isForeground = false;
  private readonly listeners = new ListenerSet<[isForeground: boolean]>();

  async setForeground(isForeground: boolean): Promise<void> {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    await this.listeners.emit(isForeground);
  }

  subscribe(listener: Listener<[isForeground: boolean]>): Unsubscribe {
    return this.listeners.add(listener);
  }
}
