import { AppState } from 'react-native';

import type { AppLifecycle, Listener } from '../services/ports';

export function createAppLifecycle(): AppLifecycle {
  const listeners = new Set<Listener<[isForeground: boolean]>>();
  // iOS reports `inactive` during a foreground launch.
  let isForeground = AppState.currentState === 'active' || AppState.currentState === 'inactive';

  AppState.addEventListener('change', (state) => {
    const hasChanged = state === (isForeground ? 'background' : 'active');
    if (!hasChanged) return;
    isForeground = !isForeground;
    listeners.forEach((listener) => void listener(isForeground));
  });

  return {
    isForeground: () => isForeground,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
