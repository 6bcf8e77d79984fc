import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { useAppState } from '../hooks/useAppState';
import { darkTheme, lightTheme } from '../theme';
import { ReduceMotionContext, ThemeContext } from './contexts';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppState((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>
    </ThemeContext>
  );
}
