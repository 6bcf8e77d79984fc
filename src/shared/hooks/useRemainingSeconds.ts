import { MS_PER_SECOND } from '../../domain/time';
import { usePolledValue } from './usePolledValue';

/** Polls `getRemainingMs`, and returns its value in seconds, rounded up. */
export function useRemainingSeconds(getRemainingMs: () => number): number {
  return usePolledValue(() => Math.ceil(getRemainingMs() / MS_PER_SECOND));
}
