import { z } from 'zod/v3';

import type { EpochMs } from './time';

export const STEPS_PER_UNIT_RANGE = { min: 50, max: 5000, step: 50 } as const;
export const MINUTES_PER_UNIT_RANGE = { min: 1, max: 60, step: 1 } as const;

export interface ExchangeRate {
  stepsPerUnit: number;
  minutesPerUnit: number;
}

export const PRESET_RATES = {
  gentle: { stepsPerUnit: 100, minutesPerUnit: 8 },
  balanced: { stepsPerUnit: 100, minutesPerUnit: 5 },
  focused: { stepsPerUnit: 200, minutesPerUnit: 5 },
} as const satisfies Record<string, ExchangeRate>;

function createRangeSchema(range: { min: number; max: number; step: number }): z.ZodNumber {
  return z.number().min(range.min).max(range.max).multipleOf(range.step);
}

export const ruleValuesSchema = z
  .object({
    preset: z.enum(['gentle', 'balanced', 'focused', 'custom']),
    stepsPerUnit: createRangeSchema(STEPS_PER_UNIT_RANGE),
    minutesPerUnit: createRangeSchema(MINUTES_PER_UNIT_RANGE),
  })
  .refine(
    ({ preset, stepsPerUnit, minutesPerUnit }) =>
      preset === 'custom' ||
      (stepsPerUnit === PRESET_RATES[preset].stepsPerUnit &&
        minutesPerUnit === PRESET_RATES[preset].minutesPerUnit),
    { path: ['preset'], message: 'stepsPerUnit and minutesPerUnit differ from the preset' },
  );

export type RuleValues = z.infer<typeof ruleValuesSchema>;
export type RulePreset = RuleValues['preset'];

export interface WalkingRule extends RuleValues {
  id: string;
  effectiveFrom: EpochMs;
}

export const DEFAULT_RULE_VALUES: RuleValues = { preset: 'balanced', ...PRESET_RATES.balanced };

/** Returns the part of `steps` that forms whole units of `rate`, and the minutes that it earns. */
export function calculateCredit(
  steps: number,
  rate: ExchangeRate,
): { steps: number; minutes: number } {
  const unitCount = Math.floor(steps / rate.stepsPerUnit);
  return { steps: unitCount * rate.stepsPerUnit, minutes: unitCount * rate.minutesPerUnit };
}

export function calculateStepsToNextCredit(uncreditedSteps: number, rate: ExchangeRate): number {
  return rate.stepsPerUnit - (uncreditedSteps % rate.stepsPerUnit);
}
