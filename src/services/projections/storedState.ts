import type { DayRecord } from '../../domain/day';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { getDateInterval, listDatesEndingOn, type LocalDate } from '../../domain/time';
import {
  calculateStepsToNextCredit,
  DEFAULT_RULE_VALUES,
  type ExchangeRate,
} from '../../domain/walkingRule';
import { resolveLocale } from '../../i18n/locale';
import { getBalanceMinutes } from '../../storage/balanceRepository';
import { getChangeCount } from '../../storage/database';
import { getBestStreak, listDaysUpTo } from '../../storage/dayRepository';
import { getCurrentRule } from '../../storage/ruleRepository';
import { getSelection } from '../../storage/selectionRepository';
import { getActiveSession } from '../../storage/sessionRepository';
import { getSettings } from '../../storage/settingsRepository';
import { getTimestamp } from '../../storage/timestampRepository';
import type { AppState, StoredState, TodayState, WeekDay } from '../appState';
import type { Clock, Ports, SqlDatabase } from '../ports';

const DAYS_PER_WEEK = 7;

function createUntrackedToday(clock: Clock, rate: ExchangeRate): TodayState {
  const date = clock.getLocalDate(clock.getNow());
  return {
    date,
    ...getDateInterval(date, clock),
    steps: 0,
    creditedSteps: 0,
    milestoneMet: false,
    stepsToNextCredit: rate.stepsPerUnit,
  };
}

function createToday(day: DayRecord, rate: ExchangeRate): TodayState {
  const { date, startAt, endAt, steps, creditedSteps, milestoneMet } = day;
  const stepsToNextCredit = calculateStepsToNextCredit(steps - creditedSteps, rate);
  return { date, startAt, endAt, steps, creditedSteps, milestoneMet, stepsToNextCredit };
}

function createWeek(todayDate: LocalDate, recentDays: DayRecord[]): WeekDay[] {
  return listDatesEndingOn(todayDate, DAYS_PER_WEEK).map((date) => {
    const day = recentDays.find((recentDay) => recentDay.date === date);
    return { date, isTracked: day !== undefined, milestoneMet: day?.milestoneMet ?? false };
  });
}

/** Reads the state with indexed queries only, so its cost does not grow with the history. */
export function readStoredState(database: SqlDatabase, clock: Clock): StoredState {
  const now = clock.getNow();
  const rule = getCurrentRule(database);
  const rate = rule ?? DEFAULT_RULE_VALUES;
  const recentDays = listDaysUpTo(database, now, DAYS_PER_WEEK);
  const currentDay = recentDays.find((day) => now < day.endAt);
  const today =
    currentDay === undefined ? createUntrackedToday(clock, rate) : createToday(currentDay, rate);
  // While today is not met, the streak counts from yesterday.
  const lastStreakDay = recentDays.find((day) => day.milestoneMet || day !== currentDay);

  return {
    balanceMinutes: getBalanceMinutes(database),
    today,
    streak: { current: lastStreakDay?.streakLength ?? 0, best: getBestStreak(database) },
    week: createWeek(today.date, recentDays),
    rule,
    activeSession: getActiveSession(database),
    selection: getSelection(database),
    settings: getSettings(database),
    lastRefreshAt: getTimestamp(database, 'lastRefreshAt'),
    isClockBeforeFirstDay: rule !== null && recentDays.length === 0,
    dataVersion: getChangeCount(database),
  };
}

/** Returns the state before the database is open. */
export function createInitialState({ clock, lifecycle, getDeviceLocale }: Ports): AppState {
  const today = createUntrackedToday(clock, DEFAULT_RULE_VALUES);
  return {
    balanceMinutes: 0,
    today,
    streak: { current: 0, best: 0 },
    week: createWeek(today.date, []),
    rule: null,
    activeSession: null,
    selection: null,
    settings: DEFAULT_SETTINGS,
    lastRefreshAt: null,
    isClockBeforeFirstDay: false,
    dataVersion: 0,
    databaseStatus: 'closed',
    isForeground: lifecycle.isForeground(),
    locale: resolveLocale(DEFAULT_SETTINGS.language, getDeviceLocale(), clock.getTimeZone()),
    permissions: {
      health: 'unknown',
      motion: 'unknown',
      screenTime: 'unknown',
      notifications: 'unknown',
    },
    isHealthEmpty: false,
    hasProtectionError: false,
    pendingConfirmation: null,
  };
}
