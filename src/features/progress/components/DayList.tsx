import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { DaySummary } from '../../../domain/summary';
import type { LocalDate } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { SCREEN_CONTENT_STYLE } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';
import { DayRow } from './DayRow';

interface DayListProps {
  /** Oldest first. The list shows them in reverse. */
  days: DaySummary[];
  todayDate: LocalDate;
  onOpenDay: (date: LocalDate) => void;
  /** The content that scrolls above the rows. */
  children: ReactNode;
}

export function DayList({ days, todayDate, onOpenDay, children }: DayListProps): ReactElement {
  const { dayList } = useI18n().strings.progress;

  return (
    <FlatList
      data={[...days].reverse()}
      keyExtractor={(day) => day.date}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
      windowSize={7}
      renderItem={({ item: day }) => <DayRow {...day} todayDate={todayDate} onOpen={onOpenDay} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {days.length > 0 && <SectionLabel>{dayList.title}</SectionLabel>}
        </View>
      }
      ListFooterComponent={
        days.length === 1 ? (
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {dayList.firstDayHint}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  header: { gap: spacing.md },
  hint: { marginHorizontal: spacing.xs },
});
