import { AppState, type NativeEventSubscription } from 'react-native';

import { androidModule } from '../../../modules/stridejar-native/src/androidModule';
import type { PermissionStatus } from '../../domain/permissions';
import type { GuardDialogs, ScreenTimeGuard } from '../../services/ports';
import { createCommonGuard } from '../commonGuard';

/** Exceeds REBIND_TIMEOUT_MS in Kotlin, after which the status is no longer `unknown`. */
const STATUS_RETRY_DELAY_MS = 3100;

export function createScreenTimeGuard(dialogs: GuardDialogs): ScreenTimeGuard {
  return {
    ...createCommonGuard(androidModule),
    maxAppCount: Infinity,
    revocationVoidsTokens: false,
    authorize: async () => {
      const isGranted = (await androidModule.getAuthorizationStatus()) === 'granted';
      // Google Play requires the disclosure each time the accessibility settings are opened.
      if (!isGranted && (await dialogs.presentAccessibilityDisclosure())) {
        await presentAccessibilitySettings();
      }
      return readSettledStatus();
    },
    pickApps: (currentSelection) =>
      dialogs.presentAppPicker(() => androidModule.listInstalledApps(), currentSelection),
    openApp: (token) => androidModule.openApp(token),
  };
}

/** The status is `unknown` while the service is enabled but not yet bound. */
async function readSettledStatus(): Promise<PermissionStatus> {
  const status = await androidModule.getAuthorizationStatus();
  if (status !== 'unknown') return status;
  await new Promise((resolve) => setTimeout(resolve, STATUS_RETRY_DELAY_MS));
  return androidModule.getAuthorizationStatus();
}

/** The settings screen returns no result, so this resolves when the app is active again. */
async function presentAccessibilitySettings(): Promise<void> {
  let subscription: NativeEventSubscription | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') resolve();
      });
      androidModule.openAccessibilitySettings().catch(reject);
    });
  } finally {
    subscription?.remove();
  }
}
