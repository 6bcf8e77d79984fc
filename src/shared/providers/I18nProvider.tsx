import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { createI18n } from '../../i18n/createI18n';
import { useAppServices } from '../hooks/useAppServices';
import { useAppState } from '../hooks/useAppState';
import { I18nContext } from './contexts';

export function I18nProvider({ children }: PropsWithChildren): ReactElement {
  const { platform } = useAppServices().appInfo;
  const locale = useAppState((state) => state.locale);
  const i18n = useMemo(() => createI18n(locale, platform), [locale, platform]);

  return <I18nContext value={i18n}>{children}</I18nContext>;
}
