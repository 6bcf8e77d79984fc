import type { ReactElement } from 'react';

import { Notice } from '../../../shared/components/Notice';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePermissionFix } from '../../../shared/hooks/usePermissionFix';
import { PERMISSION_ICONS } from '../../../shared/permissionIcons';

/** Android's countdown is a notification. The iOS Live Activity needs no permission. */
export function CountdownNotificationOffer(): ReactElement | null {
  const { appInfo } = useAppServices();
  const { title, message, allow } = useI18n().strings.session.active.notificationOffer;
  const fix = usePermissionFix('notifications');

  if (appInfo.platform !== 'android' || fix === null) return null;
  return (
    <Notice
      tone="accent"
      icon={PERMISSION_ICONS.notifications}
      title={title}
      message={message}
      action={{ label: fix.method === 'request' ? allow : fix.label, onPress: fix.onPress }}
    />
  );
}
