import type { StepReading } from '../../domain/day';
import type { Interval } from '../../domain/time';
import type { HealthSource } from '../../services/ports';
import { defineBackgroundTask } from './backgroundTask';
import { getReadPermissionStatus, requestReadPermission } from './healthPermissions';
import { createTotalReader, type TotalReader } from './healthTotals';

export function createHealthSource(): HealthSource {
  const readStepTotal = createTotalReader('Steps');
  const readPushTotal = createTotalReader('WheelchairPushes');

  return {
    getPermissionStatus: () => getReadPermissionStatus('Steps'),
    requestPermission: () => requestReadPermission('Steps'),
    requestWheelchairPermission: () => requestReadPermission('WheelchairPushes'),
    readSteps: async (dayIntervals) => {
      const status = await getReadPermissionStatus('Steps');
      if (status !== 'granted') throw new Error(`The READ_STEPS permission status is ${status}`);
      return readIntervals(dayIntervals, readStepTotal);
    },
    readWheelchairPushes: async (dayIntervals) => {
      if ((await getReadPermissionStatus('WheelchairPushes')) !== 'granted') {
        return dayIntervals.map(({ startAt, endAt }) => ({ startAt, endAt, steps: 0 }));
      }
      return readIntervals(dayIntervals, readPushTotal);
    },
    // Health Connect sends no change notifications.
    subscribe: defineBackgroundTask(),
  };
}

/** Reads sequentially, so that no further query follows one that was rate-limited. */
async function readIntervals(
  intervals: Interval[],
  readTotal: TotalReader,
): Promise<StepReading[]> {
  const readings: StepReading[] = [];
  for (const { startAt, endAt } of intervals) {
    readings.push({ startAt, endAt, steps: await readTotal({ startAt, endAt }) });
  }
  return readings;
}
