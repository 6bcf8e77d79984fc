import type { DayRecord, StepReading } from '../../domain/day';
import { shiftDate } from '../../domain/time';
import { listDays, listDaysFrom, listDaysUpTo } from '../../storage/dayRepository';
import { getTimestamp, setTimestamp } from '../../storage/timestampRepository';
import { getDatabase, updateState, type ServiceContext } from '../core/context';
import { commitMutation } from '../core/mutation';
import type { Clock, Ports, SqlDatabase } from '../ports';
import { creditReadings } from './crediting';
import { probeHealthEmpty, readHealthDay, readHealthTotal } from './healthQueries';

/** `recent` covers today and yesterday; `full` covers every day that a late sync can raise. */
export type ReadScope = 'recent' | 'full';

const RECENT_DAY_COUNT = 2;
const LATE_SYNC_DAY_COUNT = 30;

/** Returns the tracked days of `scope`, newest first. */
function listDaysToRead(database: SqlDatabase, clock: Clock, scope: ReadScope): DayRecord[] {
  const now = clock.getNow();
  if (scope === 'recent') return listDaysUpTo(database, now, RECENT_DAY_COUNT);

  const lastReadAt = getTimestamp(database, 'lastHealthReadAt');
  const days =
    lastReadAt === null
      ? listDays(database)
      : listDaysFrom(
          database,
          shiftDate(clock.getLocalDate(Math.min(lastReadAt, now)), -LATE_SYNC_DAY_COUNT),
        );
  return days.filter((day) => day.startAt <= now).reverse();
}

/**
 * Tests all `days`, newest first, with one query. An empty read never advances `lastHealthReadAt`,
 * so without this test a denial on iOS would cost one query per tracked day at each launch.
 */
async function hasHealthData(ports: Ports, days: DayRecord[]): Promise<boolean> {
  const [newestDay, oldestDay] = [days.at(0), days.at(-1)];
  if (newestDay === undefined || oldestDay === undefined) return false;
  const interval = { startAt: oldestDay.startAt, endAt: newestDay.endAt };
  const includesPushes = days.some((day) => day.includesPushes);
  return (await readHealthTotal(ports, interval, includesPushes)) !== 0;
}

/** Reads and credits `days`, and returns whether any has steps. Days read before a failure count. */
async function creditHealthDays(
  context: ServiceContext,
  days: DayRecord[],
  resetCount: number,
): Promise<boolean> {
  const readings: StepReading[] = [];
  try {
    for (const day of days) readings.push(await readHealthDay(context.ports, day));
  } finally {
    if (readings.length > 0) await creditReadings(context, readings, resetCount);
  }
  return readings.some((reading) => reading.steps > 0);
}

/** Credits the health totals of `requestedScope`. The first read of each date is a full one. */
export async function syncHealth(
  context: ServiceContext,
  requestedScope: ReadScope,
): Promise<void> {
  const { ports, resetCount } = context;
  const startedAt = ports.clock.getNow();
  const todayDate = context.store.getState().today.date;
  const scope = context.lastFullReadDate === todayDate ? requestedScope : 'full';
  const days = listDaysToRead(getDatabase(context), ports.clock, scope);

  // Today is credited first, so that its total never waits for the history.
  const hasStepsToday = await creditHealthDays(context, days.slice(0, 1), resetCount);
  const isHealthEmpty = !hasStepsToday && (await probeHealthEmpty(context));
  updateState(context, { isHealthEmpty });

  const pastDays = days.slice(1);
  const isPastEmpty = isHealthEmpty && !(await hasHealthData(ports, pastDays));
  const hasPastSteps = !isPastEmpty && (await creditHealthDays(context, pastDays, resetCount));
  if (scope === 'recent') return;

  await commitMutation(context, (database) => {
    if (resetCount !== context.resetCount) return;
    if (hasStepsToday || hasPastSteps) setTimestamp(database, 'lastHealthReadAt', startedAt);
    context.lastFullReadDate = todayDate;
  });
}
