import {
  configureBackgroundTypes,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';

import type { Listener, Unsubscribe } from '../../services/ports';
import { logger } from '../logger';
import { serializeCalls } from '../serializeCalls';
import {
  getReadPermissionStatus,
  PUSH_COUNT,
  STEP_COUNT,
  type QuantityType,
} from './healthQueries';

interface HealthObserver {
  subscribe: (listener: Listener) => Unsubscribe;
  /** Observes every type to which access has been requested. Logs a failure. */
  restartQueries: () => void;
  /** Calls `restartQueries` if its last call failed. */
  retryFailedStart: () => void;
}

async function listRequestedTypes(): Promise<QuantityType[]> {
  const types: QuantityType[] = [STEP_COUNT, PUSH_COUNT];
  const statuses = await Promise.all(types.map(getReadPermissionStatus));
  return types.filter((_, index) => statuses[index] === 'granted');
}

export function createHealthObserver(): HealthObserver {
  const listeners = new Set<Listener>();
  let subscriptions: { remove: () => void }[] = [];
  let hasStartFailed = false;

  function handleChange({ errorMessage }: { errorMessage?: string }): void {
    if (errorMessage) logger.warn('HealthKit observer query failed', errorMessage);
    else listeners.forEach((listener) => void listener());
  }

  const replaceSubscriptions = serializeCalls(async () => {
    const types = await listRequestedTypes();
    if (types.length === 0) return;
    // Configuring drops the library's callbacks, and removing an old subscription drops the
    // callback of its type, so the new subscriptions come last.
    await configureBackgroundTypes(types, UpdateFrequency.hourly);
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = types.map((type) => subscribeToChanges(type, handleChange));
  });

  function restartQueries(): void {
    hasStartFailed = false;
    replaceSubscriptions().catch((error: unknown) => {
      hasStartFailed = true;
      logger.warn('Starting the HealthKit observer queries failed', error);
    });
  }

  return {
    restartQueries,
    retryFailedStart: () => {
      if (hasStartFailed) restartQueries();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      restartQueries();
      return () => listeners.delete(listener);
    },
  };
}
