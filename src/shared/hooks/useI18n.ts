import type { I18n } from '../../i18n/createI18n';
import { I18nContext, useRequiredContext } from '../providers/contexts';

export function useI18n(): I18n {
  return useRequiredContext(I18nContext);
}
