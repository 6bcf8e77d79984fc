import type { PermissionKind } from '../../domain/permissions';
import { useActionRunner } from './useActionRunner';
import { useAppServices } from './useAppServices';
import { useI18n } from './useI18n';

/** Returns the props of a button that opens the system settings for the permission `kind`. */
export function useSystemSettingsAction(kind: PermissionKind): {
  label: string;
  onPress: () => void;
} {
  const services = useAppServices();
  const { strings } = useI18n();
  const { runAction } = useActionRunner();
  return {
    label: strings.common.openSettings,
    onPress: () => runAction(() => services.openSystemSettings(kind)),
  };
}
