import type { ReactElement } from 'react';

import { selectIsAuthorizationLost } from '../../../services/selectors';
import { StatusLabel } from '../../../shared/components/StatusLabel';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';

/** Renders nothing after a failure to apply the blocks, when the status is unknown. */
export function BlockStatus({ appToken }: { appToken: string }): ReactElement | null {
  const { status } = useI18n().strings.apps;
  const isAuthorizationLost = useAppState(selectIsAuthorizationLost);
  const hasProtectionError = useAppState((state) => state.hasProtectionError);
  const isInSession = useAppState((state) => state.activeSession?.appToken === appToken);

  if (isAuthorizationLost) {
    return <StatusLabel icon="lock-open-outline" color="warning" label={status.notBlocked} />;
  }
  if (hasProtectionError) return null;
  return isInSession ? (
    <StatusLabel icon="timer-outline" color="accent" label={status.inSession} />
  ) : (
    <StatusLabel icon="lock-closed-outline" color="textSecondary" label={status.blocked} />
  );
}
