import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

/** Navigation bars do not scroll, so their text scales less than body text. */
export const HEADER_MAX_FONT_SCALE = 1.2;

interface HeaderBarProps {
  topInset: number;
  /** The width reserved on both sides of `title`, which keeps it centered. */
  sideWidth: number;
  leading: ReactNode;
  /** A heading, or an element that replaces it. */
  title: string | ReactElement;
}

export function HeaderBar({ topInset, sideWidth, leading, title }: HeaderBarProps): ReactElement {
  return (
    <View style={[styles.bar, { marginTop: topInset }]}>
      <View style={[styles.leading, { minWidth: sideWidth }]}>{leading}</View>
      <View style={styles.center}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant="headline"
            align="center"
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={[styles.trailing, { width: sideWidth + spacing.lg }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  leading: { alignItems: 'flex-start' },
  center: { flexGrow: 1, flexShrink: 1, marginLeft: spacing.lg },
  // The trailing space collapses before a long title wraps.
  trailing: { flexShrink: 100_000 },
});
