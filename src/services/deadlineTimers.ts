import { attemptTask, type ServiceContext } from './core/context';
import type { Unsubscribe } from './ports';
import { getRemainingMs } from './protection/endSession';
import { reconcileProtection } from './protection/reconcileProtection';
import { syncSteps } from './steps/stepSync';

/**
 * Runs `task` once when `getDelayMs` reaches 0 in the foreground. `getDelayMs` returns null while
 * there is no deadline. The timer restarts on each state change, since the clock may have moved.
 */
function runAtDeadline(
  context: ServiceContext,
  getDelayMs: () => number | null,
  task: () => Promise<unknown>,
): void {
  let cancelTimer: Unsubscribe | undefined;
  // Prevents a task that keeps failing from being retried in a loop.
  let hasRun = false;

  function restartTimer(): void {
    cancelTimer?.();
    const delayMs = context.store.getState().isForeground ? getDelayMs() : null;
    if (delayMs !== 0) hasRun = false;
    if (delayMs !== null && !hasRun) {
      cancelTimer = context.ports.clock.setTimer(delayMs, handleTimer);
    }
  }

  async function handleTimer(): Promise<void> {
    if (getDelayMs() !== 0) {
      restartTimer();
      return;
    }
    hasRun = true;
    await attemptTask(context, 'The deadline task', task());
  }

  context.store.subscribe(restartTimer);
}

/** Ends the session at its deadline and starts the next day at midnight, in the foreground. */
export function watchDeadlines(context: ServiceContext): void {
  const { clock } = context.ports;

  function getSessionDelayMs(): number | null {
    const { activeSession } = context.store.getState();
    return activeSession === null ? null : getRemainingMs(activeSession, clock);
  }

  function getDayEndDelayMs(): number {
    return Math.max(0, context.store.getState().today.endAt - clock.getNow());
  }

  runAtDeadline(context, getSessionDelayMs, () => reconcileProtection(context));
  runAtDeadline(context, getDayEndDelayMs, () => syncSteps(context, 'recent'));
}
