import type { PermissionStatus } from '../../src/domain/permissions';
import type { DevicePermission, DeviceState } from './deviceState';

/** One system permission, and the user who answers its dialog. */
export class FakePermissionSource {
  private requestResult: PermissionStatus = 'granted';

  constructor(
    protected readonly state: DeviceState,
    private readonly permission: DevicePermission,
  ) {}

  get isGranted(): boolean {
    return this.state.permissions[this.permission] === 'granted';
  }

  /** Changes the permission as the system settings would. The app is not notified. */
  setPermissionStatus(status: PermissionStatus): void {
    this.state.permissions[this.permission] = status;
  }

  /** Sets the user's answer to all later permission dialogs. The default is `granted`. */
  setRequestResult(status: PermissionStatus): void {
    this.requestResult = status;
  }

  getPermissionStatus(): PermissionStatus {
    const status = this.state.permissions[this.permission];
    const isDenied = status === 'denied' || status === 'permanentlyDenied';
    const isHealthRead = this.permission === 'health' || this.permission === 'wheelchair';
    // HealthKit hides the denial of a read permission, and shows its dialog only once.
    return isDenied && isHealthRead && this.state.platform === 'ios' ? 'granted' : status;
  }

  requestPermission(): PermissionStatus {
    const status = this.getPermissionStatus();
    if (status === 'notRequested' || status === 'denied') {
      this.setPermissionStatus(this.requestResult);
    }
    return this.getPermissionStatus();
  }
}
