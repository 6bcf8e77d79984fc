import { getDateEnd } from '../../../domain/time';
import { DAY_MS, SECOND_MS } from '../setUp';
import type { DeviceEvent } from './events';
import type { Simulation, WalkedSample } from './model';

/** A full read covers 30 dates, of which a time zone change can remove two. */
const MAX_SYNC_DELAY_MS = 28 * DAY_MS;
const LIVE_TICK_MS = 5 * SECOND_MS;

function syncSample({ device, model }: Simulation, sample: WalkedSample) {
  device.health.addSample(sample);
  const isTooLate = model.maxWallClockAt - sample.timestamp > MAX_SYNC_DELAY_MS;
  sample.status = isTooLate ? 'syncedTooLate' : 'synced';
}

function recordWalk(simulation: Simulation, { steps, source }: DeviceEvent & { type: 'walk' }) {
  const { device, model } = simulation;
  const sample: WalkedSample = { steps, timestamp: device.clock.getNow(), status: 'unsynced' };
  model.walkedSamples.push(sample);
  if (source !== 'unsyncedWatch') device.motion.recordSteps(steps);
  if (source === 'phone') syncSample(simulation, sample);
}

/** Removes one sample from the health store until the next sync. */
function lowerHealthTotal({ device, model }: Simulation) {
  const sample = model.walkedSamples.findLast(({ status }) => status !== 'unsynced');
  if (sample === undefined) return;
  const { healthSamples } = device.state;
  const index = healthSamples.findIndex(
    ({ steps, timestamp }) => steps === sample.steps && timestamp === sample.timestamp,
  );
  healthSamples.splice(index, 1);
  sample.status = 'unsynced';
}

async function setClockOffset({ device, model }: Simulation, offsetMs: number) {
  // Android's live steps have no dates, so a change that is undone within one tick is undetectable.
  if (model.hasClockChanged && device.state.platform === 'android' && device.motion.isStarted) {
    await device.clock.advanceTime(LIVE_TICK_MS);
  }
  model.hasClockChanged = true;
  const deltaMs = offsetMs - model.clockOffsetMs;
  model.clockOffsetMs = offsetMs;
  device.clock.setWallClock(device.clock.getNow() + deltaMs);
  if (deltaMs < 0) model.disruptions.add('clockSetBack');
  else if (model.session !== null) model.session.earliestEndAt -= deltaMs;
}

export async function applyDeviceEvent(simulation: Simulation, event: DeviceEvent) {
  const { device, model } = simulation;
  const { clock, health, screenTime } = device;
  switch (event.type) {
    case 'walk':
      return recordWalk(simulation, event);
    case 'syncHealth':
      for (const sample of model.walkedSamples) {
        if (sample.status === 'unsynced') syncSample(simulation, sample);
      }
      return health.deliverUpdate();
    case 'lowerHealthTotal':
      return lowerHealthTotal(simulation);
    case 'suspendReads':
      model.areReadsSuspended = true;
      return health.suspendReads();
    case 'resumeReads':
      model.areReadsSuspended = false;
      return health.resumeReads();
    case 'advanceTime':
      return clock.advanceTime(event.durationMs);
    case 'advanceToDayEnd': {
      const remainingMs = getDateEnd(clock.getLocalDate(clock.getNow()), clock) - clock.getNow();
      return clock.advanceTime(Math.max(0, remainingMs - 2 * SECOND_MS));
    }
    case 'setClockOffset':
      return setClockOffset(simulation, event.offsetMs);
    case 'setTimeZone':
      return clock.setTimeZone(event.timeZone);
    case 'setPermission':
      return device[event.kind].setPermissionStatus(event.isGranted ? 'granted' : 'denied');
    case 'revoke':
      return screenTime.revokeAuthorization();
    case 'launch':
      return device.launchApp(event);
    case 'foreground':
      if (device.app === null) return device.launchApp();
      await device.setForeground(true);
      return screenTime.settleAuthorization();
    case 'background':
      return device.setForeground(false);
    case 'kill':
      return device.killApp();
    case 'reboot':
      model.disruptions.add('reboot');
      return device.reboot();
  }
}
