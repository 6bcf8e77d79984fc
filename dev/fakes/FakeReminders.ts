import type { Reminder, ReminderScheduler } from '../../src/services/ports';
import type { AsyncMethodName, CallMonitor } from './CallMonitor';
import type { DeviceState } from './deviceState';
import { FakePermissionSource } from './FakePermissionSource';

export class FakeReminders extends FakePermissionSource {
  constructor(
    state: DeviceState,
    private readonly monitor: CallMonitor,
  ) {
    super(state, 'notifications');
  }

  /** The scheduled reminders whose `fireAt` is in the future. */
  get pending(): Reminder[] {
    return this.state.reminders.filter((reminder) => reminder.fireAt > this.state.now);
  }

  failNextCall(methodName: AsyncMethodName<ReminderScheduler> = 'replaceAll'): void {
    this.monitor.failNextCall(`reminders.${methodName}`);
  }

  replaceAll(reminders: Reminder[]): void {
    this.state.reminders = [...reminders];
  }
}
