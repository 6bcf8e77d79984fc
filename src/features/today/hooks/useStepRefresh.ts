import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useToast } from '../../../shared/hooks/useToast';

export function useStepRefresh(): { refreshSteps: () => void; isRefreshing: boolean } {
  const services = useAppServices();
  const { strings } = useI18n();
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();

  function refreshSteps(): void {
    runAction(async () => {
      const isComplete = await services.refreshSteps();
      if (!isComplete) showToast(strings.today.refresh.failed, 'warning');
    });
  }

  return { refreshSteps, isRefreshing: isRunning };
}
