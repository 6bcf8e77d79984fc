import type { PermissionKind } from '../../domain/permissions';
import type { AppState } from '../../services/appState';
import { useActionRunner } from './useActionRunner';
import { useAppServices } from './useAppServices';
import { useAppState } from './useAppState';
import { useI18n } from './useI18n';

type FixMethod = 'request' | 'openSettings';

interface PermissionFix {
  method: FixMethod;
  label: string;
  onPress: () => void;
}

function selectFixMethod(state: AppState, kind: PermissionKind): FixMethod | null {
  switch (state.permissions[kind]) {
    case 'notRequested':
    case 'denied':
      return 'request';
    case 'permanentlyDenied':
      return 'openSettings';
    case 'granted':
      return kind === 'health' && state.isHealthEmpty ? 'openSettings' : null;
    case 'unknown':
    case 'unavailable':
      return null;
  }
}

/** Returns the action that can grant the permission `kind`, or null if none is needed or exists. */
export function usePermissionFix(kind: PermissionKind): PermissionFix | null {
  const services = useAppServices();
  const { strings } = useI18n();
  const { runAction } = useActionRunner();
  const method = useAppState((state) => selectFixMethod(state, kind));

  if (method === null) return null;
  return method === 'request'
    ? {
        method,
        label: strings.common.retry,
        onPress: () => runAction(() => services.requestPermission(kind)),
      }
    : {
        method,
        label: strings.common.openSettings,
        onPress: () => runAction(() => services.openSystemSettings(kind)),
      };
}
