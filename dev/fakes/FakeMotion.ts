import type { StepReading } from '../../src/domain/day';
import { MS_PER_HOUR, type EpochMs, type Interval } from '../../src/domain/time';
import type { Clock, Listener, Unsubscribe } from '../../src/services/ports';
import type { DeviceState } from './deviceState';
import { FakePermissionSource } from './FakePermissionSource';
import { insertSample, sumSteps } from './stepSamples';

const TICK_INTERVAL_MS = 5000;
const IOS_HISTORY_MS = 7 * 24 * MS_PER_HOUR;

interface LiveSubscription {
  today: StepReading;
  listener: Listener<[reading: StepReading]>;
  startedAtElapsedMs: number;
  stepsSinceStart: number;
  cancelTick: Unsubscribe | null;
}

/** The step counter. iOS keeps 7 days of history; Android counts only while it is started. */
export class FakeMotion extends FakePermissionSource {
  private readonly subscriptions = new Set<LiveSubscription>();

  constructor(
    state: DeviceState,
    private readonly clock: Clock,
  ) {
    super(state, 'motion');
  }

  get isStarted(): boolean {
    return this.subscriptions.size > 0;
  }

  /** Records steps that the health store does not receive. */
  recordSteps(steps: number): void {
    insertSample(this.state.motionSamples, { steps, timestamp: this.state.now });
    if (steps === 0 || !this.isGranted) return;
    for (const subscription of this.subscriptions) {
      subscription.stepsSinceStart += steps;
      this.scheduleTick(subscription);
    }
  }

  /** Emits `reading` at once. The default is the total that includes the current millisecond. */
  async emitReading(reading?: StepReading): Promise<void> {
    for (const subscription of Array.from(this.subscriptions)) {
      await subscription.listener(reading ?? this.measureSteps(subscription, this.state.now + 1));
    }
  }

  start(today: StepReading, listener: Listener<[reading: StepReading]>): Unsubscribe {
    const subscription: LiveSubscription = {
      today,
      listener,
      startedAtElapsedMs: this.state.elapsedMs,
      stepsSinceStart: 0,
      cancelTick: null,
    };
    this.subscriptions.add(subscription);
    if (this.measureSteps(subscription, this.state.now + 1).steps > today.steps) {
      this.scheduleTick(subscription);
    }
    return () => {
      subscription.cancelTick?.();
      this.subscriptions.delete(subscription);
    };
  }

  readSteps(dayIntervals: Interval[]): StepReading[] {
    if (this.state.platform === 'android' || !this.isGranted) return [];
    return dayIntervals
      .filter(({ startAt }) => startAt >= this.state.now - IOS_HISTORY_MS)
      .map((interval) => this.readHistory(interval));
  }

  /** Only a change schedules a tick, so advancing the clock by months fires no motion timers. */
  private scheduleTick(subscription: LiveSubscription): void {
    const phaseMs = (this.state.elapsedMs - subscription.startedAtElapsedMs) % TICK_INTERVAL_MS;
    subscription.cancelTick ??= this.clock.setTimer(TICK_INTERVAL_MS - phaseMs, async () => {
      subscription.cancelTick = null;
      if (!this.isGranted) return;
      await subscription.listener(this.measureSteps(subscription, this.state.now));
    });
  }

  private measureSteps({ today, stepsSinceStart }: LiveSubscription, endAt: EpochMs): StepReading {
    const interval = { startAt: today.startAt, endAt };
    return this.state.platform === 'android'
      ? { ...interval, steps: today.steps + stepsSinceStart }
      : this.readHistory(interval);
  }

  private readHistory({ startAt, endAt }: Interval): StepReading {
    return { startAt, endAt, steps: sumSteps(this.state.motionSamples, { startAt, endAt }) };
  }
}
