import { addEventListener } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import { createLinkSource } from '../linkSource';
import { observeNotificationLinks } from '../notificationLinks';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const listener = jest.fn();

function createResponse(data: unknown): NotificationResponse {
  return { notification: { request: { content: { data } } } } as NotificationResponse;
}

function emitSystemUrl(url: string): void {
  jest.mocked(addEventListener).mock.lastCall?.[1]({ url });
}

function tapNotification(data: unknown): void {
  jest.mocked(addNotificationResponseReceivedListener).mock.lastCall?.[0](createResponse(data));
}

beforeEach(() => jest.resetAllMocks());

it('delivers system links and notification taps', () => {
  createLinkSource([observeNotificationLinks]).subscribe(listener);

  emitSystemUrl('stridejar://progress');
  tapNotification({ url: 'stridejar://today' });

  expect(listener.mock.calls).toEqual([['stridejar://progress'], ['stridejar://today']]);
});

it('delivers the latest URL from before the subscription exactly once', () => {
  const links = createLinkSource([]);
  emitSystemUrl('stridejar://today');
  emitSystemUrl('stridejar://session');

  const unsubscribe = links.subscribe(listener);
  unsubscribe();
  links.subscribe(listener);

  expect(listener.mock.calls).toEqual([['stridejar://session']]);
});

it('delivers the URL of the notification that launched the app', () => {
  jest
    .mocked(getLastNotificationResponse)
    .mockReturnValue(createResponse({ url: 'stridejar://today' }));

  createLinkSource([observeNotificationLinks]).subscribe(listener);

  expect(listener.mock.calls).toEqual([['stridejar://today']]);
});

it.each([null, {}, { url: 7 }])('ignores a notification with data %j', (data) => {
  createLinkSource([observeNotificationLinks]).subscribe(listener);

  tapNotification(data);

  expect(listener).not.toHaveBeenCalled();
});
