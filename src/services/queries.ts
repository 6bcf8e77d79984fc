import { groupCredits, type DayDetail } from '../domain/dayDetail';
import { getProtectedTokens } from '../domain/selection';
import { getDefaultSessionMinutes } from '../domain/session';
import { summarizeDays, type ProgressRange, type ProgressSummary } from '../domain/summary';
import { shiftDate, type LocalDate } from '../domain/time';
import { listCredits } from '../storage/creditRepository';
import { listDaySummaries } from '../storage/daySummaryQueries';
import {
  getLastSession,
  listRecentTokens,
  listSessionsStartedIn,
} from '../storage/sessionRepository';
import type { AppServices } from './appServices';
import { getDatabase, type ServiceContext } from './core/context';

export function queryProgress(context: ServiceContext, dayCount: ProgressRange): ProgressSummary {
  const lastDate = context.store.getState().today.date;
  const firstDate = shiftDate(lastDate, 1 - dayCount);
  return summarizeDays(listDaySummaries(getDatabase(context), firstDate, lastDate));
}

export function queryDayDetail(context: ServiceContext, date: LocalDate): DayDetail | null {
  const database = getDatabase(context);
  const [day] = listDaySummaries(database, date, date);
  if (day === undefined) return null;
  return {
    day,
    creditGroups: groupCredits(listCredits(database, date), day.endAt),
    sessions: listSessionsStartedIn(database, day),
  };
}

export function querySessionApps(
  context: ServiceContext,
): ReturnType<AppServices['getSessionApps']> {
  const tokens = getProtectedTokens(context.store.getState().selection);
  const recentTokens = listRecentTokens(getDatabase(context), tokens);
  return { recentTokens, otherTokens: tokens.filter((token) => !recentTokens.includes(token)) };
}

export function queryDefaultSessionMinutes(context: ServiceContext): number {
  const lastMinutesBooked = getLastSession(getDatabase(context))?.minutesBooked ?? null;
  return getDefaultSessionMinutes(lastMinutesBooked, context.store.getState().balanceMinutes);
}
