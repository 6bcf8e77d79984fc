import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme';

/** The padding of a screen's body. A list uses it as its `contentContainerStyle`. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.lg,
};

export interface ScreenProps {
  /** A SheetHeader, BackHeader or OnboardingHeader, each of which applies the top inset. */
  header?: ReactNode;
  /** Pinned below the body. */
  footer?: ReactNode;
  /** False when `children` is a list, which scrolls by itself. The body then has no padding. */
  isScrollable?: boolean;
  /** True when a tab bar applies the bottom inset. */
  hasTabBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  refreshControl,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          style={styles.fill}
          contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
