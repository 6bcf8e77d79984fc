import { isMilestoneMet, type StepReading } from './day';
import { MS_PER_HOUR } from './time';

/** An unmet day below this duration is a date skipped by travel, and does not break a streak. */
const MIN_FULL_DAY_MS = 12 * MS_PER_HOUR;

export interface Streak {
  current: number;
  best: number;
}

/** Returns the length of the streak that ends with `day`. */
export function calculateStreakLength(day: StepReading, previousStreakLength: number): number {
  if (isMilestoneMet(day.steps)) return previousStreakLength + 1;
  return day.endAt - day.startAt < MIN_FULL_DAY_MS ? previousStreakLength : 0;
}

/** Returns the longest streak within `days`, which are consecutive. */
export function calculateBestStreak(days: StepReading[]): number {
  let streakLength = 0;
  let bestStreak = 0;
  for (const day of days) {
    streakLength = calculateStreakLength(day, streakLength);
    bestStreak = Math.max(bestStreak, streakLength);
  }
  return bestStreak;
}
