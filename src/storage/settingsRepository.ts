import { AppError } from '../domain/appError';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import type { SqlDatabase } from './sqlDatabase';

export function getSettings(database: SqlDatabase): Settings {
  const row = database.getFirstSync<{ settingsJson: string }>('SELECT * FROM settings', []);
  return row === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(row.settingsJson));
}

export function updateSettings(database: SqlDatabase, changes: Partial<Settings>): void {
  const settings = settingsSchema.safeParse({ ...getSettings(database), ...changes });
  if (!settings.success) throw new AppError('invalid_settings', settings.error.message);
  database.runSync('REPLACE INTO settings (id, settingsJson) VALUES (1, ?)', [
    JSON.stringify(settings.data),
  ]);
}
