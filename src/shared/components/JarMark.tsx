import { useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

const LID_PATH = 'M33 5h34a4 4 0 0 1 4 4v3a4 4 0 0 1-4 4H33a4 4 0 0 1-4-4V9a4 4 0 0 1 4-4z';
const GLASS_PATH =
  'M35 21v2c0 6-15 8-15 22v34a15 15 0 0 0 15 15h30a15 15 0 0 0 15-15V45c0-14-15-16-15-22v-2z';
const INTERIOR_PATH =
  'M39 28c-4 6-13 7-13 17v34a9 9 0 0 0 9 9h30a9 9 0 0 0 9-9V45c0-10-9-11-13-17z';
const EMPTY_SURFACE_Y = 84;
const FULL_SURFACE_Y = 38;

interface JarMarkProps {
  /** The width and height. */
  size: number;
  /** The filled fraction, in 0…1. */
  fillLevel?: number;
  /** Replaces the accent color of the theme. */
  color?: string;
}

/** The app's logo. It is decorative and hidden from screen readers. */
export function JarMark({ size, fillLevel = 0.6, color }: JarMarkProps): ReactElement {
  const { colors } = useTheme();
  const clipPathId = useId();
  const markColor = color ?? colors.accent;
  const surfaceY = EMPTY_SURFACE_Y + (FULL_SURFACE_Y - EMPTY_SURFACE_Y) * fillLevel;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={INTERIOR_PATH} />
        </ClipPath>
      </Defs>
      <Path d={LID_PATH} fill={markColor} />
      <Path
        d={GLASS_PATH}
        fill={markColor}
        fillOpacity={0.08}
        stroke={markColor}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      {fillLevel > 0 && (
        <G clipPath={`url(#${clipPathId})`} fill={markColor}>
          <Path d={`M24 ${surfaceY - 2}q13 6 26 0t26 0V90H24z`} fillOpacity={0.35} />
          <Path d={`M24 ${surfaceY}q13 -6 26 0t26 0V90H24z`} />
        </G>
      )}
    </Svg>
  );
}
