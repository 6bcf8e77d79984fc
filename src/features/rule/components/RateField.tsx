import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ExchangeRate, RuleValues } from '../../../domain/walkingRule';
import { AppText } from '../../../shared/components/AppText';
import { StepButton } from '../../../shared/components/StepButton';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { MIN_TOUCH_SIZE, spacing } from '../../../shared/theme';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RateFieldProps {
  control: Control<RuleValues>;
  name: keyof ExchangeRate;
  range: { min: number; max: number; step: number };
  formatValue: (value: number) => string;
}

/** A slider between a minus and a plus button. */
export function RateField({ control, name, range, formatValue }: RateFieldProps): ReactElement {
  const { colors } = useTheme();
  const { label, decrease, increase } = useI18n().strings.rule[name];
  const { value, onChange } = useController({ control, name }).field;

  function adjustValue(direction: 1 | -1): void {
    onChange(Math.min(Math.max(value + direction * range.step, range.min), range.max));
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText color="textSecondary">{label}</AppText>
        <AppText variant="headline">{formatValue(value)}</AppText>
      </View>
      <View style={styles.controls}>
        <StepButton
          direction="decrement"
          label={decrease}
          isDisabled={value <= range.min}
          onStep={() => adjustValue(-1)}
        />
        {/* The native slider announces a percentage, so this view replaces it for screen readers. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={value}
          aria-valuetext={formatValue(value)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            adjustValue(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.sliderContainer}
        >
          <View aria-hidden>
            <Slider
              testID={`${name}-slider`}
              value={value}
              minimumValue={range.min}
              maximumValue={range.max}
              step={range.step}
              onValueChange={onChange}
              tapToSeek
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.controlBorder}
              thumbTintColor={colors.accent}
              style={styles.slider}
            />
          </View>
        </View>
        <StepButton
          direction="increment"
          label={increase}
          isDisabled={value >= range.max}
          onStep={() => adjustValue(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sliderContainer: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
