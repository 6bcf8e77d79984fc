import type { CommonNativeModule } from '../../modules/stridejar-native/src/commonModule';
import type { ScreenTimeGuard } from '../services/ports';

type CommonGuard = Omit<
  ScreenTimeGuard,
  'maxAppCount' | 'revocationVoidsTokens' | 'authorize' | 'pickApps' | 'openApp'
>;

/** Returns the ScreenTimeGuard members that are the same on iOS and Android. */
export function createCommonGuard(nativeModule: CommonNativeModule): CommonGuard {
  return {
    getAuthorizationStatus: () => nativeModule.getAuthorizationStatus(),
    subscribeToAuthorization: (listener) => {
      const subscription = nativeModule.addListener('onAuthorizationChange', ({ status }) => {
        void listener(status);
      });
      return () => subscription.remove();
    },
    setProtectedApps: (tokens) => nativeModule.setProtectedApps(tokens),
    scheduleReblock: (token, endsAt) => nativeModule.scheduleReblock(token, endsAt),
    unblock: (token) => nativeModule.unblock(token),
    reblockApp: () => nativeModule.reblockApp(),
    clearAll: () => nativeModule.clearAll(),
    setBlockScreenContent: (content) =>
      nativeModule.writeBlockScreenContent(JSON.stringify(content)),
  };
}
