import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Listener, Unsubscribe } from '../../services/ports';
import { logger } from '../logger';

const TASK_NAME = 'credit-steps';
const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Defines the periodic task, and returns the function that subscribes to its runs. Must be called
 * while the entry point is evaluated, because a background launch mounts no component.
 */
export function defineBackgroundTask(): (listener: Listener) => Unsubscribe {
  const listeners = new Set<Listener>();
  let resolveFirstSubscription: () => void;
  const firstSubscription = new Promise<void>((resolve) => {
    resolveFirstSubscription = resolve;
  });

  defineTask(TASK_NAME, async () => {
    // In a background launch, the task can start before the services have subscribed.
    await firstSubscription;
    await Promise.all([...listeners].map((listener) => listener()));
    return BackgroundTaskResult.Success;
  });

  return (listener) => {
    listeners.add(listener);
    resolveFirstSubscription();
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
      (error: unknown) => logger.warn(`Failed to register the task ${TASK_NAME}`, error),
    );
    return () => {
      listeners.delete(listener);
    };
  };
}
