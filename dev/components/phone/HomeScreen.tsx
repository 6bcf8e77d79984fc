import type { ReactElement } from 'react';

import { Button } from '../../../src/shared/components/Button';
import { Card } from '../../../src/shared/components/Card';
import { Screen } from '../../../src/shared/components/Screen';
import { SectionLabel } from '../../../src/shared/components/SectionLabel';
import { useSimulator } from '../../simulator/useSimulator';
import { AppGrid } from './AppGrid';
import { HomeWidget } from './HomeWidget';

export function HomeScreen(): ReactElement {
  const simulator = useSimulator();
  const openStridejar = (): void => void simulator.runAction(() => simulator.openStridejar());

  return (
    <Screen footer={<Button label="Open Stridejar" onPress={openStridejar} />}>
      <SectionLabel>Home Screen</SectionLabel>
      <Card>
        <HomeWidget />
      </Card>
      <AppGrid />
    </Screen>
  );
}
