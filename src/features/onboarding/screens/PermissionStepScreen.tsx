import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { OnboardingHeader } from '../../../shared/components/OnboardingHeader';
import { RowGroup } from '../../../shared/components/RowGroup';
import { Screen } from '../../../shared/components/Screen';
import { WheelchairPushesRow } from '../../../shared/components/WheelchairPushesRow';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { BlockingIllustration } from '../components/BlockingIllustration';
import { HealthIllustration } from '../components/HealthIllustration';
import { MotionIllustration } from '../components/MotionIllustration';
import { OnboardingPage } from '../components/OnboardingPage';
import { PermissionActions } from '../components/PermissionActions';
import { PermissionStatusNotice } from '../components/PermissionStatusNotice';

const PERMISSION_STEPS = {
  health: { Illustration: HealthIllustration, nextPermission: 'motion' },
  motion: { Illustration: MotionIllustration, nextPermission: 'screenTime' },
  screenTime: { Illustration: BlockingIllustration, nextPermission: null },
} as const;

export function PermissionStepScreen({
  navigation,
  route,
}: RootScreenProps<'PermissionStep'>): ReactElement {
  const { permission } = route.params;
  const { title, body } = useI18n().strings.onboarding.permissionSteps[permission];
  const status = useAppState((state) => state.permissions[permission]);
  const { Illustration, nextPermission } = PERMISSION_STEPS[permission];

  function openNextStep(): void {
    // A permission request can resolve after the user has left this step.
    if (!navigation.isFocused()) return;
    if (nextPermission === null) navigation.navigate('RuleSetup');
    else navigation.push('PermissionStep', { permission: nextPermission });
  }

  return (
    <Screen
      header={<OnboardingHeader step={permission} onBack={() => navigation.goBack()} />}
      footer={
        <PermissionActions permission={permission} status={status} onComplete={openNextStep} />
      }
    >
      <OnboardingPage illustration={<Illustration />} title={title} description={body}>
        <PermissionStatusNotice permission={permission} status={status} />
        {permission === 'health' && status !== 'unavailable' && (
          <RowGroup>
            <WheelchairPushesRow />
          </RowGroup>
        )}
      </OnboardingPage>
    </Screen>
  );
}
