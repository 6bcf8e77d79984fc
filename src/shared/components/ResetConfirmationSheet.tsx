import type { ReactElement } from 'react';

import { useI18n } from '../hooks/useI18n';
import { ConfirmationSheet } from './ConfirmationSheet';

interface ResetConfirmationSheetProps {
  canExportBackup: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ResetConfirmationSheet({
  canExportBackup,
  ...handlers
}: ResetConfirmationSheetProps): ReactElement {
  const { reset } = useI18n().strings.settings;
  return (
    <ConfirmationSheet
      isDestructive
      icon="trash-outline"
      title={reset.title}
      message={canExportBackup ? `${reset.message} ${reset.backupHint}` : reset.message}
      confirmLabel={reset.confirm}
      {...handlers}
    />
  );
}
