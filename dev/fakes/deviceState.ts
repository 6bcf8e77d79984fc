import type { PermissionKind, PermissionStatus } from '../../src/domain/permissions';
import type { PhonePlatform } from '../../src/domain/platform';
import type { EpochMs } from '../../src/domain/time';
import type { DeviceLocale } from '../../src/i18n/locale';
import type {
  BlockScreenContent,
  CountdownContent,
  Reminder,
  WidgetSnapshot,
} from '../../src/services/ports';
import type { StepSample } from './stepSamples';

export type DevicePermission = PermissionKind | 'wheelchair';

export interface ReblockSchedule {
  token: string;
  endsAt: EpochMs;
  endsAtElapsedMs: number;
  bootId: string;
  isUnblocked: boolean;
}

/** Everything outside the database that outlives the app's process. Serializable as JSON. */
export interface DeviceState {
  platform: PhonePlatform;
  locale: DeviceLocale;
  now: EpochMs;
  timeZone: string;
  elapsedMs: number;
  bootCount: number;
  /** The user's choices. A port can report another status, as iOS does for health. */
  permissions: Record<DevicePermission, PermissionStatus>;
  healthSamples: StepSample[];
  wheelchairSamples: StepSample[];
  motionSamples: StepSample[];
  protectedTokens: string[];
  reblockSchedule: ReblockSchedule | null;
  blockScreenContent: BlockScreenContent | null;
  widgetSnapshot: WidgetSnapshot | null;
  countdownContent: CountdownContent | null;
  reminders: Reminder[];
}

export interface DeviceStateOptions {
  /** An ISO 8601 string with an offset, or epoch milliseconds. */
  now?: string | EpochMs;
  timeZone?: string;
  platform?: PhonePlatform;
  /** Omitted permissions are granted, except `wheelchair`, which is granted on request. */
  permissions?: Partial<DeviceState['permissions']>;
  locale?: Partial<DeviceLocale>;
}

export function parseInstant(instant: string | EpochMs): EpochMs {
  const epochMs = typeof instant === 'string' ? Date.parse(instant) : instant;
  if (!Number.isFinite(epochMs)) throw new RangeError(`instant (${instant}) is not a valid time`);
  return epochMs;
}

export function createDeviceState({
  now = '2027-01-07T08:00:00-05:00',
  timeZone = 'America/New_York',
  platform = 'ios',
  permissions,
  locale,
}: DeviceStateOptions): DeviceState {
  return {
    platform,
    locale: { languageCodes: ['en'], regionCode: 'US', uses24HourClock: null, ...locale },
    now: parseInstant(now),
    timeZone,
    elapsedMs: 0,
    bootCount: 1,
    permissions: {
      health: 'granted',
      motion: 'granted',
      screenTime: 'granted',
      notifications: 'granted',
      wheelchair: 'notRequested',
      ...permissions,
    },
    healthSamples: [],
    wheelchairSamples: [],
    motionSamples: [],
    protectedTokens: [],
    reblockSchedule: null,
    blockScreenContent: null,
    widgetSnapshot: null,
    countdownContent: null,
    reminders: [],
  };
}
