import assert from 'node:assert/strict';

import { MINUTE_MS } from '../setUp';
import type { Transition } from './executeCommand';
import { getTrueNow, type Simulation } from './model';
import type { Records } from './records';
import { isElapsedTimeUnknown } from './updateModel';

/** iOS re-blocks by the wall clock, and only the app in the foreground has a monotonic timer. */
function canReblockLate(simulation: Simulation) {
  const { device, model } = simulation;
  const hasTimer = device.lifecycle.isForeground && !model.disruptions.has('fault');
  return (
    isElapsedTimeUnknown(simulation) ||
    (device.state.platform === 'ios' && model.disruptions.has('clockSetBack') && !hasTimer)
  );
}

function assertOnlyPaidAppUnblocked(simulation: Simulation, { selectedTokens }: Records) {
  const { device, model } = simulation;
  for (const token of selectedTokens) {
    if (device.screenTime.isBlocked(token)) continue;
    assert(model.session?.appToken === token, `${token} is unblocked without a session`);
    assert(
      getTrueNow(simulation) < model.session.latestEndAt || canReblockLate(simulation),
      `${token} is unblocked after its paid time`,
    );
  }
}

function assertOnlySelectedAppsBlocked({ device }: Simulation, { selectedTokens }: Records) {
  for (const token of device.screenTime.blockedTokens) {
    assert(selectedTokens.includes(token), `${token} is blocked but not selected`);
  }
}

function assertPaidAppUnblocked(simulation: Simulation) {
  const { session, disruptions } = simulation.model;
  if (session === null || disruptions.has('fault')) return;
  assert(
    getTrueNow(simulation) >= session.earliestEndAt ||
      !simulation.device.screenTime.isBlocked(session.appToken),
    `${session.appToken} is blocked during its session`,
  );
}

export function assertProtectionInvariants(simulation: Simulation, records: Records) {
  const { device, model } = simulation;
  if (device.state.permissions.screenTime !== 'granted') return;
  if (model.areTokensVoided) {
    assert.equal(records.selectedTokens.length, 0, 'Voided tokens count as protected');
  }
  assertPaidAppUnblocked(simulation);
  if (model.disruptions.has('interruptedBlockChange')) return;
  assertOnlyPaidAppUnblocked(simulation, records);
  assertOnlySelectedAppsBlocked(simulation, records);
}

/** Compares the refund of a session that has just ended with the model from before the command. */
export function assertRefund(simulation: Simulation, { after, startedAt }: Transition) {
  const { session } = simulation.model;
  const storedSession = after.sessions.find(({ id }) => id === session?.id);
  // A session without a token is the copy from a restored backup.
  if (session === null || storedSession?.state !== 'ended' || storedSession.appToken === null)
    return;

  const { minutesRefunded } = storedSession;
  const minMinutes = Math.floor((session.earliestEndAt - getTrueNow(simulation)) / MINUTE_MS);
  const maxMinutes = isElapsedTimeUnknown(simulation)
    ? storedSession.minutesBooked
    : Math.max(0, Math.floor((session.latestEndAt - startedAt) / MINUTE_MS));
  assert(
    minutesRefunded >= minMinutes && minutesRefunded <= maxMinutes,
    `minutesRefunded (${minutesRefunded}) is outside ${minMinutes}…${maxMinutes}`,
  );
}
