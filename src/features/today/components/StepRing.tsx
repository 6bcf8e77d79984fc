import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { MILESTONE_STEPS } from '../../../domain/day';
import { AppText } from '../../../shared/components/AppText';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';

const DIAMETER = 140;
const STROKE_WIDTH = 12;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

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
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const size = DIAMETER * Math.min(fontScale, MAX_SCALE);
  const progress = Math.min(steps / MILESTONE_STEPS, 1);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.today.steps.summary(steps)}
      aria-valuemin={0}
      aria-valuemax={MILESTONE_STEPS}
      aria-valuenow={Math.min(steps, MILESTONE_STEPS)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size} viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}>
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceRaised} />
          {steps > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={milestoneMet ? colors.success : colors.accent}
              strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <AppText
        variant={steps < COMPACT_FIGURE_THRESHOLD ? 'largeTitle' : 'title'}
        maxFontSizeMultiplier={MAX_SCALE}
      >
        {formatNumber(steps)}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_SCALE}>
        {strings.today.steps.unit(steps)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its rightmost point. The rotation moves the start to the top.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
