import type { Preferences } from '../../../domain/settings';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useToast } from '../../../shared/hooks/useToast';
import { getErrorMessage } from '../../../shared/utils/getErrorMessage';

/**
 * Returns a function that saves `changes` and shows a failure as a toast. Unlike `runAction`, it
 * accepts overlapping calls, so that the last value of a time picker is never dropped.
 */
export function usePreferenceUpdate(): (changes: Partial<Preferences>) => void {
  const services = useAppServices();
  const { strings } = useI18n();
  const showToast = useToast();

  return (changes) => {
    services.updatePreferences(changes).catch((error: unknown) => {
      showToast(getErrorMessage(error, strings), 'danger');
    });
  };
}
