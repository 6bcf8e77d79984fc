import assert from 'node:assert/strict';

import type { StepSample } from '../../../../dev/fakes/stepSamples';
import { sumBy } from '../../../domain/statistics';
import type { Interval } from '../../../domain/time';
import { DAY_MS, getState } from '../setUp';
import { includesEvent } from './events';
import { isDatabaseReady, type Transition } from './executeCommand';
import type { Simulation } from './model';
import type { Records } from './records';

export function sumStepsIn(samples: StepSample[], { startAt, endAt }: Interval) {
  return sumBy(samples, ({ steps, timestamp }) =>
    timestamp >= startAt && timestamp < endAt ? steps : 0,
  );
}

function assertDaysContiguous({ days }: Records) {
  days.slice(1).forEach((day, previousIndex) => {
    const { date, endAt } = days[previousIndex]!;
    assert.equal(day.startAt, endAt, `startAt of ${day.date} differs from the previous endAt`);
    assert.equal(Date.parse(day.date) - Date.parse(date), DAY_MS, `${day.date} follows ${date}`);
  });
}

function assertDayTotals({ model }: Simulation, { days, credits }: Records) {
  for (const day of days) {
    const { date, steps, creditedSteps } = day;
    const walkedSteps = sumStepsIn(model.walkedSamples, day);
    const entrySteps = sumBy(credits, (credit) => (credit.date === date ? credit.steps : 0));
    assert(
      steps <= walkedSteps,
      `steps (${steps}) of ${date} exceeds walkedSteps (${walkedSteps})`,
    );
    assert(creditedSteps <= steps, `creditedSteps of ${date} exceeds its steps`);
    assert.equal(creditedSteps, entrySteps, `creditedSteps of ${date} differs from its entries`);
  }
}

function assertBalance(
  { device }: Simulation,
  { balanceMinutes, rules, credits, sessions }: Records,
) {
  const earnedMinutes = sumBy(credits, ({ steps, ruleId }) => {
    const rule = rules.find(({ id }) => id === ruleId)!;
    return (steps / rule.stepsPerUnit) * rule.minutesPerUnit;
  });
  const spentMinutes = sumBy(
    sessions,
    (session) => session.minutesBooked - session.minutesRefunded,
  );
  assert.equal(
    balanceMinutes,
    earnedMinutes - spentMinutes,
    'balanceMinutes differs from the ledger',
  );
  assert(balanceMinutes >= 0, `balanceMinutes (${balanceMinutes}) is negative`);
  if (isDatabaseReady(device)) {
    assert.equal(getState(device).balanceMinutes, balanceMinutes, 'The store has a stale balance');
  }
}

function assertSessionsValid({ sessions }: Records) {
  const activeCount = sessions.filter(({ state }) => state === 'active').length;
  assert(activeCount <= 1, `activeCount (${activeCount}) exceeds 1`);
  for (const { minutesRefunded, minutesBooked } of sessions) {
    assert(
      minutesRefunded >= 0 && minutesRefunded <= minutesBooked,
      `minutesRefunded (${minutesRefunded}) is outside 0…${minutesBooked}`,
    );
  }
}

function assertHistoryPreserved({ command, before, after }: Transition) {
  const hasNewHistory =
    after.rules[0]?.id !== before.rules[0]?.id || includesEvent(command, 'restoreBackup');
  if (includesEvent(command, 'reset') && hasNewHistory) return;

  const endedSessions = before.sessions.filter(({ state }) => state === 'ended');
  assert.deepEqual(after.sessions.slice(0, endedSessions.length), endedSessions);
  assert.deepEqual(after.credits.slice(0, before.credits.length), before.credits);
  before.days.forEach(({ date, steps }, index) => {
    assert((after.days[index]?.steps ?? 0) >= steps, `steps of ${date} decreased`);
  });
}

function assertRaisedDaysCredited({ command, before, after }: Transition) {
  if (includesEvent(command, 'reset', 'restoreBackup')) return;
  const applicableRules = after.rules.slice(Math.max(0, before.rules.length - 1));
  const maxStepsPerUnit = Math.max(...applicableRules.map((rule) => rule.stepsPerUnit));
  after.days.forEach(({ date, steps, creditedSteps }, index) => {
    if (steps === (before.days[index]?.steps ?? 0)) return;
    assert(steps - creditedSteps < maxStepsPerUnit, `A whole unit of ${date} is uncredited`);
  });
}

export function assertLedgerInvariants(simulation: Simulation, transition: Transition) {
  assertDaysContiguous(transition.after);
  assertDayTotals(simulation, transition.after);
  assertBalance(simulation, transition.after);
  assertSessionsValid(transition.after);
  assertHistoryPreserved(transition);
  assertRaisedDaysCredited(transition);
}
