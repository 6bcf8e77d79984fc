import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppServices } from '../shared/hooks/useAppServices';
import type { RootStackParamList } from './types';

/** Returns from Active Session to Today when the session ends. Any other screen stays open. */
export function useSessionEndNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
): void {
  const services = useAppServices();

  useEffect(
    () =>
      services.subscribeToEvents((event) => {
        if (
          event.type === 'sessionEnded' &&
          navigation.getCurrentRoute()?.name === 'ActiveSession'
        ) {
          navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
        }
      }),
    [services, navigation],
  );
}
