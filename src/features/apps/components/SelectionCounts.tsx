import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProtectionSelection } from '../../../domain/selection';
import { selectIsAuthorizationLost } from '../../../services/selectors';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';

/** Two cards fit a 320 pt screen. A wider label wraps them into a column. */
const MIN_CONTENT_WIDTH = 104;

export function SelectionCounts({ selection }: { selection: ProtectionSelection }): ReactElement {
  const { appCount, categoryCount } = selection;
  const { apps } = useI18n().strings;
  const isAuthorizationLost = useAppState(selectIsAuthorizationLost);

  return (
    <View style={styles.row}>
      <CountCard
        icon={isAuthorizationLost ? 'shield-outline' : 'shield-checkmark-outline'}
        count={appCount}
        label={
          isAuthorizationLost
            ? apps.selectedCountLabel(appCount)
            : apps.protectedCountLabel(appCount)
        }
      />
      <CountCard
        icon="albums-outline"
        count={categoryCount}
        label={apps.categoryCountLabel(categoryCount)}
      />
    </View>
  );
}

interface CountCardProps {
  icon: IconName;
  count: number;
  label: string;
}

function CountCard({ icon, count, label }: CountCardProps): ReactElement {
  const countText = useI18n().formatNumber(count);

  return (
    <Card
      accessible
      tabIndex={0}
      role="group"
      aria-label={`${countText} ${label}`}
      style={styles.card}
    >
      <View style={styles.figureRow}>
        <AppText variant="largeTitle">{countText}</AppText>
        <IconTile icon={icon} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  figureRow: {
    minWidth: MIN_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
