import { isMilestoneMet, type DayRecord } from '../domain/day';
import { calculateStreakLength } from '../domain/streak';
import type { EpochMs, LocalDate } from '../domain/time';
import type { SqlDatabase, SqlValue } from './sqlDatabase';

export type DayRow = Omit<DayRecord, 'milestoneMet' | 'includesPushes'> & {
  includesPushes: number;
};
type DayValues = Omit<DayRecord, 'milestoneMet' | 'streakLength'>;

export function toDayRecord(row: DayRow): DayRecord {
  return {
    ...row,
    milestoneMet: isMilestoneMet(row.steps),
    includesPushes: row.includesPushes === 1,
  };
}

function selectDays(database: SqlDatabase, clauses: string, parameters: SqlValue[]): DayRecord[] {
  return database.getAllSync<DayRow>(`SELECT * FROM days ${clauses}`, parameters).map(toDayRecord);
}

export function listDays(database: SqlDatabase): DayRecord[] {
  return selectDays(database, 'ORDER BY date', []);
}

export function getLastDay(database: SqlDatabase): DayRecord | null {
  return selectDays(database, 'ORDER BY date DESC LIMIT 1', [])[0] ?? null;
}

/** Returns the last `dayCount` days that have started by `instant`, newest first. */
export function listDaysUpTo(
  database: SqlDatabase,
  instant: EpochMs,
  dayCount: number,
): DayRecord[] {
  return selectDays(database, 'WHERE startAt <= ? ORDER BY startAt DESC, date DESC LIMIT ?', [
    instant,
    dayCount,
  ]);
}

export function getDayContaining(database: SqlDatabase, instant: EpochMs): DayRecord | null {
  const [day] = listDaysUpTo(database, instant, 1);
  return day !== undefined && instant < day.endAt ? day : null;
}

/** Returns the days from `firstDate` on, oldest first. */
export function listDaysFrom(database: SqlDatabase, firstDate: LocalDate): DayRecord[] {
  return selectDays(database, 'WHERE date >= ? ORDER BY date', [firstDate]);
}

export function getBestStreak(database: SqlDatabase): number {
  const sql = 'SELECT MAX(streakLength) AS bestStreak FROM days';
  return database.getFirstSync<{ bestStreak: number | null }>(sql, [])?.bestStreak ?? 0;
}

/** Recomputes the cached `streakLength` of the days from `firstDate` on. */
function updateStreakLengths(database: SqlDatabase, firstDate: LocalDate): void {
  const [previousDay] = selectDays(database, 'WHERE date < ? ORDER BY date DESC LIMIT 1', [
    firstDate,
  ]);
  let streakLength = previousDay?.streakLength ?? 0;
  for (const day of listDaysFrom(database, firstDate)) {
    streakLength = calculateStreakLength(day, streakLength);
    if (streakLength !== day.streakLength) {
      database.runSync('UPDATE days SET streakLength = ? WHERE date = ?', [streakLength, day.date]);
    }
  }
}

/** Appends `days`, which are in date order. */
export function insertDays(database: SqlDatabase, days: DayValues[]): void {
  for (const day of days) {
    database.runSync(
      `INSERT INTO days (date, startAt, endAt, steps, creditedSteps, includesPushes, updatedAt)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [
        day.date,
        day.startAt,
        day.endAt,
        day.steps,
        day.creditedSteps,
        Number(day.includesPushes),
        day.updatedAt,
      ],
    );
  }
  if (days[0] !== undefined) updateStreakLengths(database, days[0].date);
}

export function updateDay(database: SqlDatabase, day: DayValues): void {
  database.runSync(
    `UPDATE days SET endAt = ?, steps = ?, creditedSteps = ?, includesPushes = ?, updatedAt = ?
     WHERE date = ?`,
    [day.endAt, day.steps, day.creditedSteps, Number(day.includesPushes), day.updatedAt, day.date],
  );
  updateStreakLengths(database, day.date);
}

/** Deletes the trailing days that start after `now` and have no steps, except the first day. */
export function deleteEmptyFutureDays(database: SqlDatabase, now: EpochMs): void {
  database.runSync(
    `DELETE FROM days
     WHERE startAt > ?
       AND date > (SELECT MIN(date) FROM days)
       AND date > (SELECT COALESCE(MAX(date), '') FROM days WHERE steps > 0)`,
    [now],
  );
}
