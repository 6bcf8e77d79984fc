import {
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  type NotificationTriggerInput,
} from 'expo-notifications';

import type { Reminder, ReminderScheduler } from '../services/ports';
import { toPermissionStatus } from './permissionStatus';
import { serializeCalls } from './serializeCalls';

const REMINDER_URL = 'stridejar://today';

type TriggerFactory = (
  reminder: Reminder,
) => NotificationTriggerInput | Promise<NotificationTriggerInput>;

export function createReminderScheduler(createTrigger: TriggerFactory): ReminderScheduler {
  return {
    getPermissionStatus: async () => toPermissionStatus(await getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestPermissionsAsync()),
    replaceAll: serializeCalls(async (reminders) => {
      await cancelAllScheduledNotificationsAsync();
      for (const reminder of reminders) {
        const { date, title, body } = reminder;
        await scheduleNotificationAsync({
          identifier: `reminder-${date}`,
          content: { title, body, sound: true, data: { url: REMINDER_URL } },
          trigger: await createTrigger(reminder),
        });
      }
    }),
  };
}
