import { File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { createDatabasePorts } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const closeSync = jest.fn();

beforeEach(() => {
  closeSync.mockClear();
  jest.mocked(openDatabaseSync).mockReturnValue({ closeSync } as unknown as SQLiteDatabase);
});

it('closes the earlier connection when it opens another', () => {
  const { openDatabase } = createDatabasePorts();

  openDatabase();
  openDatabase();

  expect(closeSync).toHaveBeenCalledTimes(1);
});

it('closes the connection and deletes the WAL file', () => {
  const { openDatabase, deleteDatabase } = createDatabasePorts();
  openDatabase();
  const walFile = new File(Paths.document, 'SQLite', 'stridejar.db-wal');
  walFile.create();

  deleteDatabase();

  expect(closeSync).toHaveBeenCalledTimes(1);
  expect(walFile.exists).toBe(false);
});

it('does not throw when it deletes a database that does not exist', () => {
  const { deleteDatabase } = createDatabasePorts();
  deleteDatabase();

  expect(deleteDatabase).not.toThrow();
});

it('prepares the directory again after it was deleted', () => {
  const prepareDirectory = jest.fn();
  const { openDatabase, deleteDatabase } = createDatabasePorts(prepareDirectory);

  openDatabase();
  deleteDatabase();
  openDatabase();

  expect(prepareDirectory).toHaveBeenNthCalledWith(2, expect.stringContaining('/SQLite'));
});
