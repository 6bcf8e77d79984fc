import { Pedometer } from 'expo-sensors';

import type { StepReading } from '../../domain/day';
import { MS_PER_HOUR, MS_PER_SECOND, type Interval } from '../../domain/time';
import type { Listener, MotionSource, Unsubscribe } from '../../services/ports';
import { logger } from '../logger';
import { motionPermission } from '../motionPermission';

const POLL_INTERVAL_MS = 5 * MS_PER_SECOND;
const HISTORY_DURATION_MS = 7 * 24 * MS_PER_HOUR;

async function readSteps(intervals: Interval[]): Promise<StepReading[]> {
  // A query shows the permission dialog if the user has not answered it yet.
  if ((await motionPermission.getPermissionStatus()) !== 'granted') return [];

  const historyStartAt = Date.now() - HISTORY_DURATION_MS;
  return Promise.all(
    intervals
      .filter(({ endAt }) => endAt > historyStartAt)
      .map(async ({ startAt, endAt }) => {
        const startDate = new Date(Math.max(startAt, historyStartAt));
        const { steps } = await Pedometer.getStepCountAsync(startDate, new Date(endAt));
        return { startAt, endAt, steps };
      }),
  );
}

/** Polls, because `watchStepCount` counts from the subscription instead of from `today.startAt`. */
function startPolling(today: StepReading, listener: Listener<[StepReading]>): Unsubscribe {
  let isStopped = false;

  async function pollSteps(): Promise<void> {
    try {
      const [reading] = await readSteps([{ startAt: today.startAt, endAt: Date.now() }]);
      if (reading && !isStopped) await listener(reading);
    } catch (error) {
      logger.warn('Pedometer query failed', error);
    }
  }

  const timerId = setInterval(() => void pollSteps(), POLL_INTERVAL_MS);
  void pollSteps();
  return () => {
    isStopped = true;
    clearInterval(timerId);
  };
}

export function createMotionSource(): MotionSource {
  return { ...motionPermission, readSteps, start: startPolling };
}
