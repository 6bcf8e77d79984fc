import type { StepReading } from '../../domain/day';
import type { PermissionStatus } from '../../domain/permissions';
import type { Interval } from '../../domain/time';
import type { Listener, PermissionSource, Unsubscribe } from './common';

/**
 * The device health store. iOS hides a denied read permission: there the status is `granted` once
 * access was requested, and every total is 0.
 */
export interface HealthSource extends PermissionSource {
  /**
   * Returns one reading per interval, in the same order and with the same bounds: the merged
   * total of all devices without manually entered samples. An interval outside the readable
   * history has 0 steps. An interval can span many days. Rejects if a query fails. The caller
   * applies timeouts and validates totals.
   */
  readSteps: (dayIntervals: Interval[]) => Promise<StepReading[]>;
  /** Has the contract of `readSteps`, for wheelchair pushes. Totals are 0 without permission. */
  readWheelchairPushes: (dayIntervals: Interval[]) => Promise<StepReading[]>;
  requestWheelchairPermission: () => Promise<PermissionStatus>;
  /** Calls `listener` when totals may have changed, also in the background. */
  subscribe: (listener: Listener) => Unsubscribe;
}

/** The phone's own step counter. */
export interface MotionSource extends PermissionSource {
  /**
   * Emits the total from `today.startAt` to the instant of the measurement, about every 5 s.
   * `today.steps` is the stored total, to which a platform without history adds its new steps.
   */
  start: (today: StepReading, listener: Listener<[reading: StepReading]>) => Unsubscribe;
  /** Returns readings for those `dayIntervals` for which the platform keeps history. */
  readSteps: (dayIntervals: Interval[]) => Promise<StepReading[]>;
}
