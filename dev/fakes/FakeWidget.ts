import type { WidgetSnapshot, WidgetStore } from '../../src/services/ports';
import type { AsyncMethodName, CallMonitor } from './CallMonitor';
import type { DeviceState } from './deviceState';

export class FakeWidget {
  constructor(
    private readonly state: DeviceState,
    private readonly monitor: CallMonitor,
  ) {}

  /** Null before the first write. */
  get snapshot(): WidgetSnapshot | null {
    return this.state.widgetSnapshot;
  }

  failNextCall(methodName: AsyncMethodName<WidgetStore> = 'write'): void {
    this.monitor.failNextCall(`widget.${methodName}`);
  }

  write(snapshot: WidgetSnapshot): void {
    this.state.widgetSnapshot = snapshot;
  }
}
