import type { ReactElement } from 'react';

import { CONFIRMATION_DELAY_MS } from '../../../domain/strictMode';
import { MS_PER_SECOND } from '../../../domain/time';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { WheelchairPushesRow } from '../../../shared/components/WheelchairPushesRow';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';

export function WalkingSection({ onEditRule }: { onEditRule: () => void }): ReactElement {
  const services = useAppServices();
  const { strings, formatDuration } = useI18n();
  const { walking } = strings.settings;
  const rule = useAppState((state) => state.rule);
  const strictModeOn = useAppState((state) => state.settings.strictModeOn);

  return (
    <>
      <SectionLabel>{walking.title}</SectionLabel>
      <RowGroup>
        {rule && (
          <SettingsRow
            icon="footsteps-outline"
            label={strings.rule.editorTitle}
            value={strings.rule.presets[rule.preset]}
            description={strings.rule.stepsEarn(
              rule.stepsPerUnit,
              formatDuration(rule.minutesPerUnit),
            )}
            onPress={onEditRule}
          />
        )}
        <SwitchRow
          icon="hourglass-outline"
          label={walking.strictMode}
          description={walking.strictModeHint(CONFIRMATION_DELAY_MS / MS_PER_SECOND)}
          isOn={strictModeOn}
          onChange={services.setStrictModeOn}
        />
        <WheelchairPushesRow />
      </RowGroup>
    </>
  );
}
