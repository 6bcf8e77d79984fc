import type { ReactElement } from 'react';

import type { PermissionKind } from '../../../domain/permissions';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePermissionFix } from '../../../shared/hooks/usePermissionFix';
import { PERMISSION_ICONS } from '../../../shared/permissionIcons';

export function PermissionsSection(): ReactElement {
  const { permissions } = useI18n().strings.settings;
  return (
    <>
      <SectionLabel>{permissions.title}</SectionLabel>
      <RowGroup>
        <PermissionRow kind="health" />
        <PermissionRow kind="motion" />
        <PermissionRow kind="screenTime" />
        <PermissionRow kind="notifications" />
      </RowGroup>
    </>
  );
}

function PermissionRow({ kind }: { kind: PermissionKind }): ReactElement {
  const { strings } = useI18n();
  const { statuses, noStepsFound, fixHints } = strings.settings.permissions;
  const status = useAppState((state) => state.permissions[kind]);
  const isHealthEmpty = useAppState((state) => kind === 'health' && state.isHealthEmpty);
  const fix = usePermissionFix(kind);

  return (
    <SettingsRow
      icon={PERMISSION_ICONS[kind]}
      label={strings.permissions.names[kind]}
      value={isHealthEmpty ? noStepsFound : statuses[status]}
      valueColor={fix && kind !== 'notifications' ? 'warning' : 'textSecondary'}
      description={fix ? fixHints[fix.method] : undefined}
      onPress={fix?.onPress}
    />
  );
}
