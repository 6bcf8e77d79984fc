import { getCalendars, getLocales } from 'expo-localization';

import type { PhonePlatform } from '../../src/domain/platform';
import { appPickerChannel, presentAppPicker } from '../../src/features/apps/appPickerRequest';
import {
  disclosureChannel,
  presentAccessibilityDisclosure,
} from '../../src/features/apps/disclosureRequest';
import { createDeviceState, type DeviceState } from '../fakes/deviceState';
import { FakeDevice } from '../fakes/FakeDevice';
import type { PreviewHost } from '../host/previewHost';
import { PREVIEW_APPS } from './previewApps';

export function createNewPhoneState(platform: PhonePlatform, now?: string): DeviceState {
  return createDeviceState({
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
  appPickerChannel.requestStore.getState()?.resolve(null);
  disclosureChannel.requestStore.getState()?.resolve(false);
}
