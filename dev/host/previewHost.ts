import type { FileExchange } from '../../src/services/ports';
import type { DatabaseFile } from '../fakes/databaseFile';

export const SAVED_STATE_KEY = 'stridejar-preview/state';

/** What the simulator needs from the browser or from Expo Go. */
export interface PreviewHost {
  databaseFile: DatabaseFile;
  files?: FileExchange;
  /** The wall clock of a new device as an ISO 8601 string. The default is the real time. */
  initialNow?: string;
  loadState: () => string | null;
  saveState: (json: string) => void;
  /** Present where the database is in memory. */
  saveDatabase?: () => void;
  onUnload?: (listener: () => void) => void;
}
