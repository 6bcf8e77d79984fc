import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/shared/components/AppText';
import { spacing } from '../../../src/shared/theme';

interface CenteredMessageProps {
  title: string;
  message: string;
  /** The illustration above the title. */
  children: ReactNode;
}

export function CenteredMessage({ title, message, children }: CenteredMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      {children}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
