import { iosModule } from '../../../modules/stridejar-native/src/iosModule';
import { pickedAppsSchema } from '../../domain/selection';
import type { ScreenTimeGuard } from '../../services/ports';
import { createCommonGuard } from '../commonGuard';

/** Above this count, iOS shields no app and reports no error. */
const MAX_APP_COUNT = 50;

export function createScreenTimeGuard(): ScreenTimeGuard {
  return {
    ...createCommonGuard(iosModule),
    maxAppCount: MAX_APP_COUNT,
    revocationVoidsTokens: true,
    authorize: () => iosModule.authorize(),
    pickApps: async (currentSelection) => {
      const pickedAppsJson = await iosModule.pickApps(currentSelection?.selectionData ?? null);
      return pickedAppsJson === null ? null : pickedAppsSchema.parse(JSON.parse(pickedAppsJson));
    },
    // iOS has no API that launches an app by its token.
    openApp: () => Promise.resolve(),
  };
}
