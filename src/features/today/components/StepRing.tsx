import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MILESTONE_STEPS } from '../../../domain/day';
import { AppText } from '../../../shared/components/AppText';
import { ProgressRing } from '../../../shared/components/ProgressRing';
import { useI18n } from '../../../shared/hooks/useI18n';

const DIAMETER = 140;
const STROKE_WIDTH = 12;

/** The ring grows with its text up to this font scale. */
const MAX_SCALE = 1.5;
/** From this step count, the figure fits inside the ring only in a smaller font. */
const COMPACT_FIGURE_THRESHOLD = 10_000;

interface StepRingProps {
  steps: number;
  milestoneMet: boolean;
}

export function StepRing({ steps, milestoneMet }: StepRingProps): ReactElement {
  const { strings, formatNumber } = useI18n();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_SCALE);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.today.steps.summary(steps)}
      aria-valuemin={0}
      aria-valuemax={MILESTONE_STEPS}
      aria-valuenow={Math.min(steps, MILESTONE_STEPS)}
    >
      <ProgressRing
        size={DIAMETER * scale}
        strokeWidth={STROKE_WIDTH * scale}
        progress={Math.min(steps / MILESTONE_STEPS, 1)}
        color={milestoneMet ? 'success' : 'accent'}
        trackColor="surfaceRaised"
      >
        <AppText
          variant={steps < COMPACT_FIGURE_THRESHOLD ? 'largeTitle' : 'title'}
          maxFontSizeMultiplier={MAX_SCALE}
        >
          {formatNumber(steps)}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_SCALE}>
          {strings.today.steps.unit(steps)}
        </AppText>
      </ProgressRing>
    </View>
  );
}
