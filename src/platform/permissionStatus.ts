import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';

import type { PermissionStatus } from '../domain/permissions';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === ExpoPermissionStatus.GRANTED) return 'granted';
  if (status === ExpoPermissionStatus.UNDETERMINED) return 'notRequested';
  return canAskAgain ? 'denied' : 'permanentlyDenied';
}
