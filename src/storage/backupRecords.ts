import { backupSchema, type Backup } from '../domain/backup';
import { getBalanceMinutes } from './balanceRepository';
import { insertCredit, listMergedCredits } from './creditRepository';
import { insertDays, listDays } from './dayRepository';
import { insertRule, listRules } from './ruleRepository';
import { insertSession, listSessions } from './sessionRepository';
import { getSettings, updateSettings } from './settingsRepository';
import type { SqlDatabase } from './sqlDatabase';
import { getTimestamp, setTimestamp } from './timestampRepository';

/** Reads all records without app tokens. An active session appears as ended, with no refund. */
export function readBackupRecords(database: SqlDatabase): Backup {
  return {
    balanceMinutes: getBalanceMinutes(database),
    lastHealthReadAt: getTimestamp(database, 'lastHealthReadAt'),
    preferences: backupSchema.shape.preferences.parse(getSettings(database)),
    rules: listRules(database),
    days: listDays(database).map((day) => ({
      date: day.date,
      startAt: day.startAt,
      endAt: day.endAt,
      steps: day.steps,
      creditedSteps: day.creditedSteps,
      includesPushes: day.includesPushes,
      updatedAt: day.updatedAt,
    })),
    credits: listMergedCredits(database),
    sessions: listSessions(database).map((session) => ({
      id: session.id,
      minutesBooked: session.minutesBooked,
      minutesRefunded: session.minutesRefunded,
      startedAt: session.startedAt,
      endsAt: session.endsAt,
      endedAt: session.endedAt ?? session.endsAt,
    })),
  };
}

/** Writes `backup` into a database that has no rule. Must run in one transaction. */
export function writeBackupRecords(database: SqlDatabase, backup: Backup): void {
  updateSettings(database, backup.preferences);
  for (const rule of backup.rules) insertRule(database, rule);
  insertDays(database, backup.days);
  for (const credit of backup.credits) insertCredit(database, credit);
  for (const session of backup.sessions) {
    insertSession(database, { ...session, appToken: null, state: 'ended' });
  }
  if (backup.lastHealthReadAt !== null) {
    setTimestamp(database, 'lastHealthReadAt', backup.lastHealthReadAt);
  }
}
