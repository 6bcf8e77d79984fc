import type { ReactElement } from 'react';

import { Button } from '../../../src/shared/components/Button';
import { Screen } from '../../../src/shared/components/Screen';
import { SectionLabel } from '../../../src/shared/components/SectionLabel';
import { useSimulator } from '../../simulator/useSimulator';
import { PermissionsSection } from '../panel/PermissionsSection';

export function SystemSettingsScreen(): ReactElement {
  const simulator = useSimulator();
  const openStridejar = (): void => void simulator.runAction(() => simulator.openStridejar());

  return (
    <Screen footer={<Button label="Back to Stridejar" onPress={openStridejar} />}>
      <SectionLabel>Phone settings</SectionLabel>
      <PermissionsSection />
    </Screen>
  );
}
