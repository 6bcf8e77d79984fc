import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.md,
    marginHorizontal: spacing.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
