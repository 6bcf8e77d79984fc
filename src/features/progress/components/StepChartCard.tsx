import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { MILESTONE_STEPS } from '../../../domain/day';
import type { DaySummary, ProgressRange } from '../../../domain/summary';
import { listDatesEndingOn, shiftDate, type LocalDate } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { spacing } from '../../../shared/theme';
import { MILESTONE_LINE, StepChart } from './StepChart';

const LEGEND_LINE_WIDTH = 20;

interface StepChartCardProps {
  days: DaySummary[];
  range: ProgressRange;
  todayDate: LocalDate;
}

export function StepChartCard({ days, range, todayDate }: StepChartCardProps): ReactElement {
  const { strings, formatDate } = useI18n();
  const { colors } = useTheme();
  const { chart } = strings.progress;
  const firstDate = shiftDate(todayDate, 1 - range);

  if (days.every((day) => day.steps === 0)) {
    return (
      <Card>
        <EmptyState icon="bar-chart-outline" title={chart.emptyTitle} message={chart.emptyBody} />
      </Card>
    );
  }

  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="headline">
          {chart.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatDate(firstDate, 'monthDay')} – ${formatDate(todayDate, 'monthDay')}`}
        </AppText>
      </View>
      <StepChart days={days} dates={listDatesEndingOn(todayDate, range)} />
      <View style={styles.legend}>
        <Svg aria-hidden width={LEGEND_LINE_WIDTH} height={2}>
          <Line
            x2={LEGEND_LINE_WIDTH}
            y1={1}
            y2={1}
            stroke={colors.text}
            strokeWidth={MILESTONE_LINE.thickness}
            strokeDasharray={[MILESTONE_LINE.dashWidth, MILESTONE_LINE.dashGap]}
          />
        </Svg>
        <AppText variant="caption" color="textSecondary" style={styles.legendLabel}>
          {chart.milestoneLine(MILESTONE_STEPS)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
});
