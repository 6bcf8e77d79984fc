import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CARD_WIDTH_PX } from '../cardFormat';
import type { CardPalette } from '../cardPalettes';

/** In image pixels. `offsetY` is the distance above the waves. */
const BUBBLES = [
  { x: 1010, offsetY: 110, radius: 30 },
  { x: 905, offsetY: 215, radius: 18 },
  { x: 1040, offsetY: 400, radius: 112 },
  { x: 900, offsetY: 560, radius: 34 },
  { x: 985, offsetY: 840, radius: 22 },
  { x: 860, offsetY: 980, radius: 62 },
];

interface CardBackdropProps {
  palette: CardPalette;
  heightPx: number;
  waveTopPx: number;
  scale: number;
}

export function CardBackdrop({
  palette,
  heightPx,
  waveTopPx,
  scale,
}: CardBackdropProps): ReactElement {
  const bottomEdge = `V${heightPx} H0 Z`;
  return (
    <LinearGradient
      colors={palette.background}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Svg
        width={CARD_WIDTH_PX * scale}
        height={heightPx * scale}
        viewBox={`0 0 ${CARD_WIDTH_PX} ${heightPx}`}
      >
        {BUBBLES.map(({ x, offsetY, radius }) => (
          <Circle
            key={offsetY}
            cx={x}
            cy={waveTopPx - offsetY}
            r={radius}
            fill={palette.accent}
            fillOpacity={0.08}
          />
        ))}
        <Path
          d={`M0 ${waveTopPx} q270 60 540 10 t540 0 ${bottomEdge}`}
          fill={palette.wave}
          fillOpacity={0.18}
        />
        <Path
          d={`M0 ${waveTopPx + 40} q270 -50 540 0 t540 -20 ${bottomEdge}`}
          fill={palette.wave}
          fillOpacity={0.3}
        />
      </Svg>
    </LinearGradient>
  );
}
