import { AppError } from './appError';
import { MS_PER_MINUTE, type EpochMs, type MonotonicTime } from './time';

export const MIN_SESSION_MINUTES = 1;
export const MAX_SESSION_MINUTES = 120;
const FIRST_SESSION_MINUTES = 15;

/** A confirmed session. The states `reviewing` and `cancelled` cost nothing and are not stored. */
export interface Session {
  id: string;
  /** Null for a session restored from a backup, which holds no tokens. */
  appToken: string | null;
  minutesBooked: number;
  startedAt: EpochMs;
  endsAt: EpochMs;
  endedAt: EpochMs | null;
  minutesRefunded: number;
  state: 'active' | 'ended';
}

/** The end of a session on both clocks. */
export interface SessionDeadline {
  /** Equals `endsAt` until the wall clock is changed. */
  deadlineAt: EpochMs;
  /** On the monotonic clock of the boot `bootId`. */
  deadlineElapsedMs: number;
  bootId: string;
}

export interface ActiveSession extends Session, SessionDeadline {
  appToken: string;
}

export interface SessionRequest {
  appToken: string;
  minutesBooked: number;
}

export type SessionEndReason = 'expired' | 'endedEarly' | 'appRemoved' | 'authorizationLost';

export function getMaxSessionMinutes(balanceMinutes: number): number {
  return Math.min(MAX_SESSION_MINUTES, balanceMinutes);
}

/** Returns the duration that Session Review starts with: the last one, within the balance. */
export function getDefaultSessionMinutes(
  lastMinutesBooked: number | null,
  balanceMinutes: number,
): number {
  const minutes = lastMinutesBooked ?? FIRST_SESSION_MINUTES;
  return Math.max(MIN_SESSION_MINUTES, Math.min(minutes, getMaxSessionMinutes(balanceMinutes)));
}

export function assertBookable(minutesBooked: number, balanceMinutes: number): void {
  if (
    !Number.isInteger(minutesBooked) ||
    minutesBooked < MIN_SESSION_MINUTES ||
    minutesBooked > MAX_SESSION_MINUTES
  ) {
    throw new AppError(
      'invalid_duration',
      `minutesBooked (${minutesBooked}) is not an integer in ${MIN_SESSION_MINUTES}…${MAX_SESSION_MINUTES}`,
    );
  }
  if (minutesBooked > balanceMinutes) {
    throw new AppError(
      'insufficient_balance',
      `minutesBooked (${minutesBooked}) exceeds balanceMinutes (${balanceMinutes})`,
    );
  }
}

export function createDeadline(
  remainingMs: number,
  now: EpochMs,
  { elapsedMs, bootId }: MonotonicTime,
): SessionDeadline {
  return { deadlineAt: now + remainingMs, deadlineElapsedMs: elapsedMs + remainingMs, bootId };
}

/**
 * Returns the time left, clamped to 0…the booked duration. The smaller of the wall-clock and the
 * monotonic value applies, so setting the clock back extends nothing. After a reboot only the
 * wall-clock value exists.
 */
export function calculateRemainingMs(
  session: ActiveSession,
  now: EpochMs,
  monotonicTime: MonotonicTime,
): number {
  const monotonicRemainingMs =
    monotonicTime.bootId === session.bootId
      ? session.deadlineElapsedMs - monotonicTime.elapsedMs
      : Infinity;
  const bookedMs = session.minutesBooked * MS_PER_MINUTE;
  return Math.max(0, Math.min(session.deadlineAt - now, monotonicRemainingMs, bookedMs));
}

/** Returns the whole minutes in `remainingMs`, a result of `calculateRemainingMs`. */
export function calculateRefundMinutes(remainingMs: number): number {
  return Math.floor(remainingMs / MS_PER_MINUTE);
}

export function calculateSpentMinutes(
  session: Pick<Session, 'minutesBooked' | 'minutesRefunded'>,
): number {
  return session.minutesBooked - session.minutesRefunded;
}
