import { openSettings, openURL } from 'expo-linking';
import {
  getSdkStatus,
  openHealthConnectSettings,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { androidModule } from '../../../modules/stridejar-native/src/androidModule';
import type { GuardDialogs, SystemSettings } from '../../services/ports';

const HEALTH_CONNECT_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** Through Android 13, Health Connect is a separate app that may be missing or outdated. */
async function openHealthConnect(): Promise<void> {
  if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
  else await openURL(HEALTH_CONNECT_STORE_URL);
}

export function createSystemSettings(dialogs: GuardDialogs): SystemSettings {
  // Google Play requires the disclosure each time before the accessibility settings open.
  async function openAccessibilitySettings(): Promise<void> {
    const isAccepted = await dialogs.presentAccessibilityDisclosure();
    if (isAccepted) await androidModule.openAccessibilitySettings();
  }

  return {
    open: (permission) => {
      if (permission === 'health') return openHealthConnect();
      if (permission === 'screenTime') return openAccessibilitySettings();
      return openSettings();
    },
  };
}
