import type { ReactElement } from 'react';

import { StatTile, StatTileGrid } from '../../../shared/components/StatTile';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';

/** The figures that do not depend on the selected range. */
export function TodayTiles(): ReactElement {
  const { strings, formatNumber } = useI18n();
  const steps = useAppState((state) => state.today.steps);
  const balanceMinutes = useAppState((state) => state.balanceMinutes);

  return (
    <StatTileGrid>
      <StatTile label={strings.progress.stepsToday} value={formatNumber(steps)} />
      <StatTile label={strings.progress.balance} value={formatNumber(balanceMinutes)} />
    </StatTileGrid>
  );
}
