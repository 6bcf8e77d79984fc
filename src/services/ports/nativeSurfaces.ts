import type { EpochMs, LocalDate, LocalTime } from '../../domain/time';
import type { PermissionSource } from './common';

export interface WidgetText {
  /** For example "1,250". */
  steps: string;
  /** For example "steps today". */
  stepsLabel: string;
  /** For example "250 steps to go" or "Milestone met". */
  milestone: string;
  /** For example "60 min". */
  balance: string;
  /** For example "available". */
  balanceLabel: string;
}

export interface WidgetSnapshot {
  steps: number;
  milestoneMet: boolean;
  /** The filled fraction of the milestone bar, in 0…1. */
  milestoneProgress: number;
  balance: number;
  savedAt: EpochMs;
  /** From this instant the widget shows `textAfterDayEnd` and an empty milestone bar. */
  endAt: EpochMs;
  text: WidgetText;
  textAfterDayEnd: WidgetText;
}

export interface WidgetStore {
  /** Stores `snapshot` where the widget reads it, and requests a reload. */
  write: (snapshot: WidgetSnapshot) => Promise<void>;
}

export interface CountdownContent {
  startedAt: EpochMs;
  endsAt: EpochMs;
  title: string;
  /** Replaces `title` from `endsAt` on iOS, where a Live Activity cannot end itself. */
  finishedTitle: string;
  /** Names the Android notification channel. */
  channelName: string;
}

/** The Live Activity or countdown notification. A tap opens `stridejar://session/active`. */
export interface SessionCountdown {
  /** Starts or updates the countdown. Has no effect where the user has disabled it. */
  show: (content: CountdownContent) => Promise<void>;
  hide: () => Promise<void>;
}

export interface Reminder {
  date: LocalDate;
  time: LocalTime;
  /** `date` and `time` in the current time zone, for platforms without calendar triggers. */
  fireAt: EpochMs;
  title: string;
  body: string;
  /** Names the Android notification channel. */
  channelName: string;
}

export interface ReminderScheduler extends PermissionSource {
  /** Makes `reminders` the only pending reminders. */
  replaceAll: (reminders: Reminder[]) => Promise<void>;
}
