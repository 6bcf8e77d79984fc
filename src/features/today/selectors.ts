import { isPermissionMissing } from '../../domain/permissions';
import type { AppState } from '../../services/appState';

export function selectHasStepSource({ permissions }: AppState): boolean {
  return !isPermissionMissing(permissions.health) || !isPermissionMissing(permissions.motion);
}
