import { AppError } from '../../domain/appError';
import { getProtectedTokens, pickedAppsSchema, type PickedApps } from '../../domain/selection';
import { removesApps } from '../../domain/strictMode';
import { replaceSelection } from '../../storage/selectionRepository';
import type { ChangeOutcome } from '../appServices';
import type { ServiceContext } from '../core/context';
import { commitMutation } from '../core/mutation';
import { confirmRestrictedChange } from '../strictConfirmation';
import { assertAuthorized, waitForAuthorizationStatus } from './authorization';
import { reconcileProtection } from './reconcileProtection';

function assertWithinLimit({ appTokens }: PickedApps, maxAppCount: number): void {
  if (appTokens.length > maxAppCount) {
    throw new AppError(
      'too_many_apps',
      `appCount (${appTokens.length}) exceeds maxAppCount (${maxAppCount})`,
      { excess: { count: appTokens.length, limit: maxAppCount } },
    );
  }
}

export async function editSelection(context: ServiceContext): Promise<ChangeOutcome> {
  const { ports, store, resetCount } = context;
  await waitForAuthorizationStatus(context);
  assertAuthorized(context);

  const { selection } = store.getState();
  const pickerResult = await ports.screenTime.pickApps(selection?.isVoided ? null : selection);
  if (pickerResult === null) return 'cancelled';
  const pickedApps = pickedAppsSchema.parse(pickerResult);
  assertWithinLimit(pickedApps, ports.screenTime.maxAppCount);

  const isRemoval = removesApps(pickedApps.appTokens, getProtectedTokens(selection));
  if (isRemoval && !(await confirmRestrictedChange(context, 'removeApps'))) return 'cancelled';

  const outcome = await commitMutation(context, (database): ChangeOutcome => {
    if (resetCount !== context.resetCount) return 'cancelled';
    assertAuthorized(context);
    replaceSelection(database, pickedApps, ports.clock.getNow());
    return 'applied';
  });
  await reconcileProtection(context);
  return outcome;
}
