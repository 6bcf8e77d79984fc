import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useTheme } from '../../shared/hooks/useTheme';
import type { TimePickerProps } from '../../shared/platformComponents';
import { PICKER_TIME_ZONE, toLocalTime, toPickerDate } from '../localTime';

export function TimePicker({ time, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      timeZoneName={PICKER_TIME_ZONE}
      value={toPickerDate(time)}
      onValueChange={(_, date) => onChange(toLocalTime(date))}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
