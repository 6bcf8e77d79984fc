import type { ReactElement } from 'react';

import { Notice } from '../../../shared/components/Notice';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { PERMISSION_ICONS } from '../../../shared/permissionIcons';

/** Links to the system settings when the health store refuses reads or returns no steps. */
export function HealthNotice({ cause }: { cause: 'denied' | 'empty' }): ReactElement {
  const services = useAppServices();
  const { common, today } = useI18n().strings;
  const { runAction } = useActionRunner();
  const isMotionGranted = useAppState((state) => state.permissions.motion === 'granted');
  const { title, message } = today.healthNotice[cause];

  return (
    <Notice
      tone="warning"
      icon={PERMISSION_ICONS.health}
      title={title}
      message={isMotionGranted ? `${message} ${today.healthNotice.motionStillCounts}` : message}
      action={{
        label: common.openSettings,
        onPress: () => runAction(() => services.openSystemSettings('health')),
      }}
    />
  );
}
