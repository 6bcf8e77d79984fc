import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { spacing } from '../../../shared/theme';
import { IllustrationFrame } from './IllustrationFrame';

interface OnboardingPageProps {
  illustration: ReactNode;
  title: string;
  titleVariant?: 'title' | 'largeTitle';
  description: string;
  children: ReactNode;
}

export function OnboardingPage({
  illustration,
  title,
  titleVariant = 'title',
  description,
  children,
}: OnboardingPageProps): ReactElement {
  return (
    <View style={styles.page}>
      <IllustrationFrame>{illustration}</IllustrationFrame>
      <View style={styles.introduction}>
        <AppText role="heading" variant={titleVariant} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {description}
        </AppText>
      </View>
      <View style={styles.details}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.sm },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  details: { gap: spacing.md },
});
