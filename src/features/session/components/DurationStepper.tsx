import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_SESSION_MINUTES } from '../../../domain/session';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { StepButton } from '../../../shared/components/StepButton';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';
import { DurationShortcuts } from './DurationShortcuts';

const STEP_BUTTON_SIZE = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DurationStepperProps {
  minutes: number;
  maxMinutes: number;
  onChange: Dispatch<SetStateAction<number>>;
}

export function DurationStepper({
  minutes,
  maxMinutes,
  onChange,
}: DurationStepperProps): ReactElement {
  const { strings, formatNumber } = useI18n();
  const { review } = strings.session;

  function addMinutes(deltaMinutes: number): void {
    onChange((currentMinutes) =>
      Math.max(MIN_SESSION_MINUTES, Math.min(currentMinutes + deltaMinutes, maxMinutes)),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <StepButton
          direction="decrement"
          label={review.decrease}
          size={STEP_BUTTON_SIZE}
          isDisabled={minutes <= MIN_SESSION_MINUTES}
          onStep={() => addMinutes(-1)}
        />
        <View
          accessible
          role="slider"
          aria-label={review.duration}
          aria-valuemin={MIN_SESSION_MINUTES}
          aria-valuemax={maxMinutes}
          aria-valuenow={minutes}
          aria-valuetext={strings.units.minutes(minutes)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={(event) =>
            addMinutes(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.value}
        >
          <AppText variant="figure">{formatNumber(minutes)}</AppText>
          <AppText color="textSecondary" style={styles.unit}>
            {review.minutesLabel(minutes)}
          </AppText>
        </View>
        <StepButton
          direction="increment"
          label={review.increase}
          size={STEP_BUTTON_SIZE}
          isDisabled={minutes >= maxMinutes}
          onStep={() => addMinutes(1)}
        />
      </View>
      <DurationShortcuts minutes={minutes} maxMinutes={maxMinutes} onSelect={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  value: { flex: 1, alignItems: 'center' },
  unit: { marginTop: -spacing.xs },
});
