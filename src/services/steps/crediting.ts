import { isValidDayTotal, type DayRecord, type StepReading } from '../../domain/day';
import { calculateCredit, type WalkingRule } from '../../domain/walkingRule';
import { insertCredit } from '../../storage/creditRepository';
import { getDayContaining, updateDay } from '../../storage/dayRepository';
import { getCurrentRule } from '../../storage/ruleRepository';
import { emitEvent, type ServiceContext } from '../core/context';
import { commitMutation } from '../core/mutation';
import type { Ports, SqlDatabase } from '../ports';
import { updateTrackedDays } from './trackedDays';

/** Stores `day` with the whole units of its uncredited steps credited, and returns the minutes. */
export function creditDay(
  database: SqlDatabase,
  ports: Ports,
  day: DayRecord,
  rule: WalkingRule,
): number {
  const credit = calculateCredit(day.steps - day.creditedSteps, rule);
  updateDay(database, { ...day, creditedSteps: day.creditedSteps + credit.steps });
  if (credit.minutes > 0) {
    insertCredit(database, {
      ...credit,
      id: ports.generateId(),
      date: day.date,
      ruleId: rule.id,
      createdAt: ports.clock.getNow(),
    });
  }
  return credit.minutes;
}

/** Returns the day of `reading` with its new total, or null if `reading` raises no day. */
function findRaisedDay(
  database: SqlDatabase,
  ports: Ports,
  reading: StepReading,
): DayRecord | null {
  if (!isValidDayTotal(reading.steps)) {
    ports.logger.warn(`Discarded a reading with invalid steps (${reading.steps})`);
    return null;
  }
  const day = getDayContaining(database, reading.startAt);
  // A reading that extends past its day includes steps of the next day.
  if (day?.startAt !== reading.startAt || reading.endAt > day.endAt) return null;

  const steps = Math.floor(reading.steps);
  if (steps <= day.steps) return null;
  // After the clock is set back, `reading` can include steps that are dated after now.
  const updatedAt = Math.max(day.updatedAt, ports.clock.getNow(), reading.endAt - 1);
  return { ...day, steps, updatedAt };
}

/** Returns the credited minutes. */
function applyReadings(database: SqlDatabase, ports: Ports, readings: StepReading[]): number {
  updateTrackedDays(database, ports.clock);
  const rule = getCurrentRule(database);
  const isTodayTracked = getDayContaining(database, ports.clock.getNow()) !== null;
  if (rule === null || !isTodayTracked) return 0;

  let minutes = 0;
  for (const reading of readings) {
    const day = findRaisedDay(database, ports, reading);
    if (day !== null) minutes += creditDay(database, ports, day, rule);
  }
  return minutes;
}

/**
 * Runs one credit run for `readings`. `resetCount` is the value of `context.resetCount` when the
 * read began: readings from before a Reset are discarded.
 */
export async function creditReadings(
  context: ServiceContext,
  readings: StepReading[],
  resetCount: number,
): Promise<void> {
  const minutes = await commitMutation(context, (database) =>
    resetCount === context.resetCount ? applyReadings(database, context.ports, readings) : 0,
  );
  if (minutes > 0) emitEvent(context, { type: 'minutesCredited', minutes });
}
