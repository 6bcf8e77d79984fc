import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { useAppState } from './useAppState';

/** Applies the appearance setting to system-drawn views, such as pickers and app labels. */
export function useNativeAppearance(): void {
  const appearance = useAppState((state) => state.settings.appearance);

  useEffect(() => {
    if ('setColorScheme' in Appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }
  }, [appearance]);
}
