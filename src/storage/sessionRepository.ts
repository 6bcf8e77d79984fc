import {
  calculateSpentMinutes,
  type ActiveSession,
  type Session,
  type SessionDeadline,
} from '../domain/session';
import type { EpochMs, Interval } from '../domain/time';
import { addToBalance } from './balanceRepository';
import type { SqlDatabase } from './sqlDatabase';

const COLUMNS = 'id, appToken, minutesBooked, minutesRefunded, startedAt, endsAt, endedAt, state';

export function getActiveSession(database: SqlDatabase): ActiveSession | null {
  return database.getFirstSync(
    `SELECT ${COLUMNS}, deadlineAt, deadlineElapsedMs, bootId FROM sessions WHERE state = 'active'`,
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
  session: Session & Partial<SessionDeadline>,
): void {
  database.runSync(
    `INSERT INTO sessions (${COLUMNS}, deadlineAt, deadlineElapsedMs, bootId)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      session.id,
      session.appToken,
      session.minutesBooked,
      session.minutesRefunded,
      session.startedAt,
      session.endsAt,
      session.endedAt,
      session.state,
      session.deadlineAt ?? null,
      session.deadlineElapsedMs ?? null,
      session.bootId ?? null,
    ],
  );
  addToBalance(database, -calculateSpentMinutes(session));
}

export function updateSessionDeadline(
  database: SqlDatabase,
  sessionId: string,
  deadline: SessionDeadline,
): void {
  database.runSync(
    'UPDATE sessions SET deadlineAt = ?, deadlineElapsedMs = ?, bootId = ? WHERE id = ?',
    [deadline.deadlineAt, deadline.deadlineElapsedMs, deadline.bootId, sessionId],
  );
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
