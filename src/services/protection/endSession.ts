import {
  calculateRefundMinutes,
  calculateRemainingMs,
  type ActiveSession,
  type SessionEndReason,
} from '../../domain/session';
import { runTransaction } from '../../storage/database';
import { markSessionEnded } from '../../storage/sessionRepository';
import { emitEvent, getDatabase, type ServiceContext } from '../core/context';
import type { Clock } from '../ports';

export function getRemainingMs(session: ActiveSession | null, clock: Clock): number {
  return session === null
    ? 0
    : calculateRemainingMs(session, clock.getNow(), clock.getMonotonicTime());
}

/** Ends `session` and refunds its remaining whole minutes. Must run on the serial queue. */
export function endSession(
  context: ServiceContext,
  session: ActiveSession,
  reason: SessionEndReason,
): void {
  const database = getDatabase(context);
  const remainingMs = getRemainingMs(session, context.ports.clock);
  const minutesRefunded = calculateRefundMinutes(remainingMs);
  // Unlike the current time, this stays within the session after a late launch or a clock change.
  const endedAt = session.endsAt - remainingMs;
  runTransaction(database, () => markSessionEnded(database, session.id, endedAt, minutesRefunded));
  emitEvent(context, { type: 'sessionEnded', reason, minutesRefunded });
}
