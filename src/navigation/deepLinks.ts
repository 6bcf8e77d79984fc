import { getProtectedTokens } from '../domain/selection';
import type { AppState } from '../services/appState';
import { selectStartSessionAction } from '../services/selectors';
import type { RootStackParamList, TabParamList } from './types';

const PATH_PATTERN = /^stridejar:\/+([^?#]*?)\/?(?:[?#]|$)/i;
const APP_PARAMETER_PATTERN = /[?&]app=([^&#]+)/;

export type DeepLink =
  { path: 'today' | 'progress' | 'session/active' } | { path: 'session'; appToken: string | null };

export interface LinkDestination {
  tab: keyof TabParamList;
  /** The route that opens above `tab`. */
  sheet?:
    | { name: 'SessionPicker' | 'ActiveSession'; params?: undefined }
    | { name: 'SessionReview'; params: RootStackParamList['SessionReview'] };
}

/** Returns null if the `app` parameter is absent or its percent-encoding is malformed. */
function parseAppToken(url: string): string | null {
  const encodedToken = APP_PARAMETER_PATTERN.exec(url)?.[1];
  try {
    return encodedToken === undefined ? null : decodeURIComponent(encodedToken);
  } catch {
    return null;
  }
}

/** Returns the `today` link for an unknown `url`. */
export function parseDeepLink(url: string): DeepLink {
  const path = PATH_PATTERN.exec(url)?.[1]?.toLowerCase();
  if (path === 'session') return { path, appToken: parseAppToken(url) };
  return { path: path === 'progress' || path === 'session/active' ? path : 'today' };
}

function resolveSessionDestination(appToken: string | null, state: AppState): LinkDestination {
  switch (selectStartSessionAction(state)) {
    case 'openActiveSession':
      return { tab: 'Today', sheet: { name: 'ActiveSession' } };
    case 'openApps':
      return { tab: 'Apps' };
    case 'disabledNotAuthorized':
    case 'disabledNoBalance':
      return { tab: 'Today' };
    case 'openPicker':
      return appToken !== null && getProtectedTokens(state.selection).includes(appToken)
        ? { tab: 'Today', sheet: { name: 'SessionReview', params: { appToken } } }
        : { tab: 'Today', sheet: { name: 'SessionPicker' } };
  }
}

/** Returns null during onboarding, which no link interrupts. */
export function resolveDestination(link: DeepLink, state: AppState): LinkDestination | null {
  if (!state.settings.onboardingDone) return null;
  switch (link.path) {
    case 'today':
      return { tab: 'Today' };
    case 'progress':
      return { tab: 'Progress' };
    case 'session':
      return resolveSessionDestination(link.appToken, state);
    case 'session/active':
      return state.activeSession === null
        ? { tab: 'Today' }
        : { tab: 'Today', sheet: { name: 'ActiveSession' } };
  }
}
