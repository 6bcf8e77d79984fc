import { toAppError } from '../../domain/appError';
import { isPermissionMissing, type PermissionStatus } from '../../domain/permissions';
import { getProtectedTokens } from '../../domain/selection';
import { createDeadline, type ActiveSession, type SessionEndReason } from '../../domain/session';
import { getSelection } from '../../storage/selectionRepository';
import { getActiveSession, updateSessionDeadline } from '../../storage/sessionRepository';
import { hasClockChanged } from '../core/clockChange';
import { getDatabase, updateState, type ServiceContext } from '../core/context';
import { runMutation } from '../core/mutation';
import type { Clock, SqlDatabase } from '../ports';
import { voidRevokedSelection } from './authorization';
import { endSession, getRemainingMs } from './endSession';

function findEndReason(
  session: ActiveSession,
  tokens: string[],
  authorization: PermissionStatus,
  clock: Clock,
): SessionEndReason | null {
  if (getRemainingMs(session, clock) === 0) return 'expired';
  if (isPermissionMissing(authorization)) return 'authorizationLost';
  return tokens.includes(session.appToken) ? null : 'appRemoved';
}

/**
 * Stores the deadline on both clocks again after a reboot or a clock change, so that the next one
 * cannot extend `session`.
 */
function renewDeadline(database: SqlDatabase, session: ActiveSession, clock: Clock): void {
  const monotonicTime = clock.getMonotonicTime();
  const bootInstant = session.deadlineAt - session.deadlineElapsedMs;
  if (session.bootId === monotonicTime.bootId && !hasClockChanged(clock, bootInstant)) return;
  const deadline = createDeadline(getRemainingMs(session, clock), clock.getNow(), monotonicTime);
  updateSessionDeadline(database, session.id, deadline);
}

async function applyProtection(context: ServiceContext): Promise<void> {
  const { screenTime, clock } = context.ports;
  const database = getDatabase(context);
  const authorization = context.store.getState().permissions.screenTime;
  voidRevokedSelection(context);

  const tokens = getProtectedTokens(getSelection(database));
  const session = getActiveSession(database);
  const endReason = session === null ? null : findEndReason(session, tokens, authorization, clock);

  if (session === null || endReason !== null) {
    // The exemption is dropped before the refund, so that no app is unblocked unpaid.
    await screenTime.reblockApp();
    await screenTime.setProtectedApps(tokens);
    if (session !== null && endReason !== null) endSession(context, session, endReason);
    return;
  }

  await screenTime.setProtectedApps(tokens);
  if (authorization === 'granted') {
    await screenTime.scheduleReblock(
      session.appToken,
      clock.getNow() + getRemainingMs(session, clock),
    );
    await screenTime.unblock(session.appToken);
  }
  // Runs last, so that a full disk cannot prevent the native calls.
  renewDeadline(database, session, clock);
}

/** Ends an expired or invalid session and makes the native state equal to the database. Idempotent. */
export function reconcileProtection(context: ServiceContext): Promise<void> {
  return runMutation(context, async () => {
    // Without a readable database the native state is the only record of the blocks.
    if (context.database === null) return;
    try {
      await applyProtection(context);
      updateState(context, { hasProtectionError: false });
    } catch (error) {
      updateState(context, { hasProtectionError: true });
      throw toAppError(error, 'protection_failed');
    }
  });
}
