import { isValidDayTotal, type StepReading } from '../../domain/day';
import type { AppState } from '../appState';
import { attemptTask, type ServiceContext } from '../core/context';
import type { Unsubscribe } from '../ports';
import { creditReadings } from './crediting';
import { syncSteps } from './stepSync';

interface MotionSubscription {
  /** Today's interval, and the highest total that this subscription started with or reported. */
  day: StepReading;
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

function startMotion(context: ServiceContext): MotionSubscription {
  const { resetCount, store } = context;
  const { startAt, endAt, steps } = store.getState().today;
  const day = { startAt, endAt, steps };

  async function creditReading(reading: StepReading): Promise<void> {
    if (isValidDayTotal(reading.steps)) day.steps = Math.max(day.steps, reading.steps);
    await creditReadings(context, [reading], resetCount);
    // After a day change, the last steps of the previous day are only in the history.
    if (store.getState().today.startAt !== startAt) await syncSteps(context, 'recent');
  }

  const stop = context.ports.motion.start({ ...day }, async (reading) => {
    await attemptTask(context, 'creditReading', creditReading(reading));
  });
  return { day, stop };
}

/**
 * Keeps a motion subscription open while the app is in the foreground. It restarts when today's
 * interval changes or another source raises today's total, because Android counts from that total.
 */
export function watchLiveSteps(context: ServiceContext): void {
  let subscription: MotionSubscription | null = null;

  context.store.subscribe((state) => {
    const { today } = state;
    const isNeeded = needsLiveSteps(state);
    const isCurrent =
      subscription?.day.startAt === today.startAt &&
      subscription.day.endAt === today.endAt &&
      subscription.day.steps >= today.steps;
    if (isNeeded && isCurrent) return;
    subscription?.stop();
    subscription = isNeeded ? startMotion(context) : null;
  });
}
