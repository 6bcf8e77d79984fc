import type { ReactElement } from 'react';

import { isPermissionMissing, type PermissionKind } from '../../../domain/permissions';
import { selectIsAuthorizationLost } from '../../../services/selectors';
import { Notice } from '../../../shared/components/Notice';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePermissionFix } from '../../../shared/hooks/usePermissionFix';
import { PERMISSION_ICONS } from '../../../shared/permissionIcons';
import { HealthNotice } from './HealthNotice';

/** Shows one card for each onboarding permission that is missing. */
export function PermissionCards(): ReactElement {
  const healthStatus = useAppState((state) => state.permissions.health);
  const isHealthEmpty = useAppState((state) => state.isHealthEmpty);
  const isAuthorizationLost = useAppState(selectIsAuthorizationLost);
  const isHealthDenied = healthStatus === 'denied' || healthStatus === 'permanentlyDenied';

  return (
    <>
      {isHealthDenied || isHealthEmpty ? (
        <HealthNotice cause={isHealthDenied ? 'denied' : 'empty'} />
      ) : (
        <PermissionCard kind="health" />
      )}
      <PermissionCard kind="motion" />
      {!isAuthorizationLost && <PermissionCard kind="screenTime" />}
    </>
  );
}

function PermissionCard({
  kind,
}: {
  kind: Exclude<PermissionKind, 'notifications'>;
}): ReactElement | null {
  const { permissions, today } = useI18n().strings;
  const status = useAppState((state) => state.permissions[kind]);
  const fix = usePermissionFix(kind);

  if (!isPermissionMissing(status)) return null;
  if (status === 'unavailable') {
    return (
      <Notice icon={PERMISSION_ICONS[kind]} message={permissions.unavailable[kind]} action={fix} />
    );
  }
  return (
    <Notice tone="warning" icon={PERMISSION_ICONS[kind]} {...today.neededFor[kind]} action={fix} />
  );
}
