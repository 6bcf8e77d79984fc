import type { ReactElement } from 'react';

import { Notice } from '../../../shared/components/Notice';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useSystemSettingsAction } from '../../../shared/hooks/useSystemSettingsAction';
import { PERMISSION_ICONS } from '../../../shared/permissionIcons';

/** Links to the system settings when the health store refuses reads or returns no steps. */
export function HealthNotice({ cause }: { cause: 'denied' | 'empty' }): ReactElement {
  const { today } = useI18n().strings;
  const settingsAction = useSystemSettingsAction('health');
  const isMotionGranted = useAppState((state) => state.permissions.motion === 'granted');
  const { title, message } = today.healthNotice[cause];

  return (
    <Notice
      tone="warning"
      icon={PERMISSION_ICONS.health}
      title={title}
      message={isMotionGranted ? `${message} ${today.healthNotice.motionStillCounts}` : message}
      action={settingsAction}
    />
  );
}
