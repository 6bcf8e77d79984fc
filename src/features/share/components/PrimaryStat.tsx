import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_CONTENT_WIDTH_PX, fitFontSize } from '../cardFormat';
import type { CardPalette } from '../cardPalettes';
import { STAT_ICONS, type CardStat } from '../cardStats';
import { CardText } from './CardText';

interface PrimaryStatProps {
  stat: CardStat;
  isEnlarged: boolean;
  palette: CardPalette;
  scale: number;
}

export function PrimaryStat({ stat, isEnlarged, palette, scale }: PrimaryStatProps): ReactElement {
  const valueSize = fitFontSize(stat.value, CARD_CONTENT_WIDTH_PX, isEnlarged ? 320 : 230) * scale;
  const captionSize = (isEnlarged ? 64 : 52) * scale;

  return (
    <View accessible>
      {/* The negative margin removes the leading around the digits without clipping them. */}
      <CardText
        size={valueSize}
        weight="bold"
        color={palette.text}
        style={{ marginVertical: -0.12 * valueSize }}
      >
        {stat.value}
      </CardText>
      <View style={[styles.captionRow, { gap: 20 * scale }]}>
        <Ionicons
          aria-hidden
          name={STAT_ICONS[stat.kind]}
          size={captionSize}
          color={palette.accent}
        />
        <CardText
          size={captionSize}
          weight="semiBold"
          color={palette.accent}
          style={styles.caption}
        >
          {stat.caption}
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
});
