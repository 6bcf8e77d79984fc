import type { StoreApi } from 'zustand/vanilla';

import type { DayDetail } from '../domain/dayDetail';
import type { PermissionKind, PermissionStatus } from '../domain/permissions';
import type { SessionEndReason, SessionRequest } from '../domain/session';
import type { Preferences } from '../domain/settings';
import type { ProgressRange, ProgressSummary } from '../domain/summary';
import type { EpochMs, LocalDate } from '../domain/time';
import type { RuleValues } from '../domain/walkingRule';
import type { AppState } from './appState';
import type { AppInfo, LinkSource, Unsubscribe } from './ports';

/** Emitted after the transaction that caused it has committed. */
export type AppEvent =
  | { type: 'minutesCredited'; minutes: number }
  | { type: 'sessionEnded'; reason: SessionEndReason; minutesRefunded: number };

/** `cancelled` means that the user left a picker or a strict-mode confirmation. */
export type ChangeOutcome = 'applied' | 'cancelled';

/** The interface between the screens and the rules. Every rejection value is an AppError. */
export interface AppServices {
  store: Pick<StoreApi<AppState>, 'getState' | 'getInitialState' | 'subscribe'>;
  appInfo: AppInfo;
  links: LinkSource;
  subscribeToEvents: (listener: (event: AppEvent) => void) => Unsubscribe;
  /**
   * Opens the database and publishes its state before it returns. The promise resolves after the
   * first reconciliation and step read, and never rejects.
   */
  start: () => Promise<void>;
  /** Retries after `databaseStatus` became `unreadable` or `newer`. */
  reopenDatabase: () => Promise<void>;

  /** Saves the rule for future credits. The first call starts tracking and ends onboarding. */
  saveRule: (values: RuleValues) => Promise<ChangeOutcome>;
  /** Reads all step sources and credits them. Returns false if a source failed or timed out. */
  refreshSteps: () => Promise<boolean>;
  /** Returns the median of the last 14 days with steps in the health store, or null. Credits nothing. */
  readUsualDaySteps: () => Promise<number | null>;

  requestPermission: (kind: PermissionKind) => Promise<PermissionStatus>;
  openSystemSettings: (kind: PermissionKind) => Promise<void>;

  /** Presents the app picker, then stores and blocks its result. */
  editSelection: () => Promise<ChangeOutcome>;
  confirmSession: (request: SessionRequest) => Promise<void>;
  endSessionEarly: () => Promise<void>;
  /** Ends an expired or invalid session, and makes the native blocks equal to the database. */
  reconcileProtection: () => Promise<void>;

  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  /** Enabling requests notification permission, and rejects with `notifications_denied`. */
  setReminderOn: (isOn: boolean) => Promise<void>;
  /** Enabling requests its own permission, and rejects with `wheelchair_permission_denied`. */
  setWheelchairPushesOn: (isOn: boolean) => Promise<void>;
  setStrictModeOn: (isOn: boolean) => Promise<ChangeOutcome>;
  /** Also works while the database is `unreadable` or `newer`. */
  resetAllData: () => Promise<ChangeOutcome>;

  /** Resumes the use case that waits on `pendingConfirmation`. Throws during the delay. */
  approveConfirmation: () => void;
  cancelConfirmation: () => void;

  exportBackup: () => Promise<void>;
  exportHistoryCsv: () => Promise<void>;
  /** Presents the document picker and restores the file. Requires `rule` to be null. */
  restoreBackup: () => Promise<ChangeOutcome>;
  shareImage: (pngUri: string) => Promise<void>;

  getNow: () => EpochMs;
  /** Returns 0 without an active session. */
  getSessionRemainingMs: () => number;
  /** Returns the time until `approveConfirmation` succeeds. */
  getConfirmationRemainingMs: () => number;
  /** Returns the protected tokens: those with a session, latest first, and all others. */
  getSessionApps: () => { recentTokens: string[]; otherTokens: string[] };
  getDefaultSessionMinutes: () => number;
  getProgress: (dayCount: ProgressRange) => ProgressSummary;
  /** Returns null for an untracked date. */
  getDayDetail: (date: LocalDate) => DayDetail | null;
}
