import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  CenteredHeading,
  type CenteredHeadingProps,
} from '../../../shared/components/CenteredHeading';
import { spacing } from '../../../shared/theme';
import { IllustrationFrame } from './IllustrationFrame';

/** Keeps the illustration at the same position on pages with different amounts of text. */
const MIN_CONTENT_HEIGHT_FRACTION = 0.6;

interface OnboardingPageProps extends CenteredHeadingProps {
  illustration: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({
  illustration,
  children,
  ...headingProps
}: OnboardingPageProps): ReactElement {
  const minHeight = useWindowDimensions().height * MIN_CONTENT_HEIGHT_FRACTION;
  return (
    <View style={styles.page}>
      <View style={[styles.content, { minHeight }]}>
        <IllustrationFrame>{illustration}</IllustrationFrame>
        {/* A keyboard can only scroll a page that has a focusable element. */}
        <View tabIndex={0}>
          <CenteredHeading {...headingProps} />
        </View>
        <View style={styles.details}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  details: { gap: spacing.md },
});
