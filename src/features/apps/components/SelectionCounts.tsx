import type { ReactElement } from 'react';

import type { ProtectionSelection } from '../../../domain/selection';
import { selectIsAuthorizationLost } from '../../../services/selectors';
import type { IconName } from '../../../shared/components/Icon';
import { StatTile, StatTileGrid } from '../../../shared/components/StatTile';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';

export function SelectionCounts({ selection }: { selection: ProtectionSelection }): ReactElement {
  const { apps } = useI18n().strings;
  const isAuthorizationLost = useAppState(selectIsAuthorizationLost);

  return (
    <StatTileGrid>
      <CountTile
        icon={isAuthorizationLost ? 'shield-outline' : 'shield-checkmark-outline'}
        count={selection.appCount}
        formatLabel={isAuthorizationLost ? apps.selectedCountLabel : apps.protectedCountLabel}
      />
      <CountTile
        icon="albums-outline"
        count={selection.categoryCount}
        formatLabel={apps.categoryCountLabel}
      />
    </StatTileGrid>
  );
}

interface CountTileProps {
  icon: IconName;
  count: number;
  formatLabel: (count: number) => string;
}

function CountTile({ icon, count, formatLabel }: CountTileProps): ReactElement {
  const value = useI18n().formatNumber(count);
  const label = formatLabel(count);
  return (
    <StatTile icon={icon} label={label} value={value} accessibilityLabel={`${value} ${label}`} />
  );
}
