import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../hooks/useI18n';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme';
import { BackHeader } from './BackHeader';

const ONBOARDING_STEPS = ['health', 'motion', 'screenTime', 'rule'] as const;

interface OnboardingHeaderProps {
  step: (typeof ONBOARDING_STEPS)[number];
  onBack: () => void;
}

export function OnboardingHeader({ step, onBack }: OnboardingHeaderProps): ReactElement {
  const { strings } = useI18n();
  const { colors } = useTheme();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);

  const progressDots = (
    <View
      accessible
      role="img"
      aria-label={strings.common.stepPosition(stepIndex + 1, ONBOARDING_STEPS.length)}
      style={styles.dots}
    >
      {ONBOARDING_STEPS.map((name, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
          ]}
        />
      ))}
    </View>
  );

  return <BackHeader title={progressDots} onBack={onBack} />;
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  currentDot: { width: 24 },
});
