import type { ReactElement } from 'react';

import { useSimulator } from '../../simulator/useSimulator';
import { ActionButtons } from './ActionButtons';
import { PanelSection } from './PanelSection';

export function ShortcutsSection(): ReactElement {
  const simulator = useSimulator();

  return (
    <PanelSection title="Shortcuts">
      <ActionButtons
        actions={{
          'Open Balance': () => simulator.openStridejar('stridejar://today'),
          'Open Walking Progress': () => simulator.openStridejar('stridejar://progress'),
          'Start Session': () => simulator.openStridejar('stridejar://session'),
        }}
      />
    </PanelSection>
  );
}
