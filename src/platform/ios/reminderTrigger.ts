import { SchedulableTriggerInputTypes, type CalendarTriggerInput } from 'expo-notifications';

import type { Reminder } from '../../services/ports';
import { parseLocalTime } from '../localTime';

/** The trigger names no time zone, so it fires at the same local time after travel. */
export function createReminderTrigger({ date, time }: Reminder): CalendarTriggerInput {
  const [year, month, day] = date.split('-').map(Number);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    repeats: false,
    year,
    month,
    day,
    ...parseLocalTime(time),
  };
}
