import type { ReactElement } from 'react';

import type { ProgressSummary } from '../../../domain/summary';
import { StatTile, StatTileGrid } from '../../../shared/components/StatTile';
import { useI18n } from '../../../shared/hooks/useI18n';

export function SummaryTiles({ summary }: { summary: ProgressSummary }): ReactElement {
  const { strings, formatNumber } = useI18n();
  const { progress, units } = strings;

  return (
    <StatTileGrid>
      <StatTile
        icon="add-circle-outline"
        label={progress.minutesEarned}
        value={formatNumber(summary.minutesEarned)}
      />
      <StatTile
        icon="hourglass-outline"
        label={progress.minutesSpent}
        value={formatNumber(summary.minutesSpent)}
      />
      <StatTile
        icon="footsteps-outline"
        label={progress.averageSteps}
        value={formatNumber(summary.averageSteps)}
      />
      <StatTile
        icon="flame-outline"
        label={progress.bestStreak}
        value={units.days(summary.bestStreak)}
      />
    </StatTileGrid>
  );
}
