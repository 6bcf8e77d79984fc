import { toAppError } from '../domain/appError';
import { deleteAllRecords, runTransaction } from '../storage/database';
import type { ChangeOutcome } from './appServices';
import { updateState, type ServiceContext } from './core/context';
import { runMutation } from './core/mutation';
import { connectDatabase } from './core/publishState';
import { confirmRestrictedChange } from './strictConfirmation';

function deleteRecords(context: ServiceContext): void {
  const { database } = context;
  if (database === null) {
    context.ports.deleteDatabase();
    connectDatabase(context);
  } else {
    runTransaction(database, () => deleteAllRecords(database));
  }
}

export async function resetAllData(context: ServiceContext): Promise<ChangeOutcome> {
  if (!(await confirmRestrictedChange(context, 'reset'))) return 'cancelled';

  await runMutation(context, async () => {
    // The blocks are cleared first: without the records, no screen would show that they remain.
    try {
      await context.ports.files.deleteSharedFiles();
      await context.ports.screenTime.clearAll();
    } catch (error) {
      throw toAppError(error, 'reset_failed');
    }
    context.surfaceSync.invalidateSurfaces();
    deleteRecords(context);
    context.resetCount += 1;
    context.lastFullReadDate = null;
    updateState(context, { isHealthEmpty: false, hasProtectionError: false });
  });
  return 'applied';
}
