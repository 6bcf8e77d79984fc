import type { ReactElement } from 'react';

import type { PermissionKind, PermissionStatus } from '../../../domain/permissions';
import { Notice } from '../../../shared/components/Notice';
import { useI18n } from '../../../shared/hooks/useI18n';

interface PermissionStatusNoticeProps {
  permission: Exclude<PermissionKind, 'notifications'>;
  status: PermissionStatus;
}

export function PermissionStatusNotice({
  permission,
  status,
}: PermissionStatusNoticeProps): ReactElement {
  const { onboarding, permissions } = useI18n().strings;
  switch (status) {
    case 'granted':
      return <Notice tone="success" icon="checkmark-circle-outline" message={onboarding.granted} />;
    case 'permanentlyDenied':
      return <Notice tone="warning" message={onboarding.permanentlyDenied} />;
    case 'unavailable':
      return <Notice tone="warning" message={permissions.unavailable[permission]} />;
    case 'unknown':
    case 'notRequested':
    case 'denied':
      return (
        <Notice
          icon="lock-closed-outline"
          message={onboarding.permissionSteps[permission].privacyNote}
        />
      );
  }
}
