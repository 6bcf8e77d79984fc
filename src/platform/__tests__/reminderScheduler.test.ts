import {
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
  type NotificationRequestInput,
} from 'expo-notifications';

import type { Reminder } from '../../services/ports';
import { createReminderTrigger as createAndroidTrigger } from '../android/reminderTrigger';
import { createReminderTrigger as createIosTrigger } from '../ios/reminderTrigger';
import { createReminderScheduler } from '../reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REMINDER: Reminder = {
  date: '2027-01-07',
  time: '19:05',
  fireAt: 1_799_348_700_000,
  title: 'Title',
  body: 'Body',
  channelName: 'Evening reminder',
};
const NEXT_REMINDER: Reminder = { ...REMINDER, date: '2027-01-08' };

let pendingRequests: NotificationRequestInput[];

beforeEach(() => {
  pendingRequests = [];
  jest.mocked(cancelAllScheduledNotificationsAsync).mockImplementation(async () => {
    pendingRequests = [];
  });
  jest.mocked(scheduleNotificationAsync).mockImplementation(async (request) => {
    pendingRequests.push(request);
    return request.identifier ?? '';
  });
});

it('schedules a calendar trigger without a time zone on iOS', async () => {
  await createReminderScheduler(createIosTrigger).replaceAll([REMINDER]);

  expect(pendingRequests).toEqual([
    {
      identifier: 'reminder-2027-01-07',
      content: { title: 'Title', body: 'Body', sound: true, data: { url: 'stridejar://today' } },
      trigger: {
        type: 'calendar',
        repeats: false,
        year: 2027,
        month: 1,
        day: 7,
        hour: 19,
        minute: 5,
      },
    },
  ]);
});

it('schedules a date trigger in a named channel on Android', async () => {
  await createReminderScheduler(createAndroidTrigger).replaceAll([REMINDER]);

  expect(setNotificationChannelAsync).toHaveBeenCalledWith('reminder', {
    name: 'Evening reminder',
    importance: 5,
  });
  expect(pendingRequests[0]?.trigger).toEqual({
    type: 'date',
    date: 1_799_348_700_000,
    channelId: 'reminder',
  });
});

it('keeps only the reminders of the later of two overlapping calls', async () => {
  const { replaceAll } = createReminderScheduler(createIosTrigger);

  await Promise.all([replaceAll([REMINDER, NEXT_REMINDER]), replaceAll([NEXT_REMINDER])]);

  expect(pendingRequests.map(({ identifier }) => identifier)).toEqual(['reminder-2027-01-08']);
});

it('schedules again after a failed call', async () => {
  const { replaceAll } = createReminderScheduler(createIosTrigger);
  jest.mocked(scheduleNotificationAsync).mockRejectedValueOnce(new Error('Failed to schedule'));
  await expect(replaceAll([REMINDER])).rejects.toThrow('Failed to schedule');

  await replaceAll([REMINDER]);

  expect(pendingRequests).toHaveLength(1);
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'notRequested'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'permanentlyDenied'],
])('maps the permission response %j to %s', async (response, expected) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue(response as NotificationPermissionsStatus);

  expect(await createReminderScheduler(createIosTrigger).requestPermission()).toBe(expected);
});
