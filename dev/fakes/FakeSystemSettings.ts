import type { PermissionKind } from '../../src/domain/permissions';

export class FakeSystemSettings {
  /** The permissions whose settings screen the app opened, oldest first. */
  readonly openedPermissions: PermissionKind[] = [];

  open(permission: PermissionKind): void {
    this.openedPermissions.push(permission);
  }
}
