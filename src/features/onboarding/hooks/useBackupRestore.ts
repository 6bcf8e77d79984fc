import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { getErrorMessage } from '../../../shared/utils/getErrorMessage';

interface BackupRestore {
  restoreBackup: () => void;
  isRestoring: boolean;
  /** The cause of the last failure. It is kept until the next attempt. */
  errorMessage: string | null;
}

export function useBackupRestore(): BackupRestore {
  const services = useAppServices();
  const { strings } = useI18n();
  const { runAction, isRunning } = useActionRunner();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function restoreBackup(): void {
    runAction(async () => {
      setErrorMessage(null);
      try {
        await services.restoreBackup();
      } catch (error) {
        const message = getErrorMessage(error, strings);
        setErrorMessage(message);
        AccessibilityInfo.announceForAccessibility(message);
      }
    });
  }

  return { restoreBackup, isRestoring: isRunning, errorMessage };
}
