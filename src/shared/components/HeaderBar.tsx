import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Navigation bars do not scroll, so their text scales less than body text. */
export const HEADER_MAX_FONT_SCALE = 1.2;

interface HeaderBarProps {
  topInset: number;
  /** The width reserved on both sides of `children`, which keeps them centered. */
  sideWidth: number;
  leading: ReactNode;
  children: ReactNode;
}

export function HeaderBar({
  topInset,
  sideWidth,
  leading,
  children,
}: HeaderBarProps): ReactElement {
  return (
    <View style={[styles.bar, { marginTop: topInset }]}>
      <View style={[styles.leading, { minWidth: sideWidth }]}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={[styles.trailing, { width: sideWidth }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  leading: { alignItems: 'flex-start' },
  center: { flexGrow: 1, flexShrink: 1 },
  // The trailing space collapses before a long title wraps.
  trailing: { flexShrink: 100_000 },
});
