import type { PhonePlatform } from '../../../domain/platform';
import { FOCUSED, MINUTE_MS } from '../setUp';
import { ONBOARDING_COMMANDS, type Command, type SimulationEvent } from './events';
import { FAULT_KINDS, type Fault } from './faults';
import { runSequence } from './runner';

function createCommands(...events: SimulationEvent[]): Command[] {
  return events.map((event) => ({ event }));
}

const LAUNCH = { type: 'launch', isForeground: true, settlesAuthorization: true } as const;
const CONFIRM = { type: 'confirm', appToken: 'A', minutesBooked: 10 } as const;
const EXPIRY = { type: 'advanceTime', durationMs: 10 * MINUTE_MS } as const;

const SESSION_COMMANDS = [...ONBOARDING_COMMANDS, ...createCommands(CONFIRM)];
const WALK_COMMANDS = [
  ...ONBOARDING_COMMANDS,
  ...createCommands({ type: 'walk', steps: 300, source: 'phone' }),
];
const RESET_COMMANDS = [
  ...SESSION_COMMANDS,
  ...createCommands({ type: 'exportBackup' }, { type: 'reset' }),
];
const RECOVERY_COMMANDS = createCommands(EXPIRY, { type: 'foreground' });

const CASES = {
  firstLaunch: [[], LAUNCH],
  relaunch: [SESSION_COMMANDS, LAUNCH],
  saveRule: [WALK_COMMANDS, { type: 'saveRule', values: FOCUSED }],
  confirm: [ONBOARDING_COMMANDS, CONFIRM],
  endEarly: [SESSION_COMMANDS, { type: 'endEarly' }],
  expiry: [SESSION_COMMANDS, EXPIRY],
  selectApps: [SESSION_COMMANDS, { type: 'selectApps', tokens: ['B'] }],
  revoke: [SESSION_COMMANDS, { type: 'revoke' }],
  reset: [SESSION_COMMANDS, { type: 'reset' }],
  restoreBackup: [RESET_COMMANDS, { type: 'restoreBackup' }],
} satisfies Record<string, [initialCommands: Command[], event: SimulationEvent]>;

type CaseName = keyof typeof CASES;

/** Runs one sequence per call of a case's event, with a fault at that call. Returns the call count. */
export async function sweepCalls(platform: PhonePlatform, kind: Fault['kind'], caseName: CaseName) {
  const [initialCommands, event] = CASES[caseName];
  for (let callIndex = 0; ; callIndex++) {
    const commands = [
      ...initialCommands,
      { event, fault: { kind, callIndex } },
      ...RECOVERY_COMMANDS,
    ];
    const faultCount = await runSequence({ platform, startAt: '2027-01-07T13:00:00Z', commands });
    if (faultCount === 0) return callIndex;
  }
}

/** Runs `sweepCalls` for every case and fault kind, and returns the number of injected faults. */
export async function sweepAllCalls(platform: PhonePlatform) {
  let faultCount = 0;
  for (const caseName of Object.keys(CASES) as CaseName[]) {
    for (const kind of FAULT_KINDS) faultCount += await sweepCalls(platform, kind, caseName);
  }
  return faultCount;
}
