import type { EpochMs, LocalDate, LocalTime, MonotonicTime } from '../../src/domain/time';
import type { Clock, Listener, Unsubscribe } from '../../src/services/ports';
import type { CallMonitor } from './CallMonitor';
import { parseInstant, type DeviceState } from './deviceState';
import { ZonedCalendar } from './ZonedCalendar';

interface Timer {
  dueAtElapsedMs: number;
  listener: Listener;
}

/** A clock that moves only on request. Timers follow monotonic time, as they do on a phone. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private readonly timeObservers: (() => void)[] = [];
  private calendar: ZonedCalendar;

  constructor(
    private readonly state: DeviceState,
    private readonly monitor: CallMonitor,
  ) {
    this.calendar = ZonedCalendar.getInstance(state.timeZone);
  }

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getNow(): EpochMs {
    return this.state.now;
  }

  getMonotonicTime(): MonotonicTime {
    return { elapsedMs: this.state.elapsedMs, bootId: `boot-${this.state.bootCount}` };
  }

  getTimeZone(): string {
    return this.state.timeZone;
  }

  getLocalDate(instant: EpochMs): LocalDate {
    return this.calendar.getLocalDate(instant);
  }

  getLocalMidnight(date: LocalDate): EpochMs {
    return this.calendar.getLocalMidnight(date);
  }

  getLocalInstant(date: LocalDate, time: LocalTime): EpochMs {
    return this.calendar.getLocalInstant(date, time);
  }

  setTimer(delayMs: number, listener: Listener): Unsubscribe {
    const timer = { dueAtElapsedMs: this.state.elapsedMs + Math.max(0, delayMs), listener };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Calls `observer` synchronously after every change of the time. */
  observeTime(observer: () => void): void {
    this.timeObservers.push(observer);
  }

  /** Sets the date and time as a user would. Monotonic time and timers are unaffected. */
  setWallClock(instant: EpochMs | string): void {
    this.state.now = parseInstant(instant);
    for (const observer of this.timeObservers) observer();
  }

  setTimeZone(timeZone: string): void {
    this.calendar = ZonedCalendar.getInstance(timeZone);
    this.state.timeZone = timeZone;
  }

  /** Fires the timers that are due within `durationMs` in order, and awaits their work. */
  async advanceTime(durationMs: number): Promise<void> {
    if (!(durationMs >= 0)) throw new RangeError(`durationMs (${durationMs}) must be at least 0`);
    await this.monitor.waitUntilIdle();
    let remainingMs = durationMs;
    let timer = this.findNextTimer(remainingMs);
    while (timer !== undefined) {
      const delayMs = Math.max(0, timer.dueAtElapsedMs - this.state.elapsedMs);
      remainingMs -= delayMs;
      this.addElapsedTime(delayMs);
      this.timers.delete(timer);
      await this.monitor.waitUntilIdle(timer.listener());
      timer = this.findNextTimer(remainingMs);
    }
    this.addElapsedTime(remainingMs);
  }

  private findNextTimer(maxDelayMs: number): Timer | undefined {
    return Array.from(this.timers)
      .filter((timer) => timer.dueAtElapsedMs <= this.state.elapsedMs + maxDelayMs)
      .sort((first, second) => first.dueAtElapsedMs - second.dueAtElapsedMs)[0];
  }

  private addElapsedTime(durationMs: number): void {
    this.state.elapsedMs += durationMs;
    this.setWallClock(this.state.now + durationMs);
  }
}
