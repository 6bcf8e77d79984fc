import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

export interface CenteredHeadingProps {
  title: string;
  titleVariant?: 'title' | 'largeTitle';
  description: string;
}

export function CenteredHeading({
  title,
  titleVariant = 'title',
  description,
}: CenteredHeadingProps): ReactElement {
  return (
    <View style={styles.column}>
      <AppText role="heading" variant={titleVariant} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', gap: spacing.sm },
});
