import { useEffect, type ReactElement } from 'react';

import type { RestrictedChange } from '../../domain/strictMode';
import type { PendingConfirmation } from '../../services/appState';
import { useAppServices } from '../hooks/useAppServices';
import { useAppState } from '../hooks/useAppState';
import { useI18n } from '../hooks/useI18n';
import { useRemainingSeconds } from '../hooks/useRemainingSeconds';
import { ConfirmationSheet } from './ConfirmationSheet';

interface StrictConfirmationSheetProps {
  /** The restricted changes that the rendering screen can start. */
  changes: readonly RestrictedChange[];
}

/** Shows the delayed confirmation of strict mode while one of `changes` is pending. */
export function StrictConfirmationSheet({
  changes,
}: StrictConfirmationSheetProps): ReactElement | null {
  const confirmation = useAppState((state) => state.pendingConfirmation);
  if (confirmation === null || !changes.includes(confirmation.change)) return null;
  return <DelayedConfirmation confirmation={confirmation} />;
}

function DelayedConfirmation({
  confirmation,
}: {
  confirmation: PendingConfirmation;
}): ReactElement {
  const services = useAppServices();
  const { strictMode } = useI18n().strings;
  const remainingSeconds = useRemainingSeconds(services.getConfirmationRemainingMs);
  const { title, message, confirm } = strictMode.changes[confirmation.change];
  const isDelayed = remainingSeconds > 0;

  useEffect(() => {
    return () => {
      const isStillPending = services.store.getState().pendingConfirmation === confirmation;
      if (isStillPending) services.cancelConfirmation();
    };
  }, [services, confirmation]);

  return (
    <ConfirmationSheet
      icon="hourglass-outline"
      title={title}
      message={message}
      confirmLabel={isDelayed ? strictMode.availableIn(remainingSeconds) : confirm}
      isDestructive={confirmation.change === 'reset'}
      isConfirmDisabled={isDelayed}
      onConfirm={services.approveConfirmation}
      onCancel={services.cancelConfirmation}
    />
  );
}
