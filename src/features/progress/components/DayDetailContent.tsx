import type { ReactElement } from 'react';

import type { DayDetail } from '../../../domain/dayDetail';
import { EmptyState } from '../../../shared/components/EmptyState';
import { StatTile, StatTileGrid } from '../../../shared/components/StatTile';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { CreditRow } from './CreditRow';
import { DayStepsCard } from './DayStepsCard';
import { RowSection } from './RowSection';
import { SessionRow } from './SessionRow';

export function DayDetailContent({ detail }: { detail: DayDetail | null }): ReactElement {
  const { strings, formatNumber } = useI18n();
  const { dayDetail, minutesEarned, minutesSpent } = strings.progress;
  const todayDate = useAppState((state) => state.today.date);

  if (detail === null) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={dayDetail.untrackedTitle}
        message={dayDetail.untrackedBody}
      />
    );
  }

  const { day, creditGroups, sessions } = detail;
  const isToday = day.date === todayDate;
  return (
    <>
      <DayStepsCard day={day} />
      <StatTileGrid>
        <StatTile
          icon="add-circle-outline"
          label={minutesEarned}
          value={formatNumber(day.minutesEarned)}
        />
        <StatTile
          icon="hourglass-outline"
          label={minutesSpent}
          value={formatNumber(day.minutesSpent)}
        />
      </StatTileGrid>
      <RowSection
        title={dayDetail.credits}
        emptyMessage={isToday ? dayDetail.noCreditsToday : dayDetail.noCredits}
      >
        {creditGroups.map((group, index) => (
          <CreditRow key={index} group={group} />
        ))}
      </RowSection>
      <RowSection
        title={dayDetail.sessions}
        emptyMessage={isToday ? dayDetail.noSessionsToday : dayDetail.noSessions}
      >
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </RowSection>
    </>
  );
}
