import type { ReactElement } from 'react';

import type { CreditGroup } from '../../../domain/dayDetail';
import { AppText } from '../../../shared/components/AppText';
import { useI18n } from '../../../shared/hooks/useI18n';
import { formatTimeRange } from '../formatTimeRange';
import { Badge } from './Badge';
import { LedgerRow } from './LedgerRow';

export function CreditRow({ group }: { group: CreditGroup }): ReactElement {
  const { strings, formatTime, formatDateTime } = useI18n();
  const timeLabel = group.isLate
    ? formatDateTime(group.lastCreatedAt)
    : formatTimeRange(group.firstCreatedAt, group.lastCreatedAt, formatTime);

  return (
    <LedgerRow
      title={<AppText variant="bodyStrong">{strings.units.steps(group.steps)}</AppText>}
      balanceChangeMinutes={group.minutes}
      timeLabel={timeLabel}
    >
      {group.isLate && <Badge icon="sync-outline" label={strings.progress.dayDetail.lateCredit} />}
    </LedgerRow>
  );
}
