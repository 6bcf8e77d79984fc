import type { CallName } from '../../../../dev/fakes/CallMonitor';
import type { FakeDevice } from '../../../../dev/fakes/createFakeDevice';

export const FAULT_KINDS = ['failure', 'kill', 'diskFull', 'portOutage'] as const;

export interface Fault {
  /**
   * `kill` and `failure` affect one call. `diskFull` fails every database write, and `portOutage`
   * every other call, from `callIndex` to the end of the command.
   */
  kind: (typeof FAULT_KINDS)[number];
  /** Counts the port calls and database writes of one command from 0. */
  callIndex: number;
}

function affectsCall({ kind, callIndex }: Fault, name: CallName, index: number) {
  if (kind === 'kill' || kind === 'failure') return index === callIndex;
  return index >= callIndex && name.startsWith('database.') === (kind === 'diskFull');
}

/** Installs `fault`, and returns an array that receives the name of each call that it fails. */
export function injectFault(device: FakeDevice, fault: Fault | undefined) {
  const failedCalls: CallName[] = [];
  let callCount = 0;
  device.setCallInterceptor((name) => {
    if (fault === undefined || !affectsCall(fault, name, callCount++)) return;
    failedCalls.push(name);
    if (fault.kind === 'kill') device.killApp();
    throw new Error(`Injected ${fault.kind} at ${name}`);
  });
  return failedCalls;
}
