import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { MILESTONE_STEPS } from '../../../domain/day';
import type { DaySummary } from '../../../domain/summary';
import type { LocalDate } from '../../../domain/time';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { spacing } from '../../../shared/theme';
import { calculateBarLayout, calculateStepScale } from '../chartLayout';
import { AXIS_LABEL_HEIGHT, DateAxis, StepAxis } from './ChartAxes';

export const MILESTONE_LINE = { thickness: 1.5, dashWidth: 4, dashGap: 4 } as const;
const PLOT_HEIGHT = 168;
/** 70% opacity, at which the milestone line is visible where it crosses a bar. */
const MET_BAR_ALPHA_HEX = 'B3';

interface StepChartProps {
  days: DaySummary[];
  /** One column per date. A date that `days` lacks has no bar. */
  dates: LocalDate[];
}

export function StepChart({ days, dates }: StepChartProps): ReactElement {
  const { strings } = useI18n();
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);

  const highestSteps = Math.max(...days.map((day) => day.steps));
  const metDayCount = days.filter((day) => day.milestoneMet).length;
  const { maxSteps, ticks } = calculateStepScale(highestSteps);
  const { barWidth, gapWidth } = calculateBarLayout(plotWidth, dates.length);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const bars = dates.map((date) => {
    const day = daysByDate.get(date);
    return {
      value: day?.steps ?? 0,
      frontColor: day?.milestoneMet ? colors.success + MET_BAR_ALPHA_HEX : colors.controlBorder,
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={strings.progress.chart.description(dates.length, highestSteps, metDayCount)}
      style={styles.chart}
    >
      <StepAxis ticks={ticks} plotHeight={PLOT_HEIGHT} />
      <View
        testID="step-chart-plot"
        style={styles.plot}
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
      >
        <View style={[styles.bars, { paddingLeft: gapWidth / 2 }]}>
          {plotWidth > 0 && (
            <BarChart
              data={bars}
              width={plotWidth}
              height={PLOT_HEIGHT}
              maxValue={maxSteps}
              noOfSections={ticks.length - 1}
              barWidth={barWidth}
              spacing={gapWidth}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={barWidth / 4}
              barBorderTopRightRadius={barWidth / 4}
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={0}
              xAxisColor={colors.border}
              rulesType="solid"
              rulesColor={colors.surfaceRaised}
              showReferenceLine1
              referenceLine1Position={MILESTONE_STEPS}
              referenceLine1Config={{
                ...MILESTONE_LINE,
                type: 'dashed',
                color: colors.text,
                width: plotWidth,
              }}
              disablePress
              disableScroll
            />
          )}
        </View>
        <DateAxis dates={dates} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-only' },
  plot: { flex: 1 },
  // The top padding centers each rule on its StepAxis label.
  bars: { height: PLOT_HEIGHT + spacing.lg, paddingTop: AXIS_LABEL_HEIGHT / 2, overflow: 'hidden' },
});
