import { attemptTask, updateState, type ServiceContext } from './core/context';
import { connectDatabase } from './core/publishState';
import { watchDeadlines } from './deadlineTimers';
import { refreshPermissions, setPermissionStatus } from './permissions';
import { reconcileProtection } from './protection/reconcileProtection';
import { watchLiveSteps } from './steps/liveSteps';
import { syncSteps } from './steps/stepSync';
import { cancelConfirmation } from './strictConfirmation';

/** Updates the permissions, the blocks and the steps after time without updates. Never rejects. */
export async function syncWithDevice(context: ServiceContext): Promise<void> {
  connectDatabase(context);
  await refreshPermissions(context);
  if (context.database === null) return;
  await attemptTask(context, 'reconcileProtection', reconcileProtection(context));
  await attemptTask(context, 'syncSteps', syncSteps(context, 'recent'));
}

async function handleForegroundChange(
  context: ServiceContext,
  isForeground: boolean,
): Promise<void> {
  updateState(context, { isForeground });
  if (!isForeground) {
    cancelConfirmation(context);
    return;
  }
  context.surfaceSync.invalidateSurfaces();
  await syncWithDevice(context);
}

/** Subscribes before its first await, since a background delivery can be what launched the process. */
export function startServices(context: ServiceContext): Promise<void> {
  const { health, lifecycle, screenTime } = context.ports;
  watchLiveSteps(context);
  watchDeadlines(context);
  health.subscribe(() => syncWithDevice(context));
  lifecycle.subscribe((isForeground) => handleForegroundChange(context, isForeground));
  screenTime.subscribeToAuthorization(async (status) => {
    setPermissionStatus(context, 'screenTime', status);
    await attemptTask(context, 'reconcileProtection', reconcileProtection(context));
  });
  return syncWithDevice(context);
}
