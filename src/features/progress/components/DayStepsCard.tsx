import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MILESTONE_STEPS, type DayRecord } from '../../../domain/day';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';

export function DayStepsCard({ day }: { day: DayRecord }): ReactElement {
  const { strings, formatNumber } = useI18n();
  const { chart, dayDetail, milestoneMet } = strings.progress;
  const statusColor = day.milestoneMet ? 'success' : 'textSecondary';

  return (
    <Card>
      <View accessible style={styles.figureRow}>
        <AppText variant="figure">{formatNumber(day.steps)}</AppText>
        <AppText color="textSecondary">{dayDetail.stepsLabel(day.steps)}</AppText>
      </View>
      <ProgressBar
        progress={day.steps / MILESTONE_STEPS}
        label={chart.milestoneLine(MILESTONE_STEPS)}
        tone={day.milestoneMet ? 'success' : 'accent'}
      />
      <View style={styles.statusRow}>
        <Icon name={day.milestoneMet ? 'checkmark-circle' : 'flag-outline'} color={statusColor} />
        <AppText variant="captionStrong" color={statusColor} style={styles.status}>
          {day.milestoneMet
            ? milestoneMet
            : dayDetail.milestoneProgress(day.steps, MILESTONE_STEPS)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
});
