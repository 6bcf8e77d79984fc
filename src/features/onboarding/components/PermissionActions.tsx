import type { ReactElement } from 'react';

import type { PermissionKind, PermissionStatus } from '../../../domain/permissions';
import { Button } from '../../../shared/components/Button';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePermissionFix } from '../../../shared/hooks/usePermissionFix';

interface PermissionActionsProps {
  permission: PermissionKind;
  status: PermissionStatus;
  /** Called on Skip, on Continue and after any answer to the system dialog. */
  onComplete: () => void;
}

export function PermissionActions({
  permission,
  status,
  onComplete,
}: PermissionActionsProps): ReactElement {
  const services = useAppServices();
  const { onboarding } = useI18n().strings;
  const { runAction, isRunning } = useActionRunner();
  const fix = usePermissionFix(permission);

  function requestPermission(): void {
    runAction(async () => {
      await services.requestPermission(permission);
      onComplete();
    });
  }

  if (status === 'granted' || (status === 'unavailable' && fix === null)) {
    return <Button label={onboarding.continue} isBusy={isRunning} onPress={onComplete} />;
  }

  return (
    <>
      {fix !== null && fix.method !== 'request' ? (
        <Button label={fix.label} onPress={fix.onPress} />
      ) : (
        <Button label={onboarding.grant} isBusy={isRunning} onPress={requestPermission} />
      )}
      <Button label={onboarding.skip} variant="plain" onPress={onComplete} />
    </>
  );
}
