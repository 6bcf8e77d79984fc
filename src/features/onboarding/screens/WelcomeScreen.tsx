import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { Button } from '../../../shared/components/Button';
import { JarMark } from '../../../shared/components/JarMark';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { FeatureList } from '../components/FeatureList';
import { OnboardingPage } from '../components/OnboardingPage';
import { useBackupRestore } from '../hooks/useBackupRestore';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { strings } = useI18n();
  const { welcome } = strings.onboarding;
  const { restoreBackup, isRestoring, errorMessage } = useBackupRestore();
  // During onboarding, only a restore can have stored a rule.
  const isRestored = useAppState((state) => state.rule !== null);
  const balanceMinutes = useAppState((state) => state.balanceMinutes);

  const footer = (
    <>
      <Button
        label={isRestored ? welcome.continueSetup : welcome.getStarted}
        isDisabled={isRestoring}
        onPress={() => navigation.navigate('PermissionStep', { permission: 'health' })}
      />
      {!isRestored && (
        <Button
          label={welcome.restoreBackup}
          variant="plain"
          isBusy={isRestoring}
          onPress={restoreBackup}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <OnboardingPage
        illustration={<JarMark size={120} />}
        title={strings.common.appName}
        titleVariant="largeTitle"
        description={strings.common.tagline}
      >
        {isRestored && (
          <Notice
            tone="success"
            icon="checkmark-circle-outline"
            title={welcome.restoredTitle}
            message={welcome.restoredBody(balanceMinutes)}
          />
        )}
        {errorMessage !== null && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title={welcome.restoreFailedTitle}
            message={errorMessage}
          />
        )}
        {!isRestored && errorMessage === null && <FeatureList />}
      </OnboardingPage>
    </Screen>
  );
}
