import type { PermissionKind } from '../domain/permissions';
import type { IconName } from './components/Icon';

export const PERMISSION_ICONS: Record<PermissionKind, IconName> = {
  health: 'heart-outline',
  motion: 'walk-outline',
  screenTime: 'shield-checkmark-outline',
  notifications: 'notifications-outline',
};
