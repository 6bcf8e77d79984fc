import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationChannelAsync,
  type DateTriggerInput,
} from 'expo-notifications';

import type { Reminder } from '../../services/ports';

const CHANNEL_ID = 'reminder';

/** Also creates or renames the notification channel that the trigger refers to. */
export async function createReminderTrigger({
  fireAt,
  channelName,
}: Reminder): Promise<DateTriggerInput> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: AndroidImportance.DEFAULT,
  });
  return { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID };
}
