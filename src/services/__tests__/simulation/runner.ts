import assert from 'node:assert/strict';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { getState } from '../setUp';
import { includesEvent, type Command, type Sequence } from './events';
import { executeCommand, type Transition } from './executeCommand';
import { assertLedgerInvariants } from './ledgerInvariants';
import { createModel, type Simulation } from './model';
import { assertPostconditions } from './postconditions';
import { assertProtectionInvariants, assertRefund } from './protectionInvariants';
import { EMPTY_RECORDS, type Records } from './records';
import { updateModel } from './updateModel';
import { isUserEvent } from './userEvents';

const FOREGROUND_COMMAND: Command = { event: { type: 'foreground' } };

async function runCommand(simulation: Simulation, command: Command, records: Records) {
  const transition = await executeCommand(simulation, command, records);
  assertRefund(simulation, transition);
  updateModel(simulation, transition);
  assertLedgerInvariants(simulation, transition);
  assertProtectionInvariants(simulation, transition.after);
  assertPostconditions(simulation, transition);
  return transition;
}

function needsForeground({ device }: Simulation, { event, overlap }: Command) {
  const isInteractive =
    device.lifecycle.isForeground && getState(device).permissions.screenTime !== 'unknown';
  return (
    !isInteractive && (isUserEvent(event) || (overlap !== undefined && isUserEvent(overlap.event)))
  );
}

async function assertIdempotent(
  simulation: Simulation,
  { command, after, isAppOperational }: Transition,
) {
  const isRepeatable = includesEvent(command, 'refresh', 'confirm', 'endEarly', 'reconcile');
  if (!isRepeatable || !isAppOperational || command.overlap !== undefined) return;

  const { screenTime } = simulation.device;
  const expectedBlocks = [screenTime.blockedTokens, { ...screenTime.schedule }];
  const repetition = await executeCommand(simulation, { event: command.event }, after);
  assert.deepEqual(repetition.after, after);
  assert.deepEqual([screenTime.blockedTokens, { ...screenTime.schedule }], expectedBlocks);
}

/**
 * Runs `sequence` on a new device, and throws at the first violated invariant. Returns the number
 * of commands that reached their fault.
 */
export async function runSequence({ platform, startAt, commands }: Sequence) {
  const device = await createFakeDevice({ platform, now: startAt });
  const simulation = { device, model: createModel(device.clock.getNow()) };
  let records = EMPTY_RECORDS;
  let faultCount = 0;
  try {
    for (const command of commands) {
      if (needsForeground(simulation, command)) {
        records = (await runCommand(simulation, FOREGROUND_COMMAND, records)).after;
      }
      const transition = await runCommand(simulation, command, records);
      await assertIdempotent(simulation, transition);
      records = transition.after;
      if (transition.hasFault) faultCount += 1;
    }
    return faultCount;
  } finally {
    device.dispose();
  }
}
