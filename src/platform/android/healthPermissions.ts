import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { androidModule } from '../../../modules/stridejar-native/src/androidModule';
import type { PermissionStatus } from '../../domain/permissions';

export type CountRecordType = 'Steps' | 'WheelchairPushes';

/** After this many denials Health Connect suppresses its dialog, and has no API that says so. */
const MAX_DENIAL_COUNT = 2;

/** Also initializes the Health Connect client, which every other library call requires. */
export async function getReadPermissionStatus(
  recordType: CountRecordType,
): Promise<PermissionStatus> {
  const isAvailable = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
  if (!isAvailable || !(await initialize())) return 'unavailable';
  if (includesReadPermission(await getGrantedPermissions(), recordType)) return 'granted';

  const denialCount = await androidModule.readHealthDenialCount(recordType);
  if (denialCount === null) return 'notRequested';
  return denialCount < MAX_DENIAL_COUNT ? 'denied' : 'permanentlyDenied';
}

/** Also requests background reads, which the user can decline without affecting the status. */
export async function requestReadPermission(
  recordType: CountRecordType,
): Promise<PermissionStatus> {
  const status = await getReadPermissionStatus(recordType);
  if (status === 'unavailable' || status === 'granted') return status;

  const grantedPermissions = await requestPermission([
    { accessType: 'read', recordType },
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
  ]);
  const isGranted = includesReadPermission(grantedPermissions, recordType);
  const denialCount = (await androidModule.readHealthDenialCount(recordType)) ?? 0;
  await androidModule.writeHealthDenialCount(recordType, isGranted ? 0 : denialCount + 1);
  return getReadPermissionStatus(recordType);
}

function includesReadPermission(
  permissions: { accessType: string; recordType: string }[],
  recordType: CountRecordType,
): boolean {
  return permissions.some(
    (permission) => permission.accessType === 'read' && permission.recordType === recordType,
  );
}
