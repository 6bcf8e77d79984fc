import type { ReactElement } from 'react';

import { calculateRefundMinutes } from '../../../domain/session';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePolledValue } from '../../../shared/hooks/usePolledValue';

export function EndEarlyAction(): ReactElement {
  const { endSessionEarly, getSessionRemainingMs } = useAppServices();
  const { active } = useI18n().strings.session;
  const { runAction, isRunning } = useActionRunner();
  const refundMinutes = usePolledValue(() => calculateRefundMinutes(getSessionRemainingMs()));

  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {refundMinutes === 0 ? active.noRefund : active.refund(refundMinutes)}
      </AppText>
      <Button
        label={active.endEarly}
        variant="secondary"
        icon="stop-circle-outline"
        isBusy={isRunning}
        onPress={() => runAction(endSessionEarly)}
      />
    </>
  );
}
