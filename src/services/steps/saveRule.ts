import { AppError } from '../../domain/appError';
import { earnsMorePerStep } from '../../domain/strictMode';
import { ruleValuesSchema, type RuleValues } from '../../domain/walkingRule';
import { getDayContaining } from '../../storage/dayRepository';
import { insertRule } from '../../storage/ruleRepository';
import { updateSettings } from '../../storage/settingsRepository';
import type { ChangeOutcome } from '../appServices';
import { attemptTask, emitEvent, type ServiceContext } from '../core/context';
import { commitMutation } from '../core/mutation';
import { applyTimeout } from '../core/timeout';
import type { Ports, SqlDatabase } from '../ports';
import { confirmRestrictedChange } from '../strictConfirmation';
import { creditDay } from './crediting';
import { syncSteps } from './stepSync';
import { startTracking, updateTrackedDays } from './trackedDays';

const UNREAD_STEPS_TIMEOUT_MS = 2000;

/** Makes `values` the current rule, and returns the minutes that today's remainder earns under it. */
function applyRule(database: SqlDatabase, ports: Ports, values: RuleValues): number {
  const rule = { ...values, id: ports.generateId(), effectiveFrom: ports.clock.getNow() };
  insertRule(database, rule);
  updateSettings(database, { onboardingDone: true });
  startTracking(database, ports.clock);
  updateTrackedDays(database, ports.clock);
  const today = getDayContaining(database, ports.clock.getNow());
  return today === null ? 0 : creditDay(database, ports, today, rule);
}

export async function saveRule(context: ServiceContext, input: RuleValues): Promise<ChangeOutcome> {
  const { ports, resetCount } = context;
  const values = ruleValuesSchema.safeParse(input);
  if (!values.success) throw new AppError('invalid_rule', values.error.message);

  const previousRule = context.store.getState().rule;
  if (previousRule !== null) {
    const isLoosened = earnsMorePerStep(values.data, previousRule);
    if (isLoosened && !(await confirmRestrictedChange(context, 'loosenRule'))) return 'cancelled';
    // Steps walked under the previous rule are credited under it.
    const unreadStepsSync = applyTimeout(
      ports.clock,
      UNREAD_STEPS_TIMEOUT_MS,
      syncSteps(context, 'recent'),
    );
    await attemptTask(context, 'syncSteps', unreadStepsSync);
  }

  const minutes = await commitMutation(context, (database) =>
    resetCount === context.resetCount ? applyRule(database, ports, values.data) : null,
  );
  if (minutes === null) return 'cancelled';
  if (minutes > 0) emitEvent(context, { type: 'minutesCredited', minutes });
  if (previousRule === null) await attemptTask(context, 'syncSteps', syncSteps(context, 'full'));
  return 'applied';
}
