import type { CreditEntry } from '../domain/day';
import type { LocalDate } from '../domain/time';
import { addToBalance } from './balanceRepository';
import type { SqlDatabase } from './sqlDatabase';

/** Stores `entry` and adds its minutes to the balance. */
export function insertCredit(database: SqlDatabase, entry: CreditEntry): void {
  database.runSync(
    'INSERT INTO credits (id, date, steps, minutes, ruleId, createdAt) VALUES (?, ?, ?, ?, ?, ?)',
    [entry.id, entry.date, entry.steps, entry.minutes, entry.ruleId, entry.createdAt],
  );
  addToBalance(database, entry.minutes);
}

export function listCredits(database: SqlDatabase, date: LocalDate): CreditEntry[] {
  return database.getAllSync('SELECT * FROM credits WHERE date = ? ORDER BY createdAt, rowid', [
    date,
  ]);
}

/** Returns one entry per date and rule, with the `id` and `createdAt` of the earliest one. */
export function listMergedCredits(database: SqlDatabase): CreditEntry[] {
  return database.getAllSync(
    `SELECT id, date, SUM(steps) AS steps, SUM(minutes) AS minutes, ruleId,
       MIN(createdAt) AS createdAt
     FROM credits GROUP BY date, ruleId ORDER BY date, createdAt`,
    [],
  );
}
