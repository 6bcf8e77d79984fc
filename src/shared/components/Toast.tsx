import type { ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { useTextLayout } from '../hooks/useTextLayout';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'checkmark-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export interface ToastProps {
  message: string;
  tone: Tone;
}

export function Toast({ message, tone }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useTextLayout();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation(-spacing.xl);
  const toneStyle = { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] };

  const content = (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Animated.View role="status" style={[styles.toast, toneStyle, entranceStyle]}>
        {!isLargeText && <Icon name={TONE_ICONS[tone]} color={tone} />}
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );

  // iOS presents a modal sheet above the root view, so the toast attaches to the window.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  message: { flexShrink: 1 },
});
