import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import type { UrlListener } from './linkSource';

/** Reports the URL of each tapped notification, including the one that launched the app. */
export function observeNotificationLinks(listener: UrlListener): void {
  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    const url = notification.request.content.data?.url;
    if (typeof url === 'string') listener(url);
  }

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  addNotificationResponseReceivedListener(handleResponse);
}
