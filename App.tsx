import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import type { Settings } from './src/domain/settings';
import { AccessibilityDisclosure } from './src/features/apps/components/AccessibilityDisclosure';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/shared/components/ErrorBoundary';
import { useAppFonts } from './src/shared/hooks/useAppFonts';
import { useAppState } from './src/shared/hooks/useAppState';
import { useEventToasts } from './src/shared/hooks/useEventToasts';
import { useTheme } from './src/shared/hooks/useTheme';
import { AppProviders, type AppDependencies } from './src/shared/providers/AppProviders';
import { DatabaseErrorScreen } from './src/shared/screens/DatabaseErrorScreen';

interface AppContentProps {
  /** Applies the appearance setting to system-drawn views, such as pickers and app labels. */
  setNativeAppearance?: (appearance: Settings['appearance']) => void;
}

export function App({
  services,
  components,
  setNativeAppearance,
}: AppDependencies & AppContentProps): ReactElement {
  return (
    <AppProviders services={services} components={components}>
      <AppContent setNativeAppearance={setNativeAppearance} />
    </AppProviders>
  );
}

function AppContent({ setNativeAppearance }: AppContentProps): ReactElement | null {
  const { isDark } = useTheme();
  const databaseStatus = useAppState((state) => state.databaseStatus);
  const appearance = useAppState((state) => state.settings.appearance);
  const areFontsReady = useAppFonts();
  useEventToasts();

  useEffect(() => {
    setNativeAppearance?.(appearance);
  }, [appearance, setNativeAppearance]);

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
