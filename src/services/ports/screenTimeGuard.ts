import type { PermissionStatus } from '../../domain/permissions';
import type { PickedApps } from '../../domain/selection';
import type { EpochMs } from '../../domain/time';
import type { Listener, Unsubscribe } from './common';

/** The text of the iOS shield and of the Android block screen. */
export interface BlockScreenContent {
  title: string;
  /** The balance or, at 0, the steps to the next credit. */
  message: string;
  /** Replaces `message` from `dayEndAt`, when the uncredited steps restart at 0. */
  messageAfterDayEnd: string;
  dayEndAt: EpochMs;
  /** Labels the button that opens `stridejar://session?app=<percent-encoded token>`. */
  openButton: string;
  closeButton: string;
  /** Shown below iOS 26.5 without notification permission, where no button can open the app. */
  openManuallyHint: string;
  /** The notification that opens the app below iOS 26.5. */
  notificationTitle: string;
  notificationBody: string;
}

/**
 * Blocks apps. Its state is the protected tokens and at most one exemption with a deadline, and
 * outlives the process. `pickApps`, `scheduleReblock` and `unblock` need authorization; the other
 * members work in every authorization status.
 */
export interface ScreenTimeGuard {
  /** `Infinity` where the platform has no limit. */
  maxAppCount: number;
  revocationVoidsTokens: boolean;
  /** Asks the user for authorization, and returns the resulting status. */
  authorize: () => Promise<PermissionStatus>;
  /** Is `unknown` at each launch, for at most 3 s in the foreground. */
  getAuthorizationStatus: () => Promise<PermissionStatus>;
  subscribeToAuthorization: (listener: Listener<[status: PermissionStatus]>) => Unsubscribe;
  /** Presents the app picker, and returns null on Cancel. Blocks nothing. */
  pickApps: (currentSelection: PickedApps | null) => Promise<PickedApps | null>;
  /**
   * Replaces the protected tokens, and keeps the exemption if its token is among them. Rejects
   * above `maxAppCount`.
   */
  setProtectedApps: (tokens: string[]) => Promise<void>;
  /**
   * Schedules the block of `token` for `endsAt` and replaces any earlier schedule. Unblocks
   * nothing, but a `token` that is already unblocked stays so until the new `endsAt`.
   */
  scheduleReblock: (token: string, endsAt: EpochMs) => Promise<void>;
  /** Rejects unless a future re-block is scheduled for `token`. */
  unblock: (token: string) => Promise<void>;
  /** Drops the exemption, if any, and cancels its schedule. */
  reblockApp: () => Promise<void>;
  /** Removes all blocks, the exemption and its schedule. */
  clearAll: () => Promise<void>;
  /** Brings the app to the foreground. Has no effect on iOS, where a token cannot be launched. */
  openApp: (token: string) => Promise<void>;
  setBlockScreenContent: (content: BlockScreenContent) => Promise<void>;
}
