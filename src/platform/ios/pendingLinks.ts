import { AppState } from 'react-native';

import { iosModule } from '../../../modules/stridejar-native/src/iosModule';
import { MS_PER_MINUTE } from '../../domain/time';
import type { UrlListener } from '../linkSource';

/** An older link belongs to a tap on the shield that the user did not follow up. */
const MAX_LINK_AGE_MS = MS_PER_MINUTE;

/** Reports the links that the shortcuts and the shield store, since neither can open a URL. */
export function observePendingLinks(listener: UrlListener): void {
  function consumeLink(): void {
    // A background launch must leave the link for the moment at which the user opens the app.
    if (AppState.currentState === 'background') return;
    const link = iosModule.consumePendingLink();
    if (link && Math.abs(Date.now() - link.createdAt) <= MAX_LINK_AGE_MS) listener(link.url);
  }

  iosModule.addListener('onPendingLink', consumeLink);
  AppState.addEventListener('change', consumeLink);
  consumeLink();
}
