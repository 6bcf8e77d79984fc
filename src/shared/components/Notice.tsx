import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone | 'neutral';
  icon?: IconName;
  action?: { label: string; onPress: () => void } | null;
}

/** An inline note, warning or error, with an optional action. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = 'information-circle-outline',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useTextLayout();
  const backgroundColor = tone === 'neutral' ? colors.surfaceRaised : colors[`${tone}Tint`];

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      {!isLargeText && <Icon name={icon} color={tone === 'neutral' ? 'textSecondary' : tone} />}
      <View style={styles.textColumn}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
        {action && (
          <Touchable accessibilityHint={title} onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color="accent" style={styles.actionLabel}>
              {action.label}
            </AppText>
            <Icon name="chevron-forward" size={16} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
  },
  textColumn: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  actionLabel: { flexShrink: 1 },
});
