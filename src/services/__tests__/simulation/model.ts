import type { FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import type { StepSample } from '../../../../dev/fakes/stepSamples';

export interface WalkedSample extends StepSample {
  /** `syncedTooLate` reached the health store after the 30 days that a full read covers. */
  status: 'unsynced' | 'synced' | 'syncedTooLate';
}

/** Instants are in true time, which no clock change or reboot affects. */
interface SessionModel {
  id: string;
  appToken: string;
  bookedMs: number;
  /** The end of the paid time. */
  latestEndAt: number;
  /** `latestEndAt` minus every forward clock change, each of which can shorten the session. */
  earliestEndAt: number;
}

/** A kind of event that has occurred since the last successful reconciliation. */
type Disruption = 'fault' | 'interruptedBlockChange' | 'clockSetBack' | 'reboot';

/** The expected state, recorded independently of the app. */
export interface Model {
  /** The wall clock minus true time. */
  clockOffsetMs: number;
  hasClockChanged: boolean;
  maxWallClockAt: number;
  walkedSamples: WalkedSample[];
  areReadsSuspended: boolean;
  /** Whether an iOS revocation has voided the tokens of the stored selection. */
  areTokensVoided: boolean;
  session: SessionModel | null;
  disruptions: Set<Disruption>;
  backupText: string | null;
}

export interface Simulation {
  device: FakeDevice;
  model: Model;
}

export function createModel(now: number): Model {
  return {
    clockOffsetMs: 0,
    hasClockChanged: false,
    maxWallClockAt: now,
    walkedSamples: [],
    areReadsSuspended: false,
    areTokensVoided: false,
    session: null,
    disruptions: new Set(),
    backupText: null,
  };
}

export function getTrueNow({ device, model }: Simulation) {
  return device.clock.getNow() - model.clockOffsetMs;
}
