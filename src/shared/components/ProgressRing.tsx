import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme';

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** The filled fraction, in 0…1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Centred inside the ring. */
  children: ReactNode;
}

export function ProgressRing({
  size,
  strokeWidth,
  progress,
  color = 'accent',
  trackColor = 'border',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeDasharray={[circumference * progress, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its rightmost point. The rotation moves the start to the top.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
