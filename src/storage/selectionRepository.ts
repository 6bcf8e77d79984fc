import { pickedAppsSchema, type PickedApps, type ProtectionSelection } from '../domain/selection';
import type { EpochMs } from '../domain/time';
import type { SqlDatabase } from './sqlDatabase';

interface SelectionRow {
  selectionData: string;
  appTokensJson: string;
  categoryCount: number;
  isVoided: number;
  updatedAt: EpochMs;
}

export function getSelection(database: SqlDatabase): ProtectionSelection | null {
  const row = database.getFirstSync<SelectionRow>('SELECT * FROM selection', []);
  if (row === null) return null;
  const appTokens: unknown = JSON.parse(row.appTokensJson);
  const pickedApps = pickedAppsSchema.parse({ ...row, appTokens });
  return {
    ...pickedApps,
    appCount: pickedApps.appTokens.length,
    isVoided: row.isVoided === 1,
    updatedAt: row.updatedAt,
  };
}

/** Stores `pickedApps`, or deletes the selection if they hold no token. */
export function replaceSelection(
  database: SqlDatabase,
  pickedApps: PickedApps,
  now: EpochMs,
): void {
  if (pickedApps.appTokens.length === 0) {
    database.runSync('DELETE FROM selection', []);
    return;
  }
  database.runSync(
    `REPLACE INTO selection (id, selectionData, appTokensJson, categoryCount, isVoided, updatedAt)
     VALUES (1, ?, ?, ?, 0, ?)`,
    [pickedApps.selectionData, JSON.stringify(pickedApps.appTokens), pickedApps.categoryCount, now],
  );
}

export function markSelectionVoided(database: SqlDatabase): void {
  database.runSync('UPDATE selection SET isVoided = 1 WHERE isVoided = 0', []);
}
