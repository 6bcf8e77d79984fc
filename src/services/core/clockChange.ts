import type { EpochMs } from '../../domain/time';
import type { Clock } from '../ports';

/** The two clocks are read one after the other, and drift slightly. */
const CLOCK_TOLERANCE_MS = 1000;

/** Returns the instant of the boot on the current wall clock. */
export function getBootInstant(clock: Clock): EpochMs {
  return clock.getNow() - clock.getMonotonicTime().elapsedMs;
}

/** Returns whether the wall clock was set since `getBootInstant` returned `bootInstant`. */
export function hasClockChanged(clock: Clock, bootInstant: EpochMs): boolean {
  return Math.abs(getBootInstant(clock) - bootInstant) > CLOCK_TOLERANCE_MS;
}
