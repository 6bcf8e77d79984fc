import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/shared/components/AppText';
import { Card } from '../../../src/shared/components/Card';
import { spacing } from '../../../src/shared/theme';

interface PanelSectionProps {
  title: string;
  status?: string;
  children: ReactNode;
}

export function PanelSection({ title, status, children }: PanelSectionProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {status}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
