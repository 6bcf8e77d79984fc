import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MINUTES_PER_HOUR = 60;

/** A wall-clock instant in milliseconds since the Unix epoch. */
export type EpochMs = number;

/** A calendar date formatted as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** A time of day formatted as `HH:mm`. */
export type LocalTime = string;

/** A half-open interval: `startAt` is included and `endAt` is excluded. */
export interface Interval {
  startAt: EpochMs;
  endAt: EpochMs;
}

/** Time since boot, including sleep. Two values are comparable only if `bootId` is equal. */
export interface MonotonicTime {
  elapsedMs: number;
  bootId: string;
}

/** Converts between instants and local dates in the device's current time zone. */
export interface Calendar {
  getLocalDate: (instant: EpochMs) => LocalDate;
  /** Returns the first instant of `date`, which is 01:00 where daylight saving skips 00:00. */
  getLocalMidnight: (date: LocalDate) => EpochMs;
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Returns the `dayCount` consecutive dates that end with `lastDate`, oldest first. */
export function listDatesEndingOn(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(lastDate, index + 1 - dayCount));
}

export function getDateEnd(date: LocalDate, calendar: Calendar): EpochMs {
  return calendar.getLocalMidnight(shiftDate(date, 1));
}

export function getDateInterval(date: LocalDate, calendar: Calendar): Interval {
  return { startAt: calendar.getLocalMidnight(date), endAt: getDateEnd(date, calendar) };
}
