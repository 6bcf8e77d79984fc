import { MILESTONE_STEPS } from '../../domain/day';

const MAX_SECTION_COUNT = 4;
const SECTION_STEP_OPTIONS = [500, 1000, 2000, 3000, 4000, 5000, 10_000, 20_000];
const MAX_SECTION_STEPS = 50_000;
const BAR_WIDTH_FRACTION = 0.66;
const MAX_BAR_WIDTH = 26;

interface StepScale {
  maxSteps: number;
  /** The steps at each horizontal rule, from 0 to `maxSteps`. */
  ticks: number[];
}

/** Returns a linear axis with round ticks that contains `highestSteps` and the milestone. */
export function calculateStepScale(highestSteps: number): StepScale {
  const requiredSteps = Math.max(highestSteps, MILESTONE_STEPS + 1);
  const sectionSteps =
    SECTION_STEP_OPTIONS.find((steps) => steps * MAX_SECTION_COUNT >= requiredSteps) ??
    MAX_SECTION_STEPS;
  const sectionCount = Math.ceil(requiredSteps / sectionSteps);
  return {
    maxSteps: sectionCount * sectionSteps,
    ticks: Array.from({ length: sectionCount + 1 }, (_, index) => index * sectionSteps),
  };
}

/** Returns the dimensions, in points, at which `barCount` bars fill `plotWidth` exactly. */
export function calculateBarLayout(
  plotWidth: number,
  barCount: number,
): { barWidth: number; gapWidth: number } {
  const columnWidth = plotWidth / barCount;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  return { barWidth, gapWidth: columnWidth - barWidth };
}
