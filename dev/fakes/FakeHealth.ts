import type { StepReading } from '../../src/domain/day';
import {
  getDateInterval,
  type Calendar,
  type EpochMs,
  type Interval,
  type LocalDate,
} from '../../src/domain/time';
import type { HealthSource, Listener, Unsubscribe } from '../../src/services/ports';
import type { AsyncMethodName, CallMonitor } from './CallMonitor';
import { parseInstant, type DeviceState } from './deviceState';
import { FakePermissionSource } from './FakePermissionSource';
import { ListenerSet } from './ListenerSet';
import { insertSample, subtractSteps, sumSteps, type StepSample } from './stepSamples';

interface HealthSample {
  steps: number;
  /** Defaults to now. */
  timestamp?: string | EpochMs;
  isManual?: boolean;
}

/** The health store. A change reaches the app at its next read, or through `deliverUpdate`. */
export class FakeHealth extends FakePermissionSource {
  readonly wheelchairPermission: FakePermissionSource;
  private readonly listeners = new ListenerSet();
  private suspendedReads: (() => void)[] | null = null;

  constructor(
    state: DeviceState,
    private readonly calendar: Calendar,
    private readonly monitor: CallMonitor,
  ) {
    super(state, 'health');
    this.wheelchairPermission = new FakePermissionSource(state, 'wheelchair');
  }

  /** A manual sample is dropped, because the contract of HealthSource excludes it from totals. */
  addSample({ steps, timestamp = this.state.now, isManual = false }: HealthSample): void {
    if (isManual) return;
    insertSample(this.state.healthSamples, { steps, timestamp: parseInstant(timestamp) });
  }

  addWheelchairPushes(pushes: number, timestamp: string | EpochMs = this.state.now): void {
    const sample = { steps: pushes, timestamp: parseInstant(timestamp) };
    insertSample(this.state.wheelchairSamples, sample);
  }

  /** Lowers the total of `date` by `steps`, as editing its samples would. */
  lowerTotal(steps: number, date: LocalDate = this.calendar.getLocalDate(this.state.now)): void {
    subtractSteps(this.state.healthSamples, getDateInterval(date, this.calendar), steps);
  }

  /** Notifies a running app of new samples, also in the background, and awaits its work. */
  deliverUpdate(): Promise<void> {
    return this.monitor.waitUntilIdle(this.listeners.emit());
  }

  /** Makes every read hang until `resumeReads`. */
  suspendReads(): void {
    this.suspendedReads ??= [];
  }

  /** Resolves each suspended read with the totals from the instant of its call. */
  resumeReads(): Promise<void> {
    for (const resumeRead of this.suspendedReads ?? []) resumeRead();
    this.suspendedReads = null;
    return this.monitor.waitUntilIdle();
  }

  failNextCall(methodName: AsyncMethodName<HealthSource> = 'readSteps'): void {
    this.monitor.failNextCall(`health.${methodName}`);
  }

  readSteps(dayIntervals: Interval[]): Promise<StepReading[]> {
    if (this.state.platform === 'android' && !this.isGranted) {
      return Promise.reject(new Error(`Health permission is ${this.getPermissionStatus()}`));
    }
    return this.readTotals(this.isGranted ? this.state.healthSamples : [], dayIntervals);
  }

  readWheelchairPushes(dayIntervals: Interval[]): Promise<StepReading[]> {
    const samples = this.wheelchairPermission.isGranted ? this.state.wheelchairSamples : [];
    return this.readTotals(samples, dayIntervals);
  }

  subscribe(listener: Listener): Unsubscribe {
    return this.listeners.add(listener);
  }

  private readTotals(samples: StepSample[], dayIntervals: Interval[]): Promise<StepReading[]> {
    const readings = dayIntervals.map(({ startAt, endAt }) => ({
      startAt,
      endAt,
      steps: sumSteps(samples, { startAt, endAt }),
    }));
    return new Promise((resolve) => {
      if (this.suspendedReads === null) resolve(readings);
      else this.suspendedReads.push(() => resolve(readings));
    });
  }
}
