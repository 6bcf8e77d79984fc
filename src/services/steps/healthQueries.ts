import { isValidDayTotal, type DayRecord, type StepReading } from '../../domain/day';
import { getElapsedInterval } from '../../domain/dayIntervals';
import { calculateMedian, sumBy } from '../../domain/statistics';
import { getDateEnd, getDateInterval, shiftDate, type Interval } from '../../domain/time';
import type { ServiceContext } from '../core/context';
import { applyTimeout } from '../core/timeout';
import type { Ports } from '../ports';

export const SENSOR_TIMEOUT_MS = 10_000;
const EMPTINESS_PROBE_DAY_COUNT = 7;
const USUAL_DAY_SAMPLE_COUNT = 14;
/** Health Connect refuses reads from more than 30 days before the first grant. */
const USUAL_DAY_SEARCH_DAY_COUNT = 29;

/** Returns the health total of each of `intervals`. Rejects after a failure or a timeout. */
async function readHealthTotals(
  { health, clock }: Ports,
  intervals: Interval[],
  includesPushes: boolean,
): Promise<number[]> {
  const queries = [health.readSteps(intervals)];
  if (includesPushes) queries.push(health.readWheelchairPushes(intervals));
  const results = await applyTimeout(clock, SENSOR_TIMEOUT_MS, Promise.all(queries));
  return intervals.map((_, index) => sumBy(results, (readings) => readings[index]?.steps ?? 0));
}

export async function readHealthTotal(
  ports: Ports,
  { startAt, endAt }: Interval,
  includesPushes: boolean,
): Promise<number> {
  if (startAt === endAt) return 0;
  const [steps = 0] = await readHealthTotals(ports, [{ startAt, endAt }], includesPushes);
  return steps;
}

/** Returns the total of `day`. The reading ends now, unless some of its steps are dated later. */
export async function readHealthDay(ports: Ports, day: DayRecord): Promise<StepReading> {
  const { startAt, endAt, includesPushes } = day;
  const elapsedEndAt = getElapsedInterval(day, ports.clock.getNow()).endAt;
  if (elapsedEndAt === endAt) {
    return { startAt, endAt, steps: await readHealthTotal(ports, day, includesPushes) };
  }
  const intervals = [
    { startAt, endAt },
    { startAt: elapsedEndAt, endAt },
  ];
  const [steps = 0, futureSteps] = await readHealthTotals(ports, intervals, includesPushes);
  return { startAt, endAt: futureSteps === 0 ? elapsedEndAt : endAt, steps };
}

/** Returns whether the last 7 dates, tracked or not, are empty, as after a denial on iOS. */
export async function probeHealthEmpty({ ports, store }: ServiceContext): Promise<boolean> {
  const { clock } = ports;
  const { today, settings } = store.getState();
  const interval = {
    startAt: clock.getLocalMidnight(shiftDate(today.date, 1 - EMPTINESS_PROBE_DAY_COUNT)),
    endAt: getDateEnd(today.date, clock),
  };
  return (await readHealthTotal(ports, interval, settings.wheelchairPushesOn)) === 0;
}

/** Today is excluded, because its total is incomplete. */
export async function readUsualDaySteps({ ports, store }: ServiceContext): Promise<number | null> {
  const { today, settings, permissions } = store.getState();
  if (permissions.health !== 'granted') return null;

  const dayTotals: number[] = [];
  for (let dayOffset = 1; dayOffset <= USUAL_DAY_SEARCH_DAY_COUNT; dayOffset++) {
    const interval = getDateInterval(shiftDate(today.date, -dayOffset), ports.clock);
    const steps = Math.floor(await readHealthTotal(ports, interval, settings.wheelchairPushesOn));
    if (steps > 0 && isValidDayTotal(steps)) dayTotals.push(steps);
    if (dayTotals.length === USUAL_DAY_SAMPLE_COUNT) break;
  }
  const median = calculateMedian(dayTotals);
  return median === null ? null : Math.round(median);
}
