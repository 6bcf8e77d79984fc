import { MILESTONE_STEPS } from '../../domain/day';
import { isPermissionMissing } from '../../domain/permissions';
import { shiftDate, type EpochMs, type LocalTime } from '../../domain/time';
import type { I18n } from '../../i18n/createI18n';
import type { AppState } from '../appState';
import type { Clock, Reminder } from '../ports';

const REMINDER_COUNT = 30;

/** The inputs of the reminder list. The list is rewritten only when they change. */
export interface ReminderSchedule {
  time: LocalTime;
  timeZone: string;
  /** The start of today, or its end once the milestone is met. */
  earliestFireAt: EpochMs;
  text: Pick<Reminder, 'title' | 'body' | 'channelName'>;
}

/** Returns null while the reminder is off. */
export function createReminderSchedule(
  { settings, permissions, today, locale }: AppState,
  i18n: I18n,
): ReminderSchedule | null {
  if (!settings.reminderOn || isPermissionMissing(permissions.notifications)) return null;
  const { title, body, channelName } = i18n.strings.nativeSurfaces.reminder;
  return {
    time: settings.reminderTime,
    timeZone: locale.timeZone,
    earliestFireAt: today.milestoneMet ? today.endAt : today.startAt,
    text: { title, body: body(MILESTONE_STEPS), channelName },
  };
}

export function listReminders(
  { time, earliestFireAt, text }: ReminderSchedule,
  clock: Clock,
): Reminder[] {
  const now = clock.getNow();
  const reminders: Reminder[] = [];
  let date = clock.getLocalDate(now);
  while (reminders.length < REMINDER_COUNT) {
    const fireAt = clock.getLocalInstant(date, time);
    if (fireAt > now && fireAt >= earliestFireAt) reminders.push({ date, time, fireAt, ...text });
    date = shiftDate(date, 1);
  }
  return reminders;
}
