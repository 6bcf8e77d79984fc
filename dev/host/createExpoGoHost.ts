import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import Storage from 'expo-sqlite/kv-store';

import { SAVED_STATE_KEY, type PreviewHost } from './previewHost';

const DATABASE_NAME = 'stridejar-preview.db';

export function createExpoGoHost(): PreviewHost {
  let database: SQLiteDatabase | null = null;
  const openDatabase = (): SQLiteDatabase => (database ??= openDatabaseSync(DATABASE_NAME));

  return {
    databaseFile: {
      open: openDatabase,
      delete: () => {
        // deleteDatabaseSync throws unless the file exists and is closed.
        openDatabase().closeSync();
        database = null;
        deleteDatabaseSync(DATABASE_NAME);
      },
    },
    loadState: () => Storage.getItemSync(SAVED_STATE_KEY),
    saveState: (json) => Storage.setItemSync(SAVED_STATE_KEY, json),
  };
}
