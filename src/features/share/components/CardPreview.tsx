import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { radii, spacing } from '../../../shared/theme';
import { CARD_HEIGHTS_PX, CARD_WIDTH_PX } from '../cardFormat';
import { ShareCard, type CardContent } from './ShareCard';

const WINDOW_HEIGHT_FRACTION = 0.38;
const MAX_HEIGHT = 340;

export function CardPreview({ card }: { card: CardContent }): ReactElement {
  const { strings } = useI18n();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const heightPx = CARD_HEIGHTS_PX[card.format];
  // Both formats have the same height, so that the controls do not move when the format changes.
  const height = Math.floor(
    Math.min(window.height * WINDOW_HEIGHT_FRACTION, window.width - 2 * spacing.xl, MAX_HEIGHT),
  );

  return (
    <View
      role="group"
      aria-label={strings.share.previewLabel(CARD_WIDTH_PX, heightPx)}
      style={[styles.frame, { borderColor: colors.border }]}
    >
      <ShareCard card={card} scale={height / heightPx} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
});
