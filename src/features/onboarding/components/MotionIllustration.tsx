import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_RULE_VALUES } from '../../../domain/walkingRule';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { JarMark } from '../../../shared/components/JarMark';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { radii, spacing } from '../../../shared/theme';

export function MotionIllustration(): ReactElement {
  const { colors } = useTheme();
  const { formatDuration } = useI18n();
  return (
    <>
      <JarMark size={112} fillLevel={0.4} />
      <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
        <Icon name="walk" size={18} color="onFill" />
        <AppText variant="captionStrong" color="onFill" allowFontScaling={false}>
          +{formatDuration(DEFAULT_RULE_VALUES.minutesPerUnit)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: -spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
