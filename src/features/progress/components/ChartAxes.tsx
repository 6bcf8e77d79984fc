import type { ReactElement } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';

import type { LocalDate } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { useI18n } from '../../../shared/hooks/useI18n';

const DAYS_PER_WEEK = 7;
export const AXIS_LABEL_HEIGHT = 20;

/** Has a fixed size, like the plot. The day list shows the same values in scalable text. */
function AxisLabel({ style, children }: TextProps): ReactElement {
  return (
    <AppText
      color="textSecondary"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

interface StepAxisProps {
  ticks: number[];
  plotHeight: number;
}

export function StepAxis({ ticks, plotHeight }: StepAxisProps): ReactElement {
  const { formatNumber } = useI18n();
  return (
    <View style={[styles.stepAxis, { height: plotHeight + AXIS_LABEL_HEIGHT }]}>
      {ticks.map((steps) => (
        <AxisLabel key={steps}>{formatNumber(steps)}</AxisLabel>
      ))}
    </View>
  );
}

/** Replaces the labels of BarChart, which truncates each to the width of one bar. */
export function DateAxis({ dates }: { dates: LocalDate[] }): ReactElement {
  const { formatDate } = useI18n();
  const isWeek = dates.length <= DAYS_PER_WEEK;
  const labeledIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
  const labeledDates = isWeek ? dates : dates.filter((_, index) => labeledIndexes.includes(index));

  return (
    <View style={styles.dateAxis}>
      {labeledDates.map((date) => (
        <AxisLabel key={date} style={isWeek && styles.weekday}>
          {formatDate(date, isWeek ? 'weekdayShort' : 'monthDay')}
        </AxisLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: AXIS_LABEL_HEIGHT },
  stepAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1, textAlign: 'center' },
});
