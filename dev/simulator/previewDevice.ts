import { getCalendars, getLocales } from 'expo-localization';

import type { PhonePlatform } from '../../src/domain/platform';
import { MS_PER_HOUR } from '../../src/domain/time';
import { appPickerChannel, presentAppPicker } from '../../src/features/apps/appPickerRequest';
import {
  disclosureChannel,
  presentAccessibilityDisclosure,
} from '../../src/features/apps/disclosureRequest';
import { createDeviceState, type DeviceState } from '../fakes/deviceState';
import { FakeDevice } from '../fakes/FakeDevice';
import type { PreviewHost } from '../host/previewHost';
import { PREVIEW_APPS } from './previewApps';

/** The days before the install, oldest first. An empty health store would look like a denial. */
const PAST_DAY_STEPS = [6420, 8150, 3980, 7310, 9640, 5270, 7040];

export function createNewPhoneState(platform: PhonePlatform, now?: string): DeviceState {
  const state = createDeviceState({
    platform,
    now: now ?? Date.now(),
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    permissions: {
      health: 'notRequested',
      motion: 'notRequested',
      screenTime: 'notRequested',
      notifications: 'notRequested',
    },
  });
  const healthSamples = PAST_DAY_STEPS.map((steps, index) => ({
    steps,
    timestamp: state.now - (PAST_DAY_STEPS.length - index) * 24 * MS_PER_HOUR,
  }));
  return { ...state, healthSamples };
}

/** Creates a device that uses the host's language and presents the app's own dialogs. */
export function createPreviewDevice(state: DeviceState, host: PreviewHost): FakeDevice {
  const locales = getLocales();
  const locale = {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locales[0].regionCode,
    uses24HourClock: null,
  };
  const device = new FakeDevice({ ...state, locale }, host.databaseFile, {
    dialogs: { presentAppPicker, presentAccessibilityDisclosure },
    files: host.files,
  });
  device.screenTime.installedApps = PREVIEW_APPS;
  return device;
}

export function setDialogAnswer(device: FakeDevice, isDenied: boolean): void {
  const { health, screenTime, motion, reminders } = device;
  for (const source of [health, health.wheelchairPermission, screenTime]) {
    source.setRequestResult(isDenied ? 'denied' : 'granted');
  }
  for (const source of [motion, reminders]) {
    source.setRequestResult(isDenied ? 'permanentlyDenied' : 'granted');
  }
}

/** The dialog requests are module state, which outlives a simulated process kill. */
export function cancelAppDialogs(): void {
  appPickerChannel.cancelDialog();
  disclosureChannel.cancelDialog();
}
