import type { ReactElement } from 'react';

import { SegmentedControl } from '../../../src/shared/components/SegmentedControl';
import { useSimulator } from '../../simulator/useSimulator';
import { ActionButtons } from './ActionButtons';
import { PanelSection } from './PanelSection';

const PLATFORM_OPTIONS = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android' },
] as const;

export function PhoneSection(): ReactElement {
  const simulator = useSimulator();
  const isClosed = simulator.app === null;
  const runningStatus = simulator.screen.name === 'stridejar' ? 'open' : 'in the background';

  return (
    <PanelSection title="Phone" status={`Stridejar is ${isClosed ? 'closed' : runningStatus}`}>
      <SegmentedControl
        label="Platform"
        options={PLATFORM_OPTIONS}
        value={simulator.device.state.platform}
        onChange={(platform) => void simulator.runAction(() => simulator.setPlatform(platform))}
      />
      <ActionButtons
        actions={{
          'Open Stridejar': () => simulator.openStridejar(),
          'Close Stridejar': () => simulator.closeStridejar(),
          Home: () => simulator.showScreen({ name: 'home' }),
          'Load 90 days of history': () => simulator.loadDemoHistory(),
          Restart: () => simulator.rebootPhone(),
          'Erase phone': () => simulator.erasePhone(),
        }}
      />
    </PanelSection>
  );
}
