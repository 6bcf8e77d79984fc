import { addEventListener, getInitialURL } from 'expo-linking';

import type { LinkSource } from '../services/ports';

export type UrlListener = (url: string) => void;

/** Reports URLs to `listener` for the lifetime of the process. */
type UrlObserver = (listener: UrlListener) => void;

/**
 * Merges the system's links with those of `observers`. After a background launch a URL arrives
 * before the navigator mounts, so the latest undelivered URL is kept for the next subscriber.
 */
export function createLinkSource(observers: UrlObserver[]): LinkSource {
  const listeners = new Set<UrlListener>();
  let undeliveredUrl: string | null = null;

  function deliverUrl(url: string): void {
    undeliveredUrl = listeners.size === 0 ? url : null;
    listeners.forEach((listener) => listener(url));
  }

  addEventListener('url', ({ url }) => deliverUrl(url));
  observers.forEach((observeUrls) => observeUrls(deliverUrl));

  return {
    getInitialUrl: getInitialURL,
    subscribe: (listener) => {
      listeners.add(listener);
      if (undeliveredUrl !== null) deliverUrl(undeliveredUrl);
      return () => listeners.delete(listener);
    },
  };
}
