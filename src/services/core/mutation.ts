import { runTransaction } from '../../storage/database';
import type { SqlDatabase } from '../ports';
import { getDatabase, type ServiceContext } from './context';
import { publishState } from './publishState';

/**
 * Runs `task` on the serial queue, then updates the store and the native surfaces. `task` must not
 * wait for a sensor, a dialog or another mutation.
 */
export async function runMutation<Result>(
  context: ServiceContext,
  task: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await context.enqueue(async () => {
      try {
        return await task();
      } finally {
        publishState(context);
      }
    });
  } finally {
    await context.surfaceSync.writeChangedSurfaces();
  }
}

/** Runs a mutation that consists of one transaction. */
export function commitMutation<Result>(
  context: ServiceContext,
  task: (database: SqlDatabase) => Result,
): Promise<Result> {
  return runMutation(context, () => {
    const database = getDatabase(context);
    return runTransaction(database, () => task(database));
  });
}
