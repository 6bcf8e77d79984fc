import type { ReactElement } from 'react';

import { selectIsAuthorizationLost } from '../../../services/selectors';
import { Notice } from '../../../shared/components/Notice';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePermissionFix } from '../../../shared/hooks/usePermissionFix';

/** Reports the conditions that suspend blocking or crediting. */
export function StatusBanners({ onOpenApps }: { onOpenApps: () => void }): ReactElement {
  const services = useAppServices();
  const { common, today } = useI18n().strings;
  const { runAction } = useActionRunner();
  const authorizationFix = usePermissionFix('screenTime');
  const isAuthorizationLost = useAppState(selectIsAuthorizationLost);
  const isSelectionVoided = useAppState((state) => state.selection?.isVoided ?? false);
  const hasProtectionError = useAppState((state) => state.hasProtectionError);
  const isClockBeforeFirstDay = useAppState((state) => state.isClockBeforeFirstDay);

  return (
    <>
      {isAuthorizationLost && (
        <Notice
          tone="danger"
          icon="lock-open-outline"
          {...today.banners.authorizationLost}
          action={authorizationFix}
        />
      )}
      {!isAuthorizationLost && isSelectionVoided && (
        <Notice
          tone="warning"
          icon="grid-outline"
          {...today.banners.selectionVoided}
          action={{ label: today.banners.openApps, onPress: onOpenApps }}
        />
      )}
      {!isAuthorizationLost && hasProtectionError && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          {...today.banners.protectionError}
          action={{ label: common.retry, onPress: () => runAction(services.reconcileProtection) }}
        />
      )}
      {isClockBeforeFirstDay && (
        <Notice tone="warning" icon="calendar-outline" {...today.banners.clockBeforeFirstDay} />
      )}
    </>
  );
}
