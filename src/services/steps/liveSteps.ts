import { isValidDayTotal, type StepReading } from '../../domain/day';
import type { EpochMs } from '../../domain/time';
import type { AppState } from '../appState';
import { getBootInstant, hasClockChanged } from '../core/clockChange';
import { attemptTask, type ServiceContext } from '../core/context';
import type { Unsubscribe } from '../ports';
import { creditReadings } from './crediting';
import { syncSteps } from './stepSync';

interface MotionSubscription {
  /** Today's interval, and the highest total that this subscription started with or reported. */
  day: StepReading;
  bootInstant: EpochMs;
  stop: Unsubscribe;
}

function needsLiveSteps(state: AppState): boolean {
  return (
    state.databaseStatus === 'ready' &&
    state.isForeground &&
    state.rule !== null &&
    !state.isClockBeforeFirstDay &&
    state.permissions.motion === 'granted'
  );
}

function startMotion(context: ServiceContext, onClockChange: () => void): MotionSubscription {
  const { ports, resetCount, store } = context;
  const { startAt, endAt, steps } = store.getState().today;
  const day = { startAt, endAt, steps };
  const bootInstant = getBootInstant(ports.clock);

  async function creditReading(reading: StepReading): Promise<void> {
    // Steps counted across a clock change can belong to another day. The history has their dates.
    if (hasClockChanged(ports.clock, bootInstant)) {
      await syncSteps(context, 'recent').finally(onClockChange);
      return;
    }
    if (isValidDayTotal(reading.steps)) day.steps = Math.max(day.steps, reading.steps);
    await creditReadings(context, [reading], resetCount);
    // After a day change, the last steps of the previous day are only in the history.
    if (store.getState().today.startAt !== startAt) await syncSteps(context, 'recent');
  }

  const stop = ports.motion.start({ ...day }, async (reading) => {
    await attemptTask(context, 'creditReading', creditReading(reading));
  });
  return { day, bootInstant, stop };
}

/**
 * Keeps a motion subscription open while the app is in the foreground. It restarts when the clock
 * or today's interval changes, and when another source raises today's total, because Android counts
 * from that total.
 */
export function watchLiveSteps(context: ServiceContext): void {
  let subscription: MotionSubscription | null = null;

  function updateSubscription(): void {
    const state = context.store.getState();
    const { today } = state;
    const isNeeded = needsLiveSteps(state);
    const isCurrent =
      subscription?.day.startAt === today.startAt &&
      subscription.day.endAt === today.endAt &&
      subscription.day.steps >= today.steps &&
      !hasClockChanged(context.ports.clock, subscription.bootInstant);
    if (isNeeded && isCurrent) return;
    subscription?.stop();
    subscription = isNeeded ? startMotion(context, updateSubscription) : null;
  }

  context.store.subscribe(updateSubscription);
}
