import type { EpochMs } from '../../domain/time';

/** Returns a single time if `formatInstant` gives the same text for both instants. */
export function formatTimeRange(
  startAt: EpochMs,
  endAt: EpochMs,
  formatInstant: (instant: EpochMs) => string,
): string {
  const startText = formatInstant(startAt);
  const endText = formatInstant(endAt);
  return startText === endText ? startText : `${startText} – ${endText}`;
}
