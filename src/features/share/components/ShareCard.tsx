import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../../domain/time';
import { CARD_HEIGHTS_PX, CARD_MARGIN_PX, CARD_WIDTH_PX, type CardFormat } from '../cardFormat';
import { CARD_PALETTES, type CardTheme } from '../cardPalettes';
import type { CardStat } from '../cardStats';
import { CardBackdrop } from './CardBackdrop';
import { CardFooter } from './CardFooter';
import { CardHeader } from './CardHeader';
import { PrimaryStat } from './PrimaryStat';
import { SecondaryStats } from './SecondaryStats';

/** In image pixels. Social apps cover the top and bottom of a story with their own controls. */
const LAYOUTS = {
  square: { paddingTop: 60, paddingBottom: 48, waveTop: 790, statGap: 36 },
  story: { paddingTop: 200, paddingBottom: 200, waveTop: 1410, statGap: 48 },
} satisfies Record<CardFormat, object>;

export interface CardContent {
  date: LocalDate;
  /** The first stat is the largest. */
  stats: CardStat[];
  format: CardFormat;
  theme: CardTheme;
}

interface ShareCardProps {
  card: CardContent;
  /** Points per image pixel. The card's components multiply every dimension by it. */
  scale: number;
}

export function ShareCard({ card, scale }: ShareCardProps): ReactElement {
  const palette = CARD_PALETTES[card.theme];
  const layout = LAYOUTS[card.format];
  const heightPx = CARD_HEIGHTS_PX[card.format];
  const isStory = card.format === 'story';
  const [primaryStat, ...secondaryStats] = card.stats;

  return (
    <View
      testID="share-card"
      style={{
        width: CARD_WIDTH_PX * scale,
        height: heightPx * scale,
        paddingTop: layout.paddingTop * scale,
        paddingBottom: layout.paddingBottom * scale,
        paddingHorizontal: CARD_MARGIN_PX * scale,
        backgroundColor: palette.background[0],
      }}
    >
      <CardBackdrop
        palette={palette}
        heightPx={heightPx}
        waveTopPx={layout.waveTop}
        scale={scale}
      />
      <CardHeader date={card.date} palette={palette} scale={scale} />
      <View style={[styles.stats, { gap: layout.statGap * scale }]}>
        {primaryStat && (
          <PrimaryStat
            stat={primaryStat}
            isEnlarged={secondaryStats.length === 0 || isStory}
            palette={palette}
            scale={scale}
          />
        )}
        {secondaryStats.length > 0 && (
          <SecondaryStats
            stats={secondaryStats}
            isStacked={isStory || secondaryStats.length === 1}
            palette={palette}
            scale={scale}
          />
        )}
      </View>
      <CardFooter palette={palette} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flex: 1, justifyContent: 'center' },
});
