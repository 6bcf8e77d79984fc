import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';
import { WeekDayMarker } from './WeekDayMarker';

export function StreakCard(): ReactElement {
  const streakStrings = useI18n().strings.today.streak;
  const { current, best } = useAppState((state) => state.streak);
  const week = useAppState((state) => state.week);

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon name="flame-outline" color={current > 0 ? 'success' : 'textSecondary'} />
          <AppText variant="headline" style={styles.titleText}>
            {current > 0 ? streakStrings.current(current) : streakStrings.none}
          </AppText>
        </View>
        {best > 0 && (
          <AppText variant="caption" color="textSecondary">
            {streakStrings.best(best)}
          </AppText>
        )}
      </View>
      <View style={styles.week}>
        {week.map((day, index) => (
          <WeekDayMarker key={day.date} day={day} isToday={index === week.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  titleText: { flexShrink: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
});
