import type { PhonePlatform } from '../../../domain/platform';
import type { RuleValues } from '../../../domain/walkingRule';
import { BALANCED } from '../setUp';
import type { Fault } from './faults';

/** A use case that the user starts in the app. */
export type UserEvent =
  | { type: 'saveRule'; values: RuleValues }
  | { type: 'selectApps'; tokens: string[] }
  | { type: 'confirm'; appToken: string; minutesBooked: number }
  | { type: 'endEarly' | 'refresh' | 'reconcile' | 'authorize' | 'enableReminder' }
  | { type: 'exportBackup' | 'restoreBackup' | 'reset' };

/** A change outside the app, which can also occur while its process is killed. */
export type DeviceEvent =
  | { type: 'walk'; steps: number; source: 'phone' | 'unsyncedPhone' | 'unsyncedWatch' }
  | { type: 'advanceTime'; durationMs: number }
  | { type: 'setClockOffset'; offsetMs: number }
  | { type: 'setTimeZone'; timeZone: string }
  | { type: 'setPermission'; kind: 'health' | 'motion'; isGranted: boolean }
  | { type: 'launch'; isForeground: boolean; settlesAuthorization: boolean }
  | { type: 'syncHealth' | 'lowerHealthTotal' | 'suspendReads' | 'resumeReads' }
  | { type: 'advanceToDayEnd' | 'revoke' | 'foreground' | 'background' | 'kill' | 'reboot' };

export type SimulationEvent = UserEvent | DeviceEvent;

/** The unit after which the invariants are checked. */
export interface Command {
  event: SimulationEvent;
  /** A second event, which starts `delayTurnCount` microtask turns after the first. */
  overlap?: { event: SimulationEvent; delayTurnCount: number };
  fault?: Fault;
}

export interface Sequence {
  platform: PhonePlatform;
  startAt: string;
  commands: Command[];
}

export const TOKENS = ['A', 'B', 'C'];

/** Earns 25 minutes and protects all of `TOKENS`. */
export const ONBOARDING_COMMANDS: Command[] = [
  { event: { type: 'walk', steps: 500, source: 'phone' } },
  { event: { type: 'saveRule', values: BALANCED } },
  { event: { type: 'selectApps', tokens: TOKENS } },
];

export function includesEvent(command: Command, ...types: SimulationEvent['type'][]) {
  return types.some((type) => type === command.event.type || type === command.overlap?.event.type);
}
