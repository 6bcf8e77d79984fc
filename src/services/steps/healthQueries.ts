import { isValidDayTotal } from '../../domain/day';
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

/** Returns the health total of `interval`. Rejects after a failure or a timeout. */
export async function readHealthTotal(
  { health, clock }: Ports,
  { startAt, endAt }: Interval,
  includesPushes: boolean,
): Promise<number> {
  if (startAt === endAt) return 0;
  const queries = [health.readSteps([{ startAt, endAt }])];
  if (includesPushes) queries.push(health.readWheelchairPushes([{ startAt, endAt }]));
  const readings = await applyTimeout(clock, SENSOR_TIMEOUT_MS, Promise.all(queries));
  return sumBy(readings.flat(), (reading) => reading.steps);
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
