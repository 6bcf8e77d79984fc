import { AppError } from '../../domain/appError';
import { isPermissionMissing } from '../../domain/permissions';
import { markSelectionVoided } from '../../storage/selectionRepository';
import { attemptTask, getDatabase, type ServiceContext } from '../core/context';
import { applyTimeout } from '../core/timeout';

const AUTHORIZATION_TIMEOUT_MS = 3000;

/** Resolves when the authorization status is known, or after 3 s. */
export async function waitForAuthorizationStatus(context: ServiceContext): Promise<void> {
  const { store, ports } = context;
  if (store.getState().permissions.screenTime !== 'unknown') return;

  const statusChange = new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(({ permissions }) => {
      if (permissions.screenTime === 'unknown') return;
      unsubscribe();
      resolve();
    });
  });
  await attemptTask(
    context,
    'waitForAuthorizationStatus',
    applyTimeout(ports.clock, AUTHORIZATION_TIMEOUT_MS, statusChange),
  );
}

export function assertAuthorized({ store }: ServiceContext): void {
  const status = store.getState().permissions.screenTime;
  if (status !== 'granted') {
    throw new AppError('not_authorized', `The authorization status is ${status}, not granted`);
  }
}

/** Marks the selection as voided if a revocation has voided its tokens. Must run on the serial queue. */
export function voidRevokedSelection(context: ServiceContext): void {
  const status = context.store.getState().permissions.screenTime;
  if (isPermissionMissing(status) && context.ports.screenTime.revocationVoidsTokens) {
    markSelectionVoided(getDatabase(context));
  }
}
