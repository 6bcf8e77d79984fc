import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '../../../navigation/types';
import { CenteredHeading } from '../../../shared/components/CenteredHeading';
import { OnboardingHeader } from '../../../shared/components/OnboardingHeader';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';
import { RuleForm } from '../components/RuleForm';

/** Saving sets `onboardingDone`, which makes the root navigator replace this screen. */
export function RuleSetupScreen({ navigation }: RootScreenProps<'RuleSetup'>): ReactElement {
  const { rule } = useI18n().strings;
  return (
    <RuleForm
      header={<OnboardingHeader step="rule" onBack={() => navigation.goBack()} />}
      introduction={
        <View style={styles.introduction}>
          <CenteredHeading title={rule.setupTitle} description={rule.setupBody} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.sm },
});
