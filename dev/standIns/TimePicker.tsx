import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_HOUR, MS_PER_MINUTE, type LocalTime } from '../../src/domain/time';
import { AppText } from '../../src/shared/components/AppText';
import { BottomSheet } from '../../src/shared/components/BottomSheet';
import { Button } from '../../src/shared/components/Button';
import { StepButton } from '../../src/shared/components/StepButton';
import { Touchable } from '../../src/shared/components/Touchable';
import { useI18n } from '../../src/shared/hooks/useI18n';
import { useTheme } from '../../src/shared/hooks/useTheme';
import type { TimePickerProps } from '../../src/shared/platformComponents';
import { radii, spacing } from '../../src/shared/theme';

const INCREMENTS = [
  { label: '1 hour', minutes: MINUTES_PER_HOUR },
  { label: '5 minutes', minutes: 5 },
];

function shiftTime(time: LocalTime, minutes: number): LocalTime {
  const instant = Date.parse(`2000-01-01T${time}:00Z`) + minutes * MS_PER_MINUTE;
  return new Date(instant).toISOString().slice(11, 16);
}

/** Stands in for the system time picker, which has no browser implementation. */
export function TimePicker({ time, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  const { formatLocalTime } = useI18n();
  const [draftTime, setDraftTime] = useState<LocalTime | null>(null);

  function confirmTime(confirmedTime: LocalTime): void {
    setDraftTime(null);
    onChange(confirmedTime);
  }

  return (
    <>
      <Touchable
        aria-label={`${accessibilityLabel}, ${formatLocalTime(time)}`}
        onPress={() => setDraftTime(time)}
        style={[styles.value, { backgroundColor: colors.accentTint }]}
      >
        <AppText variant="bodyStrong" color="accent">
          {formatLocalTime(time)}
        </AppText>
      </Touchable>
      {draftTime !== null && (
        <BottomSheet
          label={accessibilityLabel}
          onDismiss={() => setDraftTime(null)}
          footer={<Button label="OK" onPress={() => confirmTime(draftTime)} />}
        >
          <AppText variant="figure" align="center">
            {formatLocalTime(draftTime)}
          </AppText>
          {INCREMENTS.map(({ label, minutes }) => (
            <View key={label} style={styles.stepper}>
              <StepButton
                direction="decrement"
                label={`${label} earlier`}
                onStep={() => setDraftTime(shiftTime(draftTime, -minutes))}
              />
              <AppText color="textSecondary">{label}</AppText>
              <StepButton
                direction="increment"
                label={`${label} later`}
                onStep={() => setDraftTime(shiftTime(draftTime, minutes))}
              />
            </View>
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radii.sm },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxl,
  },
});
