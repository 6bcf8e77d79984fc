import type { ReactElement } from 'react';

import { useAppServices } from '../hooks/useAppServices';
import { useAppState } from '../hooks/useAppState';
import { useI18n } from '../hooks/useI18n';
import { SwitchRow } from './SwitchRow';

export function WheelchairPushesRow(): ReactElement {
  const services = useAppServices();
  const { walking } = useI18n().strings.settings;
  const wheelchairPushesOn = useAppState((state) => state.settings.wheelchairPushesOn);

  return (
    <SwitchRow
      icon="accessibility-outline"
      label={walking.wheelchairPushes}
      description={walking.wheelchairPushesHint}
      isOn={wheelchairPushesOn}
      onChange={services.setWheelchairPushesOn}
    />
  );
}
