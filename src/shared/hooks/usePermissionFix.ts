import type { PermissionKind } from '../../domain/permissions';
import type { PhonePlatform } from '../../domain/platform';
import type { AppState } from '../../services/appState';
import { useActionRunner } from './useActionRunner';
import { useAppServices } from './useAppServices';
import { useAppState } from './useAppState';
import { useI18n } from './useI18n';
import { useSystemSettingsAction } from './useSystemSettingsAction';

type FixMethod = 'request' | 'openSettings' | 'install';

interface PermissionFix {
  method: FixMethod;
  label: string;
  onPress: () => void;
}

function selectFixMethod(
  state: AppState,
  kind: PermissionKind,
  platform: PhonePlatform,
): FixMethod | null {
  switch (state.permissions[kind]) {
    case 'notRequested':
    case 'denied':
      return 'request';
    case 'permanentlyDenied':
      return 'openSettings';
    case 'granted':
      return kind === 'health' && state.isHealthEmpty ? 'openSettings' : null;
    case 'unavailable':
      return kind === 'health' && platform === 'android' ? 'install' : null;
    case 'unknown':
      return null;
  }
}

/** Returns the action that can grant the permission `kind`, or null if none is needed or exists. */
export function usePermissionFix(kind: PermissionKind): PermissionFix | null {
  const services = useAppServices();
  const { strings } = useI18n();
  const { runAction } = useActionRunner();
  const settingsAction = useSystemSettingsAction(kind);
  const method = useAppState((state) => selectFixMethod(state, kind, services.appInfo.platform));

  switch (method) {
    case 'request':
      return {
        method,
        label: strings.common.retry,
        onPress: () => runAction(() => services.requestPermission(kind)),
      };
    case 'openSettings':
      return { method, ...settingsAction };
    case 'install':
      // `openSystemSettings` opens the store page while Health Connect is missing or outdated.
      return {
        method,
        label: strings.permissions.installHealthConnect,
        onPress: settingsAction.onPress,
      };
    case null:
      return null;
  }
}
