import { useCallback, useSyncExternalStore } from 'react';

import { MS_PER_SECOND } from '../../domain/time';
import { useAppState } from './useAppState';

/** Shorter than a second, so that timer drift skips no displayed value. */
const POLL_INTERVAL_MS = 250;

/** Returns `getRemainingMs()` in seconds, rounded up. Polls only in the foreground. */
export function useRemainingSeconds(getRemainingMs: () => number): number {
  const isForeground = useAppState((state) => state.isForeground);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const intervalId = isForeground ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isForeground],
  );

  return useSyncExternalStore(subscribe, () => Math.ceil(getRemainingMs() / MS_PER_SECOND));
}
