import { getState, MINUTE_MS } from '../setUp';
import { includesEvent } from './events';
import { isDatabaseReady, type Transition } from './executeCommand';
import { getTrueNow, type Simulation } from './model';
import { findActiveSession } from './records';

/** Returns whether the command must have completed a reconciliation. */
export function includesReconciliation({ device }: Simulation, { command, hasFault }: Transition) {
  return (
    includesEvent(command, 'launch', 'foreground', 'syncHealth', 'reconcile', 'revoke') &&
    !hasFault &&
    isDatabaseReady(device) &&
    getState(device).permissions.screenTime !== 'unknown'
  );
}

/** A reboot resets the monotonic clock, so with the wall clock set back no clock has the time used. */
export function isElapsedTimeUnknown({ model }: Simulation) {
  return model.disruptions.has('clockSetBack') && model.disruptions.has('reboot');
}

function recordSession({ model }: Simulation, { after, startedAt }: Transition) {
  const session = findActiveSession(after);
  if (session === undefined) {
    model.session = null;
  } else if (session.id !== model.session?.id) {
    const { id, appToken, minutesBooked } = session;
    const bookedMs = minutesBooked * MINUTE_MS;
    const endAt = startedAt + bookedMs;
    model.session = { id, appToken: appToken!, bookedMs, earliestEndAt: endAt, latestEndAt: endAt };
    for (const name of ['fault', 'clockSetBack', 'reboot'] as const) model.disruptions.delete(name);
  }
}

function recordFault({ device, model }: Simulation, { command }: Transition) {
  model.disruptions.add('fault');
  const hasRecovered = isDatabaseReady(device) && !getState(device).hasProtectionError;
  if (includesEvent(command, 'selectApps', 'reset') && !hasRecovered) {
    model.disruptions.add('interruptedBlockChange');
  }
}

function recordReconciliation(simulation: Simulation) {
  const { session, disruptions } = simulation.model;
  if (session !== null && isElapsedTimeUnknown(simulation)) {
    session.latestEndAt = getTrueNow(simulation) + session.bookedMs;
  }
  disruptions.clear();
}

function recordTokenValidity({ device, model }: Simulation, { command }: Transition) {
  if (device.state.permissions.screenTime !== 'granted') {
    model.areTokensVoided = device.screenTime.revocationVoidsTokens;
  } else if (includesEvent(command, 'selectApps')) {
    model.areTokensVoided = false;
  }
}

export function updateModel(simulation: Simulation, transition: Transition) {
  const { device, model } = simulation;
  model.maxWallClockAt = Math.max(model.maxWallClockAt, device.clock.getNow());
  recordSession(simulation, transition);
  recordTokenValidity(simulation, transition);
  if (transition.hasFault) recordFault(simulation, transition);
  if (includesReconciliation(simulation, transition)) recordReconciliation(simulation);
}
