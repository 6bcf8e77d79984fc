import { useState } from 'react';
import { useForm, useWatch, type Control, type ResolverResult } from 'react-hook-form';

import { AppError } from '../../../domain/appError';
import {
  DEFAULT_RULE_VALUES,
  PRESET_RATES,
  ruleValuesSchema,
  type ExchangeRate,
  type RulePreset,
  type RuleValues,
} from '../../../domain/walkingRule';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';

interface RuleFormState {
  control: Control<RuleValues>;
  preset: RulePreset;
  rate: ExchangeRate;
  selectPreset: (preset: RulePreset) => void;
  saveRule: () => void;
  isSaving: boolean;
}

/** Replaces @hookform/resolvers, which adds a second copy of react-hook-form to the bundle. */
function validateRuleValues(values: RuleValues): ResolverResult<RuleValues> {
  const result = ruleValuesSchema.safeParse(values);
  if (result.success) return { values: result.data, errors: {} };
  const errors = result.error.issues.map(
    ({ path, code }) => [path.join('.'), { type: code }] as const,
  );
  return { values: {}, errors: Object.fromEntries(errors) };
}

export function useRuleForm(onSaved?: () => void): RuleFormState {
  const services = useAppServices();
  const { runAction, isRunning } = useActionRunner();
  const currentRule = useAppState((state) => state.rule);
  const { control, handleSubmit, reset } = useForm<RuleValues>({
    defaultValues: currentRule ?? DEFAULT_RULE_VALUES,
    resolver: validateRuleValues,
  });
  const [preset, stepsPerUnit, minutesPerUnit] = useWatch({
    control,
    name: ['preset', 'stepsPerUnit', 'minutesPerUnit'],
  });
  const rate = { stepsPerUnit, minutesPerUnit };
  const [lastCustomRate, setLastCustomRate] = useState<ExchangeRate | null>(null);

  function selectPreset(nextPreset: RulePreset): void {
    if (nextPreset === preset) return;
    if (preset === 'custom') setLastCustomRate(rate);
    const nextRate = nextPreset === 'custom' ? (lastCustomRate ?? rate) : PRESET_RATES[nextPreset];
    reset({ preset: nextPreset, ...nextRate });
  }

  const submitForm = handleSubmit(
    async (values) => {
      const outcome = await services.saveRule(values);
      if (outcome === 'applied') onSaved?.();
    },
    (errors) => {
      throw new AppError('invalid_rule', `Invalid fields: ${Object.keys(errors).join(', ')}`);
    },
  );

  return {
    control,
    preset,
    rate,
    selectPreset,
    saveRule: () => runAction(submitForm),
    isSaving: isRunning,
  };
}
