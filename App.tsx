import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { AccessibilityDisclosure } from './src/features/apps/components/AccessibilityDisclosure';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/shared/components/ErrorBoundary';
import { useAppFonts } from './src/shared/hooks/useAppFonts';
import { useAppState } from './src/shared/hooks/useAppState';
import { useEventToasts } from './src/shared/hooks/useEventToasts';
import { useNativeAppearance } from './src/shared/hooks/useNativeAppearance';
import { useTheme } from './src/shared/hooks/useTheme';
import { AppProviders, type AppDependencies } from './src/shared/providers/AppProviders';
import { DatabaseErrorScreen } from './src/shared/screens/DatabaseErrorScreen';

export function App({ services, components }: AppDependencies): ReactElement {
  return (
    <AppProviders services={services} components={components}>
      <AppContent />
    </AppProviders>
  );
}

function AppContent(): ReactElement | null {
  const { isDark } = useTheme();
  const databaseStatus = useAppState((state) => state.databaseStatus);
  const areFontsReady = useAppFonts();
  useNativeAppearance();
  useEventToasts();

  if (!areFontsReady || databaseStatus === 'closed') return null;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary>
        {databaseStatus === 'ready' ? (
          <RootNavigator />
        ) : (
          <DatabaseErrorScreen status={databaseStatus} />
        )}
        <AccessibilityDisclosure />
      </ErrorBoundary>
    </>
  );
}
