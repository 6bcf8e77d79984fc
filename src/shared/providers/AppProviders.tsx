import type { PropsWithChildren, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '../../services/appServices';
import type { PlatformComponents } from '../platformComponents';
import { AppServicesContext, PlatformComponentsContext } from './contexts';
import { I18nProvider } from './I18nProvider';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';

export interface AppDependencies {
  services: AppServices;
  components: PlatformComponents;
}

export function AppProviders({
  services,
  components,
  children,
}: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppServicesContext value={services}>
        <PlatformComponentsContext value={components}>
          <I18nProvider>
            <ThemeProvider>
              <ToastProvider>{children}</ToastProvider>
            </ThemeProvider>
          </I18nProvider>
        </PlatformComponentsContext>
      </AppServicesContext>
    </SafeAreaProvider>
  );
}
