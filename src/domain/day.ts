import type { EpochMs, Interval, LocalDate } from './time';

export const MILESTONE_STEPS = 1000;
export const MAX_DAY_STEPS = 200_000;

/** One tracked date. Its `startAt` equals the `endAt` of the previous date. */
export interface DayRecord extends Interval {
  date: LocalDate;
  /** The highest total that any source has reported. */
  steps: number;
  creditedSteps: number;
  milestoneMet: boolean;
  /** Whether wheelchair pushes are added to this day's health total. */
  includesPushes: boolean;
  /** The cached length of the streak that ends with this day. */
  streakLength: number;
  /** When `steps` last rose, but never before a counted step. `startAt` while `steps` is 0. */
  updatedAt: EpochMs;
}

/** A step total from one source, with the interval that the source counted. */
export interface StepReading extends Interval {
  steps: number;
}

export interface CreditEntry {
  id: string;
  date: LocalDate;
  steps: number;
  minutes: number;
  ruleId: string;
  createdAt: EpochMs;
}

export function isMilestoneMet(steps: number): boolean {
  return steps >= MILESTONE_STEPS;
}

export function isValidDayTotal(steps: number): boolean {
  return steps >= 0 && steps <= MAX_DAY_STEPS;
}
