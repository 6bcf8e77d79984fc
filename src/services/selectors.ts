import { isPermissionMissing } from '../domain/permissions';
import { MIN_SESSION_MINUTES } from '../domain/session';
import type { AppState } from './appState';

export type StartSessionAction =
  'openActiveSession' | 'openApps' | 'disabledNotAuthorized' | 'disabledNoBalance' | 'openPicker';

/** Decides what Start session does, for the button, the shortcut and the block screen. */
export function selectStartSessionAction(state: AppState): StartSessionAction {
  if (state.activeSession !== null) return 'openActiveSession';
  if (state.selection === null) return 'openApps';
  if (isPermissionMissing(state.permissions.screenTime)) return 'disabledNotAuthorized';
  if (state.selection.isVoided) return 'openApps';
  return state.balanceMinutes < MIN_SESSION_MINUTES ? 'disabledNoBalance' : 'openPicker';
}

export function selectIsAuthorizationLost(state: AppState): boolean {
  return state.selection !== null && isPermissionMissing(state.permissions.screenTime);
}
