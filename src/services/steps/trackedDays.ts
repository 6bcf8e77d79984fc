import {
  calculateLastDayEnd,
  listMissingDays,
  type DatedInterval,
} from '../../domain/dayIntervals';
import { getDateInterval } from '../../domain/time';
import {
  deleteEmptyFutureDays,
  getLastDay,
  insertDays,
  updateDay,
} from '../../storage/dayRepository';
import { getSettings } from '../../storage/settingsRepository';
import type { Clock, SqlDatabase } from '../ports';

function appendEmptyDays(database: SqlDatabase, intervals: DatedInterval[]): void {
  if (intervals.length === 0) return;
  const includesPushes = getSettings(database).wheelchairPushesOn;
  const days = intervals.map((interval) => ({
    ...interval,
    steps: 0,
    creditedSteps: 0,
    includesPushes,
    updatedAt: interval.startAt,
  }));
  insertDays(database, days);
}

/** Makes the current date the first tracked day, unless one exists. */
export function startTracking(database: SqlDatabase, clock: Clock): void {
  if (getLastDay(database) !== null) return;
  const date = clock.getLocalDate(clock.getNow());
  appendEmptyDays(database, [{ date, ...getDateInterval(date, clock) }]);
}

/** Fits the last tracked days to the current time and time zone, keeping them contiguous. */
export function updateTrackedDays(database: SqlDatabase, clock: Clock): void {
  const now = clock.getNow();
  let lastDay = getLastDay(database);
  if (lastDay !== null && lastDay.startAt > now && lastDay.steps === 0) {
    deleteEmptyFutureDays(database, now);
    lastDay = getLastDay(database);
  }
  if (lastDay === null) return;

  const fittedDay = { ...lastDay, endAt: calculateLastDayEnd(lastDay, clock) };
  if (fittedDay.endAt !== lastDay.endAt) updateDay(database, fittedDay);
  appendEmptyDays(database, listMissingDays(fittedDay, now, clock));
}
