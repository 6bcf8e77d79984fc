import { isHealthDataAvailable, requestAuthorization } from '@kingstinct/react-native-healthkit';

import type { PermissionStatus } from '../../domain/permissions';
import type { HealthSource } from '../../services/ports';
import { createHealthObserver } from './healthObserver';
import {
  getReadPermissionStatus,
  PUSH_COUNT,
  readTotals,
  STEP_COUNT,
  type QuantityType,
} from './healthQueries';

export function createHealthSource(): HealthSource {
  const observer = createHealthObserver();

  async function requestReadPermission(type: QuantityType): Promise<PermissionStatus> {
    if (!isHealthDataAvailable()) return 'unavailable';
    await requestAuthorization({ toRead: [type] });
    observer.restartQueries();
    return getReadPermissionStatus(type);
  }

  return {
    getPermissionStatus: () => {
      // The services read the status on every foreground.
      observer.retryFailedStart();
      return getReadPermissionStatus(STEP_COUNT);
    },
    requestPermission: () => requestReadPermission(STEP_COUNT),
    requestWheelchairPermission: () => requestReadPermission(PUSH_COUNT),
    readSteps: (dayIntervals) => readTotals(STEP_COUNT, dayIntervals),
    readWheelchairPushes: (dayIntervals) => readTotals(PUSH_COUNT, dayIntervals),
    subscribe: observer.subscribe,
  };
}
