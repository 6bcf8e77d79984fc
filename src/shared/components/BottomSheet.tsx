import type { ReactElement, ReactNode } from 'react';
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { useTextLayout } from '../hooks/useTextLayout';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme';
import { Divider } from './Divider';

const ENTRANCE_OFFSET = 160;

interface BottomSheetProps {
  /** The accessibility label of the dialog. */
  label: string;
  onDismiss: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A dialog at the bottom edge that is as high as its content. It is visible while mounted. */
export function BottomSheet({
  label,
  onDismiss,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useTextLayout();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation(ENTRANCE_OFFSET);

  // The Modal has no native transition, because iOS refuses to present another modal during one.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.md },
            entranceStyle,
          ]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {isLargeText && <Divider />}
          <View style={styles.footer}>{footer}</View>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  content: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
