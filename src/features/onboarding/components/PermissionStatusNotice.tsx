import type { ReactElement } from 'react';

import type { PermissionStatus } from '../../../domain/permissions';
import { Notice } from '../../../shared/components/Notice';
import { useI18n } from '../../../shared/hooks/useI18n';

interface PermissionStatusNoticeProps {
  status: PermissionStatus;
  /** Shown while the permission can be requested. */
  privacyNote: string;
}

export function PermissionStatusNotice({
  status,
  privacyNote,
}: PermissionStatusNoticeProps): ReactElement {
  const { onboarding } = useI18n().strings;
  switch (status) {
    case 'granted':
      return <Notice tone="success" icon="checkmark-circle-outline" message={onboarding.granted} />;
    case 'permanentlyDenied':
      return <Notice tone="warning" message={onboarding.permanentlyDenied} />;
    case 'unavailable':
      return <Notice tone="warning" message={onboarding.unavailable} />;
    case 'unknown':
    case 'notRequested':
    case 'denied':
      return <Notice icon="lock-closed-outline" message={privacyNote} />;
  }
}
