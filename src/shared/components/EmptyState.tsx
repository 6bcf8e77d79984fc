import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { spacing, type Tone } from '../theme';
import { CenteredHeading } from './CenteredHeading';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** Fills the free height of its parent and centers its content. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const { isLargeText } = useTextLayout();
  return (
    <View style={[styles.container, !isLargeText && styles.inset]}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={72} />}
      <CenteredHeading title={title} description={message} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  inset: { paddingHorizontal: spacing.lg },
});
