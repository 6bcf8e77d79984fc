import type { ReactElement } from 'react';

import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { CARD_FORMATS, type CardFormat } from '../cardFormat';
import { CARD_THEMES, type CardTheme } from '../cardPalettes';

interface CardStyleControlsProps {
  theme: CardTheme;
  format: CardFormat;
  onChangeFormat: (format: CardFormat) => void;
}

export function CardStyleControls({
  theme,
  format,
  onChangeFormat,
}: CardStyleControlsProps): ReactElement {
  const services = useAppServices();
  const { share } = useI18n().strings;
  const { runAction } = useActionRunner();

  return (
    <>
      <SegmentedControl
        label={share.formatTitle}
        options={CARD_FORMATS.map((value) => ({ value, label: share.formats[value] }))}
        value={format}
        onChange={onChangeFormat}
      />
      <SegmentedControl
        label={share.themeTitle}
        options={CARD_THEMES.map((value) => ({ value, label: share.themes[value] }))}
        value={theme}
        onChange={(shareTheme) => runAction(() => services.updatePreferences({ shareTheme }))}
      />
    </>
  );
}
