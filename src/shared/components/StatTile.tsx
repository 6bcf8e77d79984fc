import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface StatTileProps {
  label: string;
  value: string;
  icon?: IconName;
  /** Defaults to `label` followed by `value`. */
  accessibilityLabel?: string;
}

/** A figure and its label in a StatTileGrid. */
export function StatTile({
  label,
  value,
  icon,
  accessibilityLabel = `${label}, ${value}`,
}: StatTileProps): ReactElement {
  const { isLargeText } = useTextLayout();

  // A keyboard can only scroll a screen that has a focusable element.
  return (
    <Card
      accessible
      tabIndex={0}
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.tile, isLargeText && styles.fullWidth]}
    >
      {icon && !isLargeText && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

/** Has two columns, or one with large text. */
export function StatTileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  fullWidth: { flexBasis: '100%' },
  icon: { marginBottom: spacing.xs },
});
