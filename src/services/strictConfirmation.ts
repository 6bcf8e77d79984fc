import { AppError } from '../domain/appError';
import { CONFIRMATION_DELAY_MS, type RestrictedChange } from '../domain/strictMode';
import { updateState, type ServiceContext } from './core/context';

function settleConfirmation(context: ServiceContext, isApproved: boolean): void {
  context.resolveConfirmation?.(isApproved);
  context.resolveConfirmation = null;
  updateState(context, { pendingConfirmation: null });
}

export function cancelConfirmation(context: ServiceContext): void {
  settleConfirmation(context, false);
}

/** Returns whether `change` may proceed: at once outside strict mode, otherwise when approved. */
export function confirmRestrictedChange(
  context: ServiceContext,
  change: RestrictedChange,
): Promise<boolean> {
  const { databaseStatus, settings } = context.store.getState();
  // A restored backup can turn strict mode on before onboarding has ended.
  const isStrict = databaseStatus === 'ready' && settings.strictModeOn && settings.onboardingDone;
  if (!isStrict) return Promise.resolve(true);

  cancelConfirmation(context);
  const enabledAtElapsedMs =
    context.ports.clock.getMonotonicTime().elapsedMs + CONFIRMATION_DELAY_MS;
  return new Promise((resolve) => {
    context.resolveConfirmation = resolve;
    updateState(context, { pendingConfirmation: { change, enabledAtElapsedMs } });
  });
}

export function getConfirmationRemainingMs({ store, ports }: ServiceContext): number {
  const { pendingConfirmation } = store.getState();
  if (pendingConfirmation === null) return 0;
  return Math.max(
    0,
    pendingConfirmation.enabledAtElapsedMs - ports.clock.getMonotonicTime().elapsedMs,
  );
}

export function approveConfirmation(context: ServiceContext): void {
  const remainingMs = getConfirmationRemainingMs(context);
  if (remainingMs > 0) {
    throw new AppError('confirmation_too_early', `remainingMs (${remainingMs}) is above 0`);
  }
  settleConfirmation(context, true);
}
