import type { PermissionStatus } from '../../domain/permissions';

export type Unsubscribe = () => void;

/** A callback from a port into the services. Its promise resolves after the work and never rejects. */
export type Listener<Arguments extends unknown[] = []> = (...values: Arguments) => Promise<void>;

export interface PermissionSource {
  /** Never shows a dialog. */
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Shows the system dialog where it can still appear, and returns the resulting status. */
  requestPermission: () => Promise<PermissionStatus>;
}
