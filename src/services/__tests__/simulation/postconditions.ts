import assert from 'node:assert/strict';

import type { AppErrorCode } from '../../../domain/appError';
import type { SessionRequest } from '../../../domain/session';
import { getState } from '../setUp';
import { includesEvent } from './events';
import type { Transition } from './executeCommand';
import { sumStepsIn } from './ledgerInvariants';
import type { Simulation } from './model';
import { findActiveSession } from './records';
import { includesReconciliation } from './updateModel';

const PRECONDITION_ERROR_CODES: AppErrorCode[] = [
  'insufficient_balance',
  'session_already_active',
  'app_not_selected',
  'not_authorized',
  'database_not_empty',
];

function assertNoUnexpectedError({ command, errorCodes }: Transition) {
  // A revocation fails the native calls of the use case that it overlaps.
  if (includesEvent(command, 'revoke')) return;
  for (const code of errorCodes) {
    assert(PRECONDITION_ERROR_CODES.includes(code), `${code} occurred without a fault`);
  }
}

/** With the upper bound of the ledger invariants, this is equality once every sample is synced. */
function assertSyncedStepsStored({ device, model }: Simulation, { after }: Transition) {
  if (!device.health.isGranted || model.areReadsSuspended) return;
  const samples = model.walkedSamples.filter(
    ({ status, timestamp }) => status === 'synced' && timestamp <= device.clock.getNow(),
  );
  for (const day of after.days) {
    const syncedSteps = sumStepsIn(samples, day);
    assert(
      day.steps >= syncedSteps,
      `steps (${day.steps}) of ${day.date} is below syncedSteps (${syncedSteps})`,
    );
  }
  const lastEndAt = after.days.at(-1)?.endAt ?? Infinity;
  assert(lastEndAt > device.clock.getNow(), 'The tracked days end before now');
}

function assertConfirmResult(
  { device }: Simulation,
  { before, after }: Transition,
  request: SessionRequest,
) {
  // Confirm first ends a previous session that is expired or invalid.
  const previousSession = after.sessions.find(({ id }) => id === findActiveSession(before)?.id);
  const isValid =
    device.state.permissions.screenTime === 'granted' &&
    previousSession?.state !== 'active' &&
    before.selectedTokens.includes(request.appToken) &&
    before.balanceMinutes + (previousSession?.minutesRefunded ?? 0) >= request.minutesBooked;
  const newSessionCount = after.sessions.length - before.sessions.length;
  assert.equal(
    newSessionCount,
    Number(isValid),
    `newSessionCount is ${newSessionCount} for isValid (${isValid})`,
  );
  if (isValid)
    assert.equal(findActiveSession(after)?.appToken, request.appToken, 'A valid Confirm failed');
}

function assertResetComplete({ device: { database, state } }: Simulation) {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table'";
  for (const { name } of database.getAllSync<{ name: string }>(sql, [])) {
    assert.equal(database.getFirstSync(`SELECT 1 FROM ${name}`, []), null, `${name} has a row`);
  }
  assert.deepEqual(state.protectedTokens, []);
  assert.deepEqual(state.reminders, []);
  assert.equal(state.reblockSchedule, null);
  assert.equal(state.countdownContent, null);
  assert.equal(state.widgetSnapshot?.steps, 0);
  assert.equal(state.widgetSnapshot?.balance, 0);
}

function assertBackupRestored({ model }: Simulation, { before, after }: Transition) {
  if (model.backupText === null || before.rules.length > 0) return;
  const backup = JSON.parse(model.backupText);
  assert.equal(after.balanceMinutes, backup.balanceMinutes);
  assert.equal(after.rules.length, backup.rules.length);
}

function assertSurfacesCurrent({ device }: Simulation, { after }: Transition) {
  const { widgetSnapshot, countdownContent, reminders } = device.state;
  const hasSession = findActiveSession(after) !== undefined;
  assert.equal(widgetSnapshot?.balance, after.balanceMinutes, 'The widget is stale');
  assert.equal(countdownContent !== null, hasSession, 'The countdown is stale');
  assert.equal(reminders.length > 0, getState(device).settings.reminderOn, 'Reminders are stale');
}

/** Checks what a command must achieve when no fault affects it. */
export function assertPostconditions(simulation: Simulation, transition: Transition) {
  if (includesReconciliation(simulation, transition)) assertSurfacesCurrent(simulation, transition);
  if (!transition.isAppOperational) return;
  assertNoUnexpectedError(transition);

  const { event, overlap } = transition.command;
  if (overlap !== undefined) return;
  if (event.type === 'refresh') assertSyncedStepsStored(simulation, transition);
  if (event.type === 'confirm') assertConfirmResult(simulation, transition, event);
  if (event.type === 'endEarly') assert.equal(findActiveSession(transition.after), undefined);
  if (event.type === 'reset') assertResetComplete(simulation);
  if (event.type === 'restoreBackup') assertBackupRestored(simulation, transition);
}
