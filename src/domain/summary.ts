import type { DayRecord } from './day';
import { sumBy } from './statistics';
import { calculateBestStreak } from './streak';

export const PROGRESS_RANGES = [7, 30, 90] as const;
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

export interface DaySummary extends DayRecord {
  minutesEarned: number;
  /** Booked minus refunded minutes of the sessions that started during the day. */
  minutesSpent: number;
}

export interface ProgressSummary {
  /** The tracked days in the range, oldest first. There are none before the first rule. */
  days: DaySummary[];
  minutesEarned: number;
  minutesSpent: number;
  /** Steps per tracked day, including days with 0 steps. */
  averageSteps: number;
  /** The longest streak, counting only days in the range. */
  bestStreak: number;
}

export function summarizeDays(days: DaySummary[]): ProgressSummary {
  const totalSteps = sumBy(days, (day) => day.steps);
  return {
    days,
    minutesEarned: sumBy(days, (day) => day.minutesEarned),
    minutesSpent: sumBy(days, (day) => day.minutesSpent),
    averageSteps: days.length === 0 ? 0 : Math.round(totalSteps / days.length),
    bestStreak: calculateBestStreak(days),
  };
}
