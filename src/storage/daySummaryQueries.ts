import type { DaySummary } from '../domain/summary';
import type { LocalDate } from '../domain/time';
import { toDayRecord, type DayRow } from './dayRepository';
import type { SqlDatabase } from './sqlDatabase';

type DaySummaryRow = DayRow & Pick<DaySummary, 'minutesEarned' | 'minutesSpent'>;

/** Returns the tracked days in `firstDate`…`lastDate`, oldest first. The default is all days. */
export function listDaySummaries(
  database: SqlDatabase,
  firstDate: LocalDate = '0000-01-01',
  lastDate: LocalDate = '9999-12-31',
): DaySummary[] {
  const rows = database.getAllSync<DaySummaryRow>(
    `SELECT *,
       (SELECT TOTAL(minutes) FROM credits WHERE credits.date = days.date) AS minutesEarned,
       (SELECT TOTAL(minutesBooked - minutesRefunded) FROM sessions
        WHERE startedAt >= days.startAt AND startedAt < days.endAt) AS minutesSpent
     FROM days WHERE date BETWEEN ? AND ? ORDER BY date`,
    [firstDate, lastDate],
  );
  return rows.map((row) => ({ ...row, ...toDayRecord(row) }));
}
