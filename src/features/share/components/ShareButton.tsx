import type { ReactElement, RefObject } from 'react';
import type { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { captureCard } from '../captureCard';
import type { CardFormat } from '../cardFormat';

interface ShareButtonProps {
  cardRef: RefObject<View | null>;
  format: CardFormat;
  hasStats: boolean;
}

export function ShareButton({ cardRef, format, hasStats }: ShareButtonProps): ReactElement {
  const services = useAppServices();
  const { share } = useI18n().strings;
  const { runAction, isRunning } = useActionRunner();

  async function shareCard(): Promise<void> {
    await services.shareImage(await captureCard(cardRef, format));
  }

  return (
    <>
      {!hasStats && (
        <AppText aria-live="polite" variant="caption" color="textSecondary" align="center">
          {share.noStatsHint}
        </AppText>
      )}
      <Button
        label={share.share}
        icon="share-outline"
        isDisabled={!hasStats}
        isBusy={isRunning}
        onPress={() => runAction(shareCard)}
      />
    </>
  );
}
