import type { PermissionKind, PermissionStatus } from '../domain/permissions';
import { attemptTask, updateState, type ServiceContext } from './core/context';
import { runMutation } from './core/mutation';
import type { PermissionSource, Ports } from './ports';
import { voidRevokedSelection } from './protection/authorization';
import { reconcileProtection } from './protection/reconcileProtection';
import { syncSteps } from './steps/stepSync';

const PERMISSION_KINDS: PermissionKind[] = ['health', 'motion', 'screenTime', 'notifications'];

function getPermissionSource(ports: Ports, kind: PermissionKind): PermissionSource {
  switch (kind) {
    case 'health':
    case 'motion':
      return ports[kind];
    case 'notifications':
      return ports.reminders;
    case 'screenTime':
      return {
        getPermissionStatus: ports.screenTime.getAuthorizationStatus,
        requestPermission: ports.screenTime.authorize,
      };
  }
}

export function setPermissionStatus(
  context: ServiceContext,
  kind: PermissionKind,
  status: PermissionStatus,
): void {
  const state = context.store.getState();
  const permissions = { ...state.permissions, [kind]: status };
  const isHealthEmpty = state.isHealthEmpty && permissions.health === 'granted';
  updateState(context, { permissions, isHealthEmpty });
}

async function readPermissionStatus(context: ServiceContext, kind: PermissionKind): Promise<void> {
  const previousStatus = context.store.getState().permissions[kind];
  const status = await getPermissionSource(context.ports, kind).getPermissionStatus();
  // A change event can deliver a newer status before this reply arrives.
  const isStale = context.store.getState().permissions[kind] !== previousStatus;
  if (status !== 'unknown' && !isStale) setPermissionStatus(context, kind, status);
}

/** Reads the status of every permission. A failed read keeps the previous status. */
export async function refreshPermissions(context: ServiceContext): Promise<void> {
  await Promise.all(
    PERMISSION_KINDS.map((kind) =>
      attemptTask(context, `Reading the ${kind} permission`, readPermissionStatus(context, kind)),
    ),
  );
}

export async function requestPermission(
  context: ServiceContext,
  kind: PermissionKind,
): Promise<PermissionStatus> {
  // After a new grant, a revocation that was not stored can no longer be detected.
  if (kind === 'screenTime') await runMutation(context, () => voidRevokedSelection(context));
  const status = await getPermissionSource(context.ports, kind).requestPermission();
  setPermissionStatus(context, kind, status);

  if (kind === 'screenTime') await reconcileProtection(context);
  else if (kind === 'notifications') await context.surfaceSync.writeChangedSurfaces();
  else if (status === 'granted') await syncSteps(context, 'full');
  return status;
}
