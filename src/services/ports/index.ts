import type { DeviceLocale } from '../../i18n/locale';
import type { SqlDatabase } from '../../storage/sqlDatabase';
import type {
  AppInfo,
  AppLifecycle,
  Clock,
  FileExchange,
  LinkSource,
  Logger,
  SystemSettings,
} from './infrastructure';
import type { ReminderScheduler, SessionCountdown, WidgetStore } from './nativeSurfaces';
import type { ScreenTimeGuard } from './screenTimeGuard';
import type { HealthSource, MotionSource } from './stepSources';

export type { SqlDatabase, SqlValue } from '../../storage/sqlDatabase';
export type * from './common';
export * from './dialogs';
export type * from './infrastructure';
export type * from './nativeSurfaces';
export type * from './screenTimeGuard';
export type * from './stepSources';

/** Everything that the services need from the device. */
export interface Ports {
  health: HealthSource;
  motion: MotionSource;
  screenTime: ScreenTimeGuard;
  widget: WidgetStore;
  countdown: SessionCountdown;
  reminders: ReminderScheduler;
  clock: Clock;
  lifecycle: AppLifecycle;
  links: LinkSource;
  files: FileExchange;
  systemSettings: SystemSettings;
  logger: Logger;
  appInfo: AppInfo;
  /** Opens or creates the database file, after closing the connection of an earlier call. */
  openDatabase: () => SqlDatabase;
  /** Closes the connection, if any, and deletes the database with its WAL files. */
  deleteDatabase: () => void;
  getDeviceLocale: () => DeviceLocale;
  /** Returns a new UUID. */
  generateId: () => string;
}
