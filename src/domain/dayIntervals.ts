import type { DayRecord } from './day';
import {
  getDateEnd,
  shiftDate,
  type Calendar,
  type EpochMs,
  type Interval,
  type LocalDate,
} from './time';

export interface DatedInterval extends Interval {
  date: LocalDate;
}

/**
 * Returns the end of the last tracked day in the current time zone. The day keeps containing the
 * instant at which its steps last rose; otherwise the next day would count those steps again.
 */
export function calculateLastDayEnd(day: DayRecord, calendar: Calendar): EpochMs {
  // An interval excludes its end, so the earliest end that contains updatedAt is 1 ms after it.
  const earliestEndAt = day.steps === 0 ? day.startAt : Math.min(day.updatedAt + 1, day.endAt);
  return Math.max(getDateEnd(day.date, calendar), earliestEndAt);
}

/** Returns the contiguous days after `lastDay`, up to the one that contains `now`. */
export function listMissingDays(
  lastDay: DatedInterval,
  now: EpochMs,
  calendar: Calendar,
): DatedInterval[] {
  const missingDays: DatedInterval[] = [];
  let previousDay = lastDay;
  while (previousDay.endAt <= now) {
    const date = shiftDate(previousDay.date, 1);
    const startAt = previousDay.endAt;
    previousDay = { date, startAt, endAt: Math.max(getDateEnd(date, calendar), startAt) };
    missingDays.push(previousDay);
  }
  return missingDays;
}

/** Returns the part of `interval` up to and including `now`. */
export function getElapsedInterval({ startAt, endAt }: Interval, now: EpochMs): Interval {
  return { startAt, endAt: Math.max(startAt, Math.min(endAt, now + 1)) };
}
