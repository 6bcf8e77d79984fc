import type { PermissionKind } from '../../domain/permissions';
import type { PhonePlatform } from '../../domain/platform';
import type { Calendar, EpochMs, LocalDate, LocalTime, MonotonicTime } from '../../domain/time';
import type { Listener, Unsubscribe } from './common';

/** All values are integers. Local values follow a time zone change without a restart. */
export interface Clock extends Calendar {
  getNow: () => EpochMs;
  getMonotonicTime: () => MonotonicTime;
  /** Returns the IANA name of the current time zone. */
  getTimeZone: () => string;
  /** Returns the first instant of `date` whose local time is `time` or, in a skipped hour, later. */
  getLocalInstant: (date: LocalDate, time: LocalTime) => EpochMs;
  /** Calls `listener` once after `delayMs`, and returns a function that cancels the call. */
  setTimer: (delayMs: number, listener: Listener) => Unsubscribe;
}

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Reports changes only. The iOS `inactive` state, as under a system dialog, is no change. */
  subscribe: (listener: Listener<[isForeground: boolean]>) => Unsubscribe;
}

/** URLs from links, shortcuts, the widget, the block screen and notification taps. */
export interface LinkSource {
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** The share sheet and the document picker. Dismissing the share sheet is not a failure. */
export interface FileExchange {
  shareImage: (pngUri: string) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Returns null on Cancel. Reads no content until `readBytes` is called. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the temporary files that `shareTextFile` wrote. */
  deleteSharedFiles: () => Promise<void>;
}

export interface SystemSettings {
  /** Opens the system screen on which the user can grant `permission`. */
  open: (permission: PermissionKind) => Promise<void>;
}

export interface Logger {
  warn: (message: string, cause?: unknown) => void;
}

export interface AppInfo {
  platform: PhonePlatform;
  version: string;
  storeUrl: string;
}
