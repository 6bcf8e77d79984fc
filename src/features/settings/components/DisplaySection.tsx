import type { ReactElement } from 'react';

import { settingsSchema, type Language } from '../../../domain/settings';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePreferenceUpdate } from '../hooks/usePreferenceUpdate';
import { OptionRow } from './OptionRow';

/** Not translated, so that a user can find their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
};

export function DisplaySection(): ReactElement {
  const { display } = useI18n().strings.settings;
  const updatePreferences = usePreferenceUpdate();
  const settings = useAppState((state) => state.settings);

  return (
    <>
      <SectionLabel>{display.title}</SectionLabel>
      <RowGroup>
        <OptionRow
          icon="contrast-outline"
          label={display.appearance}
          options={settingsSchema.shape.appearance.options}
          optionLabels={display.appearances}
          value={settings.appearance}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
        <OptionRow
          icon="language-outline"
          label={display.language}
          options={settingsSchema.shape.language.options}
          optionLabels={{ system: display.systemLanguage, ...LANGUAGE_NAMES }}
          value={settings.language}
          onChange={(language) => updatePreferences({ language })}
        />
      </RowGroup>
    </>
  );
}
