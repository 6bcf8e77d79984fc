import { sumBy } from '../../src/domain/statistics';
import type { EpochMs, Interval } from '../../src/domain/time';

/** Every array of samples is sorted by `timestamp`. */
export interface StepSample {
  timestamp: EpochMs;
  steps: number;
}

/** Returns the index of the first sample at or after `timestamp`. */
function findLowerBound(samples: StepSample[], timestamp: EpochMs): number {
  let lowIndex = 0;
  let highIndex = samples.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((samples[middleIndex]?.timestamp ?? Infinity) < timestamp) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function sliceSamples(samples: StepSample[], { startAt, endAt }: Interval): StepSample[] {
  return samples.slice(findLowerBound(samples, startAt), findLowerBound(samples, endAt));
}

export function insertSample(samples: StepSample[], sample: StepSample): void {
  samples.splice(findLowerBound(samples, sample.timestamp + 1), 0, sample);
}

export function sumSteps(samples: StepSample[], interval: Interval): number {
  return sumBy(sliceSamples(samples, interval), (sample) => sample.steps);
}

/** Subtracts up to `steps` from the samples in `interval`, newest first. */
export function subtractSteps(samples: StepSample[], interval: Interval, steps: number): void {
  let remainingSteps = steps;
  for (const sample of sliceSamples(samples, interval).reverse()) {
    const subtractedSteps = Math.min(sample.steps, remainingSteps);
    sample.steps -= subtractedSteps;
    remainingSteps -= subtractedSteps;
  }
}
