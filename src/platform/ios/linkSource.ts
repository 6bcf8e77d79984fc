import { getLinkingURL } from 'expo-linking';

import type { LinkSource } from '../../services/ports';
import { createLinkSource, type UrlListener } from '../linkSource';
import { observeNotificationLinks } from '../notificationLinks';
import { observePendingLinks } from './pendingLinks';

/** Reports the URL, if any, that the system delivered before JavaScript started. */
function reportLaunchLink(listener: UrlListener): void {
  const url = getLinkingURL();
  if (url) listener(url);
}

/**
 * Does not use `getInitialURL`, which is fixed when React Native starts: it misses a URL that
 * arrives during a headless start, and repeats an old one each time iOS reconnects the scene.
 */
export function createIosLinkSource(): LinkSource {
  return {
    ...createLinkSource([reportLaunchLink, observeNotificationLinks, observePendingLinks]),
    getInitialUrl: () => Promise.resolve(null),
  };
}
