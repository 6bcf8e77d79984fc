import { toAppError } from '../domain/appError';
import type { SqlDatabase } from './sqlDatabase';

/** Each table precedes the tables that it references. */
const TABLE_NAMES = [
  'credits',
  'sessions',
  'days',
  'rules',
  'selection',
  'settings',
  'balance',
  'timestamps',
];

/** Returns the result of `task` after committing its writes, or rolls them back and throws. */
export function runTransaction<Result>(database: SqlDatabase, task: () => Result): Result {
  let result!: Result;
  try {
    database.withTransactionSync(() => {
      result = task();
    });
  } catch (error) {
    throw toAppError(error, 'storage_failed');
  }
  return result;
}

/** Returns the number of rows that this connection has changed since it was opened. */
export function getChangeCount(database: SqlDatabase): number {
  const sql = 'SELECT total_changes() AS changeCount';
  return database.getFirstSync<{ changeCount: number }>(sql, [])?.changeCount ?? 0;
}

export function deleteAllRecords(database: SqlDatabase): void {
  for (const tableName of TABLE_NAMES) database.runSync(`DELETE FROM ${tableName}`, []);
}
