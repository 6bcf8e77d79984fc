import fc from 'fast-check';

import { BALANCED, DAY_MS, FOCUSED, GENTLE, HOUR_MS, MINUTE_MS, SECOND_MS } from '../setUp';
import { TOKENS, type SimulationEvent } from './events';

const CUSTOM = { preset: 'custom', stepsPerUnit: 1500, minutesPerUnit: 7 } as const;

/** Includes both ends of the offset range, a 30-minute transition and a skipped midnight. */
const TIME_ZONES = [
  'America/New_York',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export interface EventSet {
  /** Any two of these can overlap. */
  concurrent: fc.WeightedArbitrary<SimulationEvent>[];
  /** These overlap a use case only while `suspendReads` keeps it pending. */
  sequential: fc.WeightedArbitrary<SimulationEvent>[];
  /** Orders of dependent events that independent choices would rarely produce. */
  scenarios: (SimulationEvent['type'] | 'any')[][];
}

export function defineEvent(
  weight: number,
  type: SimulationEvent['type'],
  fields: Record<string, fc.Arbitrary<unknown>> = {},
) {
  const arbitrary = fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });
  return { weight, arbitrary: arbitrary as fc.Arbitrary<SimulationEvent> };
}

export const STEP_EVENTS: EventSet = {
  concurrent: [
    defineEvent(5, 'refresh'),
    defineEvent(2, 'saveRule', { values: fc.constantFrom(BALANCED, GENTLE, FOCUSED, CUSTOM) }),
    defineEvent(3, 'syncHealth'),
    defineEvent(5, 'setTimeZone', { timeZone: fc.constantFrom(...TIME_ZONES) }),
  ],
  sequential: [
    defineEvent(30, 'walk', {
      steps: fc.integer({ min: 1, max: 4000 }),
      source: fc.constantFrom('phone', 'unsyncedPhone', 'unsyncedWatch'),
    }),
    defineEvent(12, 'advanceTime', { durationMs: fc.constantFrom(5 * SECOND_MS, 11 * SECOND_MS) }),
    defineEvent(12, 'advanceTime', {
      durationMs: fc.constantFrom(HOUR_MS, 5 * HOUR_MS, 13 * HOUR_MS, DAY_MS),
    }),
    defineEvent(1, 'advanceTime', { durationMs: fc.constant(33 * DAY_MS) }),
    defineEvent(4, 'advanceToDayEnd'),
    defineEvent(18, 'setClockOffset', {
      offsetMs: fc.constantFrom(0, 7 * HOUR_MS, -7 * HOUR_MS, 3 * DAY_MS, -DAY_MS),
    }),
    defineEvent(4, 'setPermission', {
      kind: fc.constantFrom('health', 'motion'),
      isGranted: fc.boolean(),
    }),
    defineEvent(4, 'lowerHealthTotal'),
    defineEvent(2, 'suspendReads'),
    defineEvent(2, 'resumeReads'),
    defineEvent(3, 'background'),
    defineEvent(3, 'kill'),
  ],
  scenarios: [['suspendReads', 'refresh', 'any', 'resumeReads']],
};

export const SESSION_EVENTS: EventSet = {
  concurrent: [
    defineEvent(12, 'confirm', {
      appToken: fc.constantFrom(...TOKENS),
      minutesBooked: fc.oneof(fc.constantFrom(10, 5), fc.constantFrom(10, 1, 25, 120)),
    }),
    defineEvent(4, 'endEarly'),
    defineEvent(6, 'reconcile'),
    defineEvent(3, 'selectApps', { tokens: fc.oneof(fc.constant(TOKENS), fc.subarray(TOKENS)) }),
    defineEvent(1, 'revoke'),
    defineEvent(2, 'authorize'),
  ],
  sequential: [
    defineEvent(5, 'advanceTime', {
      durationMs: fc.constantFrom(MINUTE_MS, 200 * SECOND_MS, 7 * MINUTE_MS),
    }),
    defineEvent(6, 'setClockOffset', {
      offsetMs: fc.constantFrom(0, 3 * MINUTE_MS, -3 * MINUTE_MS, -DAY_MS),
    }),
    defineEvent(2, 'launch', { isForeground: fc.boolean(), settlesAuthorization: fc.boolean() }),
    defineEvent(1, 'foreground'),
    defineEvent(1, 'background'),
    defineEvent(1, 'kill'),
    defineEvent(2, 'reboot'),
  ],
  scenarios: [['revoke', 'authorize']],
};

export const ALL_EVENTS: EventSet = {
  concurrent: [
    ...STEP_EVENTS.concurrent,
    ...SESSION_EVENTS.concurrent,
    defineEvent(2, 'enableReminder'),
    defineEvent(2, 'exportBackup'),
    defineEvent(2, 'restoreBackup'),
    defineEvent(2, 'reset'),
  ],
  sequential: [STEP_EVENTS, SESSION_EVENTS].map(({ sequential }) => ({
    weight: 1,
    arbitrary: fc.oneof(...sequential),
  })),
  scenarios: [
    ['exportBackup', 'reset', 'any', 'restoreBackup'],
    ['exportBackup', 'suspendReads', 'refresh', 'reset', 'restoreBackup', 'resumeReads'],
  ],
};
