import { useState, type ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ResetConfirmationSheet } from '../components/ResetConfirmationSheet';
import { Screen } from '../components/Screen';
import { useActionRunner } from '../hooks/useActionRunner';
import { useAppServices } from '../hooks/useAppServices';
import { useI18n } from '../hooks/useI18n';
import { useToast } from '../hooks/useToast';

export function DatabaseErrorScreen({ status }: { status: 'unreadable' | 'newer' }): ReactElement {
  const services = useAppServices();
  const { common, errors, settings } = useI18n().strings;
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  async function reopenDatabase(): Promise<void> {
    await services.reopenDatabase();
    if (services.store.getState().databaseStatus !== 'ready') {
      showToast(errors.database.retryFailed, 'danger');
    }
  }

  function confirmReset(): void {
    setIsConfirmingReset(false);
    runAction(services.resetAllData);
  }

  const footer = (
    <>
      <Button label={common.retry} isBusy={isRunning} onPress={() => runAction(reopenDatabase)} />
      <Button
        label={settings.reset.action}
        variant="plain"
        onPress={() => setIsConfirmingReset(true)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState icon="server-outline" tone="warning" {...errors.database[status]} />
      {isConfirmingReset && (
        <ResetConfirmationSheet
          canExportBackup={false}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
