import { AppError } from '../domain/appError';
import type { SqlDatabase } from './sqlDatabase';

/** Instants are epoch milliseconds, dates are `YYYY-MM-DD`, and booleans are 0 or 1. */
const INITIAL_SCHEMA = `
  CREATE TABLE rules (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    preset TEXT NOT NULL CHECK (preset IN ('gentle', 'balanced', 'focused', 'custom')),
    stepsPerUnit INTEGER NOT NULL CHECK (stepsPerUnit > 0),
    minutesPerUnit INTEGER NOT NULL CHECK (minutesPerUnit > 0),
    effectiveFrom INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE days (
    date TEXT PRIMARY KEY,
    startAt INTEGER NOT NULL,
    endAt INTEGER NOT NULL CHECK (endAt >= startAt),
    steps INTEGER NOT NULL,
    creditedSteps INTEGER NOT NULL CHECK (creditedSteps BETWEEN 0 AND steps),
    includesPushes INTEGER NOT NULL CHECK (includesPushes IN (0, 1)),
    streakLength INTEGER NOT NULL DEFAULT 0 CHECK (streakLength >= 0),
    updatedAt INTEGER NOT NULL CHECK (updatedAt >= startAt)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX daysByStartAt ON days (startAt);
  CREATE INDEX daysByStreakLength ON days (streakLength);

  CREATE TABLE credits (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL REFERENCES days (date),
    steps INTEGER NOT NULL CHECK (steps > 0),
    minutes INTEGER NOT NULL CHECK (minutes > 0),
    ruleId TEXT NOT NULL REFERENCES rules (id),
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX creditsByDateAndRule ON credits (date, ruleId, minutes);

  CREATE TABLE sessions (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    appToken TEXT,
    minutesBooked INTEGER NOT NULL CHECK (minutesBooked > 0),
    minutesRefunded INTEGER NOT NULL CHECK (minutesRefunded BETWEEN 0 AND minutesBooked),
    startedAt INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    deadlineAt INTEGER,
    deadlineElapsedMs INTEGER,
    bootId TEXT,
    endedAt INTEGER,
    state TEXT NOT NULL CHECK (state IN ('active', 'ended')),
    CHECK ((state = 'active') = (endedAt IS NULL)),
    CHECK (state = 'ended' OR appToken NOTNULL),
    CHECK (state = 'ended' OR (deadlineAt NOTNULL AND deadlineElapsedMs NOTNULL AND bootId NOTNULL))
  ) STRICT;
  CREATE UNIQUE INDEX singleActiveSession ON sessions (state) WHERE state = 'active';
  CREATE INDEX sessionsByStartedAt ON sessions (startedAt);
  CREATE INDEX sessionsByAppToken ON sessions (appToken);

  CREATE TABLE selection (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    selectionData TEXT NOT NULL,
    appTokensJson TEXT NOT NULL,
    categoryCount INTEGER NOT NULL CHECK (categoryCount >= 0),
    isVoided INTEGER NOT NULL CHECK (isVoided IN (0, 1)),
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    settingsJson TEXT NOT NULL
  ) STRICT;

  CREATE TABLE balance (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    minutes INTEGER NOT NULL CHECK (minutes >= 0)
  ) STRICT;

  CREATE TABLE timestamps (
    name TEXT PRIMARY KEY,
    instant INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
`;

/** The script at index n upgrades `user_version` n to n + 1. A released script never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Configures the connection and applies pending migrations. Leaves a newer database unchanged. */
export function migrateDatabase(database: SqlDatabase): void {
  const version =
    database.getFirstSync<{ user_version: number }>('PRAGMA user_version', [])?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new AppError('database_newer', `user_version (${version}) exceeds ${MIGRATIONS.length}`);
  }

  // secure_delete overwrites deleted rows, so that Reset leaves no step history in the file.
  database.execSync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  MIGRATIONS.slice(version).forEach((script, index) => {
    database.withTransactionSync(() => {
      database.execSync(script);
      database.execSync(`PRAGMA user_version = ${version + index + 1}`);
    });
  });
}
