import { AppError } from '../../domain/appError';
import { resolveLocale } from '../../i18n/locale';
import { migrateDatabase } from '../../storage/migrations';
import { readStoredState } from '../projections/storedState';
import { updateState, type ServiceContext } from './context';

function publishDatabaseError(context: ServiceContext, error: unknown): void {
  const isNewer = error instanceof AppError && error.code === 'database_newer';
  context.database = null;
  context.ports.logger.warn('Reading the database failed', error);
  updateState(context, { databaseStatus: isNewer ? 'newer' : 'unreadable' });
}

/** Rebuilds the store from the database. */
export function publishState(context: ServiceContext): void {
  const { database, ports } = context;
  if (database === null) return;
  try {
    const storedState = readStoredState(database, ports.clock);
    const locale = resolveLocale(
      storedState.settings.language,
      ports.getDeviceLocale(),
      ports.clock.getTimeZone(),
    );
    updateState(context, { ...storedState, locale, databaseStatus: 'ready' });
  } catch (error) {
    publishDatabaseError(context, error);
  }
}

/** Opens and migrates the database unless it is open, and publishes its state or its error. */
export function connectDatabase(context: ServiceContext): void {
  if (context.database !== null) return;
  try {
    const database = context.ports.openDatabase();
    migrateDatabase(database);
    context.database = database;
  } catch (error) {
    publishDatabaseError(context, error);
  }
  publishState(context);
}
