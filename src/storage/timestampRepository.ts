import type { EpochMs } from '../domain/time';
import type { SqlDatabase } from './sqlDatabase';

/** `lastHealthReadAt` is the start of the last full health read that was complete and not empty. */
type TimestampName = 'lastHealthReadAt' | 'lastRefreshAt';

export function getTimestamp(database: SqlDatabase, name: TimestampName): EpochMs | null {
  const sql = 'SELECT instant FROM timestamps WHERE name = ?';
  return database.getFirstSync<{ instant: EpochMs }>(sql, [name])?.instant ?? null;
}

export function setTimestamp(database: SqlDatabase, name: TimestampName, instant: EpochMs): void {
  database.runSync('REPLACE INTO timestamps (name, instant) VALUES (?, ?)', [name, instant]);
}
