import type { FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import type { AppErrorCode } from '../../../domain/appError';
import { applyDeviceEvent } from './deviceEvents';
import type { Command, SimulationEvent } from './events';
import { injectFault } from './faults';
import { getTrueNow, type Simulation } from './model';
import { readRecords, type Records } from './records';
import { applyUserEvent, isUserEvent } from './userEvents';

const IDLE_PERIOD_COUNT = 4;

/** One executed command, with the records before and after it. */
export interface Transition {
  command: Command;
  /** In true time. */
  startedAt: number;
  before: Records;
  after: Records;
  errorCodes: AppErrorCode[];
  /** False if the command has no fault, or made too few calls to reach it. */
  hasFault: boolean;
  /** Whether the app ran with an open database from the start to the end, without a fault. */
  isAppOperational: boolean;
}

export function isDatabaseReady({ app }: FakeDevice) {
  return app?.store.getState().databaseStatus === 'ready';
}

async function waitUntilBlocked(device: FakeDevice) {
  for (let index = 0; index < IDLE_PERIOD_COUNT; index++) await device.waitUntilIdle();
}

export async function executeCommand(
  simulation: Simulation,
  command: Command,
  before: Records,
): Promise<Transition> {
  const { device, model } = simulation;
  const startedAt = getTrueNow(simulation);
  const wasDatabaseReady = isDatabaseReady(device);
  const errorCodes: AppErrorCode[] = [];

  async function applyEvent(event: SimulationEvent, delayTurnCount = 0) {
    for (let turn = 0; turn < delayTurnCount; turn++) await Promise.resolve();
    if (!isUserEvent(event)) return applyDeviceEvent(simulation, event);
    const useCase = applyUserEvent(simulation, event).then((errorCode) => {
      if (errorCode !== null) errorCodes.push(errorCode);
    });
    // A use case that waits for a suspended read continues during a later command.
    return model.areReadsSuspended ? Promise.race([useCase, waitUntilBlocked(device)]) : useCase;
  }

  const { event, overlap, fault } = command;
  const failedCalls = injectFault(device, fault);
  await Promise.all([
    applyEvent(event),
    overlap && applyEvent(overlap.event, overlap.delayTurnCount),
  ]);
  if (event.type === 'resumeReads') await waitUntilBlocked(device);
  device.setCallInterceptor(null);

  const hasFault = failedCalls.length > 0;
  const isAppOperational = !hasFault && wasDatabaseReady && isDatabaseReady(device);
  const after = readRecords(device.database);
  return { command, startedAt, before, after, errorCodes, hasFault, isAppOperational };
}
