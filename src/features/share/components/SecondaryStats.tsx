import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_CONTENT_WIDTH_PX, fitFontSize } from '../cardFormat';
import type { CardPalette } from '../cardPalettes';
import { STAT_ICONS, type CardStat } from '../cardStats';
import { CardText } from './CardText';

/** All dimensions are in image pixels. */
const TILE_GAP = 20;
const STACKED_TILE = { padding: 40, gap: 28, iconSize: 64, maxValueSize: 84, captionSize: 42 };
const COLUMN_TILE = { padding: 26, gap: 12, iconSize: 40, maxValueSize: 64, captionSize: 28 };

interface SecondaryStatsProps {
  stats: CardStat[];
  /** True for full-width rows, false for one row of columns. */
  isStacked: boolean;
  palette: CardPalette;
  scale: number;
}

export function SecondaryStats({
  stats,
  isStacked,
  palette,
  scale,
}: SecondaryStatsProps): ReactElement {
  const tile = isStacked ? STACKED_TILE : COLUMN_TILE;
  const columnCount = isStacked ? 1 : stats.length;
  const tileWidth = (CARD_CONTENT_WIDTH_PX - TILE_GAP * (columnCount - 1)) / columnCount;
  const valueWidth = tileWidth - 2 * tile.padding - tile.iconSize - tile.gap;
  const valueSize = Math.min(
    ...stats.map(({ value }) => fitFontSize(value, valueWidth, tile.maxValueSize)),
  );
  const tileStyle = {
    columnGap: tile.gap * scale,
    paddingVertical: 22 * scale,
    paddingHorizontal: tile.padding * scale,
    borderRadius: 32 * scale,
    borderWidth: 2 * scale,
    borderColor: palette.tileBorder,
    backgroundColor: palette.tile,
  };

  return (
    <View style={{ flexDirection: isStacked ? 'column' : 'row', gap: TILE_GAP * scale }}>
      {stats.map(({ kind, value, caption }) => (
        <View key={kind} accessible style={[isStacked ? styles.row : styles.fill, tileStyle]}>
          <View style={[styles.row, { gap: tile.gap * scale }]}>
            <Ionicons
              aria-hidden
              name={STAT_ICONS[kind]}
              size={tile.iconSize * scale}
              color={palette.accent}
            />
            <CardText size={valueSize * scale} weight="bold" color={palette.text}>
              {value}
            </CardText>
          </View>
          <CardText
            size={tile.captionSize * scale}
            color={palette.secondaryText}
            style={isStacked && styles.fill}
          >
            {caption}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
