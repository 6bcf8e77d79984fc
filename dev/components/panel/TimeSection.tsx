import type { ReactElement } from 'react';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/time';
import { useDeviceFormatters, useSimulator } from '../../simulator/useSimulator';
import { ActionButtons } from './ActionButtons';
import { PanelSection } from './PanelSection';

export function TimeSection(): ReactElement {
  const { clock } = useSimulator().device;
  const { formatDateTime } = useDeviceFormatters();

  return (
    <PanelSection title="Time" status={formatDateTime(clock.getNow())}>
      <ActionButtons
        actions={{
          '+1 minute': () => clock.advanceTime(MS_PER_MINUTE),
          '+15 minutes': () => clock.advanceTime(15 * MS_PER_MINUTE),
          '+1 hour': () => clock.advanceTime(MS_PER_HOUR),
          '+1 day': () => clock.advanceTime(24 * MS_PER_HOUR),
        }}
      />
    </PanelSection>
  );
}
