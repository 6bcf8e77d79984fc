import type { ReactElement, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { CARD_WIDTH_PX } from '../cardFormat';
import { ShareCard, type CardContent } from './ShareCard';

interface CaptureTargetProps {
  ref: Ref<View>;
  card: CardContent;
}

/** An off-screen card with one device pixel per image pixel. An enlarged preview would be blurred. */
export function CaptureTarget({ ref, card }: CaptureTargetProps): ReactElement {
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={ref} collapsable={false}>
        <ShareCard card={card} scale={1 / PixelRatio.get()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Anchored at the bottom, so that a tall card does not extend the scrollable area.
  offScreen: {
    position: 'absolute',
    bottom: 0,
    left: -2 * CARD_WIDTH_PX,
    width: CARD_WIDTH_PX,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
