import type { ReactElement } from 'react';

import { Notice } from '../../../shared/components/Notice';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePermissionFix } from '../../../shared/hooks/usePermissionFix';

export function AuthorizationNotice({ hasSelection }: { hasSelection: boolean }): ReactElement {
  const { title, message, readOnlyMessage, turnOn } = useI18n().strings.apps.accessOff;
  const fix = usePermissionFix('screenTime');

  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      message={hasSelection ? readOnlyMessage : message}
      action={fix?.method === 'request' ? { label: turnOn, onPress: fix.onPress } : fix}
    />
  );
}
