import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../shared/components/AppText';
import { Touchable } from '../../shared/components/Touchable';
import { useI18n } from '../../shared/hooks/useI18n';
import { useTheme } from '../../shared/hooks/useTheme';
import type { TimePickerProps } from '../../shared/platformComponents';
import { radii, spacing } from '../../shared/theme';
import { getDeviceLocale } from '../deviceLocale';
import { PICKER_TIME_ZONE, toLocalTime, toPickerDate } from '../localTime';

export function TimePicker({ time, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  const formattedTime = useI18n().formatLocalTime(time);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: getDeviceLocale().uses24HourClock ?? undefined,
      timeZoneName: PICKER_TIME_ZONE,
      value: toPickerDate(time),
      onValueChange: (_, date) => onChange(toLocalTime(date)),
    });
  }

  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${formattedTime}`}
      onPress={openDialog}
      style={[styles.button, { backgroundColor: colors.surfaceRaised }]}
    >
      <AppText variant="bodyStrong" color="accent">
        {formattedTime}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
});
