import { AppError, toAppError } from '../../domain/appError';
import { getProtectedTokens } from '../../domain/selection';
import {
  assertBookable,
  createDeadline,
  type ActiveSession,
  type SessionRequest,
} from '../../domain/session';
import { MS_PER_MINUTE } from '../../domain/time';
import { getBalanceMinutes } from '../../storage/balanceRepository';
import { runTransaction } from '../../storage/database';
import { getSelection } from '../../storage/selectionRepository';
import { getActiveSession, insertSession, markSessionEnded } from '../../storage/sessionRepository';
import { attemptTask, getDatabase, type ServiceContext } from '../core/context';
import { runMutation } from '../core/mutation';
import { assertAuthorized, waitForAuthorizationStatus } from './authorization';
import { endSession, getRemainingMs } from './endSession';
import { reconcileProtection } from './reconcileProtection';

/** Checks every precondition and stores the session, which debits the balance. */
function bookSession(
  context: ServiceContext,
  { appToken, minutesBooked }: SessionRequest,
): ActiveSession {
  const { clock, generateId } = context.ports;
  const database = getDatabase(context);
  if (getActiveSession(database) !== null) {
    throw new AppError('session_already_active', 'Another session is active');
  }
  assertAuthorized(context);
  if (!getProtectedTokens(getSelection(database)).includes(appToken)) {
    throw new AppError('app_not_selected', 'appToken is not in the selection');
  }
  assertBookable(minutesBooked, getBalanceMinutes(database));

  const startedAt = clock.getNow();
  const durationMs = minutesBooked * MS_PER_MINUTE;
  const session: ActiveSession = {
    id: generateId(),
    appToken,
    minutesBooked,
    minutesRefunded: 0,
    startedAt,
    endsAt: startedAt + durationMs,
    ...createDeadline(durationMs, startedAt, clock.getMonotonicTime()),
    endedAt: null,
    state: 'active',
  };
  insertSession(database, session);
  return session;
}

async function startSession(context: ServiceContext, request: SessionRequest): Promise<void> {
  const { screenTime } = context.ports;
  const database = getDatabase(context);
  const session = runTransaction(database, () => bookSession(context, request));
  try {
    // In this order, a process kill between the calls leaves the app blocked.
    await screenTime.scheduleReblock(session.appToken, session.endsAt);
    await screenTime.unblock(session.appToken);
  } catch (error) {
    await attemptTask(context, 'reblockApp', screenTime.reblockApp());
    runTransaction(database, () =>
      markSessionEnded(database, session.id, session.startedAt, session.minutesBooked),
    );
    throw toAppError(error, 'session_start_failed');
  }
}

export async function confirmSession(
  context: ServiceContext,
  request: SessionRequest,
): Promise<void> {
  await waitForAuthorizationStatus(context);
  // A clock change or a failure can leave an expired session active, or the blocks out of date.
  const { activeSession, hasProtectionError } = context.store.getState();
  if (activeSession !== null || hasProtectionError) await reconcileProtection(context);
  await runMutation(context, () => startSession(context, request));
  await attemptTask(context, 'openApp', context.ports.screenTime.openApp(request.appToken));
}

export function endSessionEarly(context: ServiceContext): Promise<void> {
  const { screenTime, clock } = context.ports;
  return runMutation(context, async () => {
    const session = getActiveSession(getDatabase(context));
    if (session === null) return;
    try {
      await screenTime.reblockApp();
    } catch (error) {
      throw toAppError(error, 'session_end_failed');
    }
    endSession(context, session, getRemainingMs(session, clock) > 0 ? 'endedEarly' : 'expired');
  });
}
