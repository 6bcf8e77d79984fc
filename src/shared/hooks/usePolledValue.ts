import { useCallback, useSyncExternalStore } from 'react';

import { useAppState } from './useAppState';

/** Shorter than a second, so that timer drift skips no value of a countdown. */
const POLL_INTERVAL_MS = 250;

/** Returns `getValue()`, and renders again when it changes. Polls only in the foreground. */
export function usePolledValue<Value extends number | string>(getValue: () => Value): Value {
  const isForeground = useAppState((state) => state.isForeground);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const intervalId = isForeground ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isForeground],
  );

  return useSyncExternalStore(subscribe, getValue);
}
