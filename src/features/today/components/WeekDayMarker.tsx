import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { WeekDay } from '../../../services/appState';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { radii, spacing } from '../../../shared/theme';

type DayStatus = 'met' | 'inProgress' | 'unmet' | 'untracked';

interface WeekDayMarkerProps {
  day: WeekDay;
  isToday: boolean;
}

function getDayStatus(day: WeekDay, isToday: boolean): DayStatus {
  if (day.milestoneMet) return 'met';
  if (isToday) return 'inProgress';
  return day.isTracked ? 'unmet' : 'untracked';
}

export function WeekDayMarker({ day, isToday }: WeekDayMarkerProps): ReactElement {
  const { strings, formatDate } = useI18n();
  const { colors } = useTheme();
  const status = getDayStatus(day, isToday);
  const statusStyles: Record<DayStatus, ViewStyle> = {
    met: {
      backgroundColor: colors.successTint,
      borderWidth: isToday ? 2 : 0,
      borderColor: colors.success,
    },
    inProgress: { borderWidth: 2, borderColor: colors.accent },
    unmet: { backgroundColor: colors.surfaceRaised },
    untracked: { borderWidth: 1, borderColor: colors.border },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={strings.today.streak.days[status](formatDate(day.date, 'long'))}
      style={styles.day}
    >
      <View style={[styles.marker, statusStyles[status]]}>
        {status === 'met' && <Icon name="checkmark" size={18} color="success" />}
        {status === 'inProgress' && <Icon name="walk-outline" size={16} />}
      </View>
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'text' : 'textSecondary'}
      >
        {formatDate(day.date, 'weekdayNarrow')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', gap: spacing.xs },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
