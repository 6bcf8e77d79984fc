import type { SqlDatabase } from '../../src/services/ports';

/** The app's database on the fake device. It outlives the app's process. */
export interface DatabaseFile {
  /** Returns the single connection, and creates the database if it does not exist. */
  open: () => SqlDatabase;
  delete: () => void;
}
