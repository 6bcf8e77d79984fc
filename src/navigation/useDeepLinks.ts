import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppServices } from '../shared/hooks/useAppServices';
import { parseDeepLink, resolveDestination, type LinkDestination } from './deepLinks';
import type { RootStackParamList } from './types';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

function openDestination(navigation: RootNavigation, { tab, sheet }: LinkDestination): void {
  const isSheetOpen = sheet !== undefined && navigation.getCurrentRoute()?.name === sheet.name;
  if (!isSheetOpen) navigation.navigate('Tabs', { screen: tab }, { pop: true });
  if (sheet) navigation.dispatch(CommonActions.navigate(sheet.name, sheet.params));
}

/** Opens the launch URL and every later one. A link only navigates, and never spends minutes. */
export function useDeepLinks(navigation: RootNavigation, isNavigationReady: boolean): void {
  const services = useAppServices();

  useEffect(() => {
    if (!isNavigationReady) return;

    async function openUrl(url: string | null): Promise<void> {
      if (url === null) return;
      // A session that expired in the background stays in the store until a reconciliation.
      // Today reports a failed reconciliation, so the link opens in either case.
      if (services.store.getState().activeSession !== null) {
        await services.reconcileProtection().catch(() => undefined);
      }
      const destination = resolveDestination(parseDeepLink(url), services.store.getState());
      if (destination !== null && navigation.isReady()) openDestination(navigation, destination);
    }

    void services.links.getInitialUrl().then(openUrl);
    return services.links.subscribe((url) => void openUrl(url));
  }, [services, navigation, isNavigationReady]);
}
