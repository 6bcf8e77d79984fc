import type { CreditEntry } from './day';
import type { Session } from './session';
import type { DaySummary } from './summary';
import { MS_PER_HOUR, type EpochMs } from './time';

const MAX_GROUP_SPAN_MS = 3 * MS_PER_HOUR;

export interface CreditGroup {
  firstCreatedAt: EpochMs;
  lastCreatedAt: EpochMs;
  steps: number;
  minutes: number;
  ruleId: string;
  /** Whether the steps were credited after their day had ended. */
  isLate: boolean;
}

export interface DayDetail {
  day: DaySummary;
  creditGroups: CreditGroup[];
  /** The sessions that started during the day, oldest first. */
  sessions: Session[];
}

/**
 * Merges `entries`, which are ordered by `createdAt`, into groups that span less than three hours
 * and share `ruleId` and `isLate`.
 */
export function groupCredits(entries: CreditEntry[], dayEndAt: EpochMs): CreditGroup[] {
  const groups: CreditGroup[] = [];
  for (const { createdAt, steps, minutes, ruleId } of entries) {
    const isLate = createdAt >= dayEndAt;
    const group = groups.at(-1);
    if (
      group?.ruleId === ruleId &&
      group.isLate === isLate &&
      createdAt - group.firstCreatedAt < MAX_GROUP_SPAN_MS
    ) {
      group.lastCreatedAt = createdAt;
      group.steps += steps;
      group.minutes += minutes;
    } else {
      groups.push({
        firstCreatedAt: createdAt,
        lastCreatedAt: createdAt,
        steps,
        minutes,
        ruleId,
        isLate,
      });
    }
  }
  return groups;
}
