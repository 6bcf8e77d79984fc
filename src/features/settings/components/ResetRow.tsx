import { useState, type ReactElement } from 'react';

import { ResetConfirmationSheet } from '../../../shared/components/ResetConfirmationSheet';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';

export function ResetRow(): ReactElement {
  const services = useAppServices();
  const { reset } = useI18n().strings.settings;
  const { runAction } = useActionRunner();
  const strictModeOn = useAppState((state) => state.settings.strictModeOn);
  const [isConfirming, setIsConfirming] = useState(false);

  function resetAllData(): void {
    setIsConfirming(false);
    runAction(services.resetAllData);
  }

  function requestReset(): void {
    // In strict mode the use case opens its own confirmation. It must be the only one, because
    // iOS cannot present a modal while another is being dismissed.
    if (strictModeOn) resetAllData();
    else setIsConfirming(true);
  }

  return (
    <>
      <SettingsRow icon="trash-outline" tone="danger" label={reset.action} onPress={requestReset} />
      {isConfirming && (
        <ResetConfirmationSheet
          canExportBackup
          onConfirm={resetAllData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
