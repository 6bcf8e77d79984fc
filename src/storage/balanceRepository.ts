import type { SqlDatabase } from './sqlDatabase';

/** Returns the cached sum of all credits minus all spent minutes. */
export function getBalanceMinutes(database: SqlDatabase): number {
  return (
    database.getFirstSync<{ minutes: number }>('SELECT minutes FROM balance', [])?.minutes ?? 0
  );
}

/** Must run in the transaction that writes the credit or session. */
export function addToBalance(database: SqlDatabase, deltaMinutes: number): void {
  database.runSync('REPLACE INTO balance (id, minutes) VALUES (1, ?)', [
    getBalanceMinutes(database) + deltaMinutes,
  ]);
}
