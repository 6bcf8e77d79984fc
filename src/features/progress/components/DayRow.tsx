import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DaySummary } from '../../../domain/summary';
import { shiftDate, type LocalDate } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';

/** The day's fields are separate props, so that `memo` skips the days that a new query left equal. */
interface DayRowProps extends DaySummary {
  todayDate: LocalDate;
  onOpen: (date: LocalDate) => void;
}

export const DayRow = memo(function DayRow({
  todayDate,
  onOpen,
  ...day
}: DayRowProps): ReactElement {
  const { strings, formatDate } = useI18n();
  const { dayList, milestoneMet } = strings.progress;
  const relativeDateLabels = {
    [todayDate]: dayList.today,
    [shiftDate(todayDate, -1)]: dayList.yesterday,
  };
  const dateLabel = relativeDateLabels[day.date] ?? formatDate(day.date, 'weekdayMonthDay');
  const stepsLabel = strings.units.steps(day.steps);
  const minutesLabel = dayList.minutes(day.minutesEarned, day.minutesSpent);
  const labels = [dateLabel, stepsLabel, ...(day.milestoneMet ? [milestoneMet] : []), minutesLabel];

  return (
    <Touchable aria-label={labels.join(', ')} onPress={() => onOpen(day.date)}>
      <Card style={styles.row}>
        {day.milestoneMet ? (
          <Icon name="checkmark-circle" size={24} color="success" />
        ) : (
          <Icon name="ellipse-outline" size={24} color="controlBorder" />
        )}
        <View style={styles.textColumn}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong">{dateLabel}</AppText>
            <AppText variant="captionStrong">{stepsLabel}</AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {minutesLabel}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  textColumn: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
