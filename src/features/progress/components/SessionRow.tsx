import type { ReactElement } from 'react';

import { calculateSpentMinutes, type Session } from '../../../domain/session';
import { AppIdentity } from '../../../shared/components/AppIdentity';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePlatformComponents } from '../../../shared/hooks/usePlatformComponents';
import { formatTimeRange } from '../formatTimeRange';
import { Badge } from './Badge';
import { LedgerRow } from './LedgerRow';

export function SessionRow({ session }: { session: Session }): ReactElement {
  const { strings, formatTime } = useI18n();
  const { AppLabel } = usePlatformComponents();
  const { dayDetail } = strings.progress;
  const { appToken, minutesBooked, minutesRefunded } = session;

  return (
    <LedgerRow
      title={
        appToken === null ? (
          <AppIdentity name={dayDetail.restoredApp} iconUri={null} />
        ) : (
          <AppLabel appToken={appToken} />
        )
      }
      balanceChangeMinutes={-calculateSpentMinutes(session)}
      timeLabel={formatTimeRange(session.startedAt, session.endedAt ?? session.endsAt, formatTime)}
    >
      {session.state === 'active' && <Badge icon="play-outline" label={dayDetail.sessionRunning} />}
      {minutesRefunded > 0 && (
        <Badge
          icon="arrow-undo-outline"
          label={dayDetail.sessionRefund(minutesBooked, minutesRefunded)}
        />
      )}
    </LedgerRow>
  );
}
