import { Directory, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Ports } from '../services/ports';

const DATABASE_NAME = 'stridejar.db';

/** `prepareDirectory` runs before each connection is opened, when the directory exists. */
export function createDatabasePorts(
  prepareDirectory?: (directoryUri: string) => void,
): Pick<Ports, 'openDatabase' | 'deleteDatabase'> {
  // This is the default directory of expo-sqlite on both platforms.
  const directory = new Directory(Paths.document, 'SQLite');
  let connection: SQLiteDatabase | null = null;

  function closeConnection(): void {
    const openConnection = connection;
    connection = null;
    openConnection?.closeSync();
  }

  return {
    openDatabase: () => {
      closeConnection();
      directory.create({ idempotent: true });
      prepareDirectory?.(directory.uri);
      connection = openDatabaseSync(DATABASE_NAME);
      return connection;
    },
    deleteDatabase: () => {
      closeConnection();
      // `deleteDatabaseSync` would leave the WAL files of a corrupt database.
      if (directory.exists) directory.delete();
    },
  };
}
