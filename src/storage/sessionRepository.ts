import { calculateSpentMinutes, type ActiveSession, type Session } from '../domain/session';
import type { EpochMs, Interval } from '../domain/time';
import { addToBalance } from './balanceRepository';
import type { SqlDatabase } from './sqlDatabase';

type MonotonicDeadline = Pick<ActiveSession, 'endsAtElapsedMs' | 'bootId'>;

const COLUMNS = 'id, appToken, minutesBooked, minutesRefunded, startedAt, endsAt, endedAt, state';

export function getActiveSession(database: SqlDatabase): ActiveSession | null {
  return database.getFirstSync(
    `SELECT ${COLUMNS}, endsAtElapsedMs, bootId FROM sessions WHERE state = 'active'`,
    [],
  );
}

export function getLastSession(database: SqlDatabase): Session | null {
  return database.getFirstSync(
    `SELECT ${COLUMNS} FROM sessions ORDER BY sequence DESC LIMIT 1`,
    [],
  );
}

export function listSessions(database: SqlDatabase): Session[] {
  return database.getAllSync(`SELECT ${COLUMNS} FROM sessions ORDER BY sequence`, []);
}

export function listSessionsStartedIn(database: SqlDatabase, interval: Interval): Session[] {
  return database.getAllSync(
    `SELECT ${COLUMNS} FROM sessions WHERE startedAt >= ? AND startedAt < ? ORDER BY startedAt`,
    [interval.startAt, interval.endAt],
  );
}

/** Returns those `tokens` that have a session, ordered by their last session, latest first. */
export function listRecentTokens(database: SqlDatabase, tokens: string[]): string[] {
  const rows = database.getAllSync<{ token: string }>(
    `SELECT value AS token,
       (SELECT MAX(sequence) FROM sessions WHERE appToken = value) AS lastSequence
     FROM json_each(?) WHERE lastSequence IS NOT NULL ORDER BY lastSequence DESC`,
    [JSON.stringify(tokens)],
  );
  return rows.map((row) => row.token);
}

/** Stores `session` and subtracts its spent minutes from the balance. */
export function insertSession(
  database: SqlDatabase,
  session: Session & Partial<MonotonicDeadline>,
): void {
  database.runSync(
    `INSERT INTO sessions (${COLUMNS}, endsAtElapsedMs, bootId)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      session.id,
      session.appToken,
      session.minutesBooked,
      session.minutesRefunded,
      session.startedAt,
      session.endsAt,
      session.endedAt,
      session.state,
      session.endsAtElapsedMs ?? null,
      session.bootId ?? null,
    ],
  );
  addToBalance(database, -calculateSpentMinutes(session));
}

export function updateMonotonicDeadline(
  database: SqlDatabase,
  sessionId: string,
  deadline: MonotonicDeadline,
): void {
  database.runSync('UPDATE sessions SET endsAtElapsedMs = ?, bootId = ? WHERE id = ?', [
    deadline.endsAtElapsedMs,
    deadline.bootId,
    sessionId,
  ]);
}

/** Ends the active session `sessionId` and adds `minutesRefunded` to the balance. */
export function markSessionEnded(
  database: SqlDatabase,
  sessionId: string,
  endedAt: EpochMs,
  minutesRefunded: number,
): void {
  database.runSync(
    "UPDATE sessions SET state = 'ended', endedAt = ?, minutesRefunded = ? WHERE id = ?",
    [endedAt, minutesRefunded, sessionId],
  );
  addToBalance(database, minutesRefunded);
}
