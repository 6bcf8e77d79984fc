import type { PermissionKind, PermissionStatus } from '../domain/permissions';
import type { ProtectionSelection } from '../domain/selection';
import type { ActiveSession } from '../domain/session';
import type { Settings } from '../domain/settings';
import type { Streak } from '../domain/streak';
import type { RestrictedChange } from '../domain/strictMode';
import type { EpochMs, Interval, LocalDate } from '../domain/time';
import type { WalkingRule } from '../domain/walkingRule';
import type { AppLocale } from '../i18n/locale';

export interface TodayState extends Interval {
  date: LocalDate;
  steps: number;
  creditedSteps: number;
  milestoneMet: boolean;
  stepsToNextCredit: number;
}

export interface WeekDay {
  date: LocalDate;
  /** False for a date before the first tracked day. */
  isTracked: boolean;
  milestoneMet: boolean;
}

/** The part of the state that is a projection of the database. */
export interface StoredState {
  balanceMinutes: number;
  today: TodayState;
  streak: Streak;
  /** The seven dates that end with today, oldest first. */
  week: WeekDay[];
  /** Null until the first rule is saved or restored. */
  rule: WalkingRule | null;
  activeSession: ActiveSession | null;
  /** Null while no app is selected. */
  selection: ProtectionSelection | null;
  settings: Settings;
  /** The last instant at which every permitted step source was read without a failure. */
  lastRefreshAt: EpochMs | null;
  /** True while the phone's date precedes the first tracked day. Nothing is credited then. */
  isClockBeforeFirstDay: boolean;
  /** Changes with every database write. A screen repeats its query when it changes. */
  dataVersion: number;
}

export interface PendingConfirmation {
  change: RestrictedChange;
  /** The monotonic time from which `approveConfirmation` succeeds. */
  enabledAtElapsedMs: number;
}

/** A top-level value keeps its identity until its content changes. */
export interface AppState extends StoredState {
  databaseStatus: 'closed' | 'ready' | 'unreadable' | 'newer';
  isForeground: boolean;
  locale: AppLocale;
  permissions: Record<PermissionKind, PermissionStatus>;
  /** True if health access looks granted but the last 7 days are empty, as after a denial on iOS. */
  isHealthEmpty: boolean;
  /** True if the last attempt to apply the blocks failed. */
  hasProtectionError: boolean;
  pendingConfirmation: PendingConfirmation | null;
}
