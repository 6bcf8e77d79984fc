import type { ReactElement } from 'react';

import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useStepRefresh } from '../hooks/useStepRefresh';
import { InlineButton } from './InlineButton';

/** Shows the time of the last refresh. A press is the accessible equivalent of pull to refresh. */
export function RefreshButton(): ReactElement {
  const { strings, formatDateTime, formatTime } = useI18n();
  const { refreshSteps, isRefreshing } = useStepRefresh();
  const lastRefreshAt = useAppState((state) => state.lastRefreshAt);
  const todayStartAt = useAppState((state) => state.today.startAt);
  const { refresh } = strings.today;

  function getLabel(): string {
    if (isRefreshing) return refresh.running;
    if (lastRefreshAt === null) return refresh.never;
    const formatInstant = lastRefreshAt >= todayStartAt ? formatTime : formatDateTime;
    return refresh.updatedAt(formatInstant(lastRefreshAt));
  }

  return (
    <InlineButton
      icon="refresh-outline"
      label={getLabel()}
      accessibilityHint={refresh.hint}
      onPress={refreshSteps}
    />
  );
}
