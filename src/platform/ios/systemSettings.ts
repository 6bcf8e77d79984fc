import { openSettings, openURL } from 'expo-linking';

import type { SystemSettings } from '../../services/ports';

/** Read access is granted in the Health app, not on the app's own settings page. */
const HEALTH_APP_URL = 'x-apple-health://';

export function createSystemSettings(): SystemSettings {
  return {
    open: async (permission) => {
      if (permission === 'health') await openURL(HEALTH_APP_URL).catch(() => openSettings());
      else await openSettings();
    },
  };
}
