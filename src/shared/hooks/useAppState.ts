import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import type { AppState } from '../../services/appState';
import { useAppServices } from './useAppServices';

/**
 * Returns the result of `selector`, which must be a primitive or an object that the store holds.
 * An unfocused screen ignores store updates, and renders the current value when it gains focus.
 */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  const { store } = useAppServices();
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) onChange();
      });
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus?.();
      };
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
