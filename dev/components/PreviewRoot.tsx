import { Suspense, use, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeContext } from '../../src/shared/providers/contexts';
import { darkTheme, lightTheme } from '../../src/shared/theme';
import { startSimulator } from '../simulator/startSimulator';
import { SimulatorContext, useSimulator } from '../simulator/useSimulator';
import { Preview } from './Preview';

const simulatorPromise = startSimulator();

export function PreviewRoot(): ReactElement {
  return (
    <SafeAreaProvider>
      <Suspense>
        <StartedPreview />
      </Suspense>
    </SafeAreaProvider>
  );
}

function StartedPreview(): ReactElement {
  return (
    <SimulatorContext value={use(simulatorPromise)}>
      <ThemedPreview />
    </SimulatorContext>
  );
}

/** Follows the app's appearance setting, so that the status bar matches the app. */
function ThemedPreview(): ReactElement {
  const appearance = useSimulator().app?.store.getState().settings.appearance ?? 'system';
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      <Preview />
    </ThemeContext>
  );
}
