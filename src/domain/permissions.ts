export type PermissionKind = 'health' | 'motion' | 'screenTime' | 'notifications';

/**
 * - `unknown`: the platform has not answered yet. It never counts as a refusal.
 * - `denied`: refused or revoked, and a new request can still succeed.
 * - `permanentlyDenied`: only the system settings can grant it.
 * - `unavailable`: the device lacks the sensor or the health store.
 */
export type PermissionStatus =
  'unknown' | 'notRequested' | 'granted' | 'denied' | 'permanentlyDenied' | 'unavailable';

export function isPermissionMissing(status: PermissionStatus): boolean {
  return status !== 'granted' && status !== 'unknown';
}
