import fc from 'fast-check';

import type { PhonePlatform } from '../../../domain/platform';
import {
  ALL_EVENTS,
  defineEvent,
  SESSION_EVENTS,
  STEP_EVENTS,
  type EventSet,
} from './eventArbitraries';
import { includesEvent, ONBOARDING_COMMANDS, type Command, type Sequence } from './events';
import { FAULT_KINDS } from './faults';

/** All but the first two precede a daylight saving transition in one of the time zones. */
const START_INSTANTS = [
  '2027-01-07T08:00:00-05:00',
  '2027-01-07T23:55:00-05:00',
  '2027-03-13T22:00:00-05:00',
  '2027-04-03T09:00:00-04:00',
  '2027-09-04T20:00:00-04:00',
  '2027-11-07T00:55:00-04:00',
];

/** Returns an arbitrary that is undefined in two of three cases. */
function makeOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof(
    { withCrossShrink: true },
    { weight: 2, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary },
  );
}

const fault = makeOptional(
  fc.record({
    kind: fc.constantFrom(...FAULT_KINDS),
    callIndex: fc.oneof(fc.nat(3), fc.nat(10), fc.nat(30)),
  }),
);

/** The user cannot answer the authorization dialog and revoke in the system settings at once. */
function isFeasible(command: Command) {
  return !(includesEvent(command, 'authorize') && includesEvent(command, 'revoke'));
}

function createCommandsArbitrary({ concurrent, sequential, scenarios }: EventSet) {
  const event = fc.oneof(...concurrent);
  const overlap = makeOptional(
    fc.record({ event, delayTurnCount: fc.oneof(fc.nat(5), fc.nat(60)) }),
  );
  const command: fc.Arbitrary<Command> = fc.oneof(
    { weight: 3, arbitrary: fc.record({ event: fc.oneof(...sequential), fault }) },
    { weight: 2, arbitrary: fc.record({ event, overlap, fault }).filter(isFeasible) },
  );
  const scenarioArbitraries = scenarios.map((types) =>
    fc.tuple(
      ...types.map((type) =>
        type === 'any' ? command : fc.record({ event: defineEvent(1, type).arbitrary, fault }),
      ),
    ),
  );
  const commandGroup = fc.oneof(
    { weight: 30, arbitrary: fc.tuple(command) },
    ...scenarioArbitraries,
  );
  return fc
    .array(commandGroup, { minLength: 1, maxLength: 20, size: 'max' })
    .map((groups) => groups.flat());
}

/** Two thirds of the sequences use a subset of the events, which makes their interactions likelier. */
export function createSequenceArbitrary(platform: PhonePlatform): fc.Arbitrary<Sequence> {
  const initialCommands = fc.oneof(
    { weight: 19, arbitrary: fc.constant(ONBOARDING_COMMANDS) },
    { weight: 1, arbitrary: fc.constant([]) },
  );
  const randomCommands = fc.oneof(
    ...[STEP_EVENTS, SESSION_EVENTS, ALL_EVENTS].map(createCommandsArbitrary),
  );
  return fc.record({
    platform: fc.constant(platform),
    startAt: fc.constantFrom(...START_INSTANTS),
    commands: fc.tuple(initialCommands, randomCommands).map((parts) => parts.flat()),
  });
}
