import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../../shared/hooks/useTheme';
import { radii } from '../../../shared/theme';

const FRAME_SIZE = 208;
const DISC_SIZE = 176;
const MIN_FRAME_SIZE = 96;
/** The window height that the header, the text and the buttons of a page need at font scale 1. */
const RESERVED_HEIGHT = 520;

/** A decorative disc behind `children`. Both shrink or disappear to leave height for the text. */
export function IllustrationFrame({ children }: { children: ReactNode }): ReactElement | null {
  const { colors } = useTheme();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const availableHeight = windowHeight - RESERVED_HEIGHT * fontScale;
  const height = Math.min(Math.max(availableHeight, MIN_FRAME_SIZE), FRAME_SIZE);
  const transform = [{ scale: height / FRAME_SIZE }];

  if (availableHeight < 0) return null;
  return (
    <View aria-hidden style={[styles.centered, { height }]}>
      <View style={[styles.centered, styles.ring, { borderColor: colors.border, transform }]}>
        <View style={[styles.centered, styles.disc, { backgroundColor: colors.accentTint }]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { width: FRAME_SIZE, height: FRAME_SIZE, borderRadius: radii.full, borderWidth: 1 },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: radii.full },
});
