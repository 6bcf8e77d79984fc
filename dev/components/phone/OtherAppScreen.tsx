import type { ReactElement } from 'react';

import type { InstalledApp } from '../../../src/services/ports';
import { AppIdentity } from '../../../src/shared/components/AppIdentity';
import { Button } from '../../../src/shared/components/Button';
import { IconTile } from '../../../src/shared/components/IconTile';
import { Screen } from '../../../src/shared/components/Screen';
import { useSimulator } from '../../simulator/useSimulator';
import { CenteredMessage } from './CenteredMessage';

export function OtherAppScreen({ app }: { app: InstalledApp }): ReactElement {
  const simulator = useSimulator();
  const showHome = (): void =>
    void simulator.runAction(() => simulator.showScreen({ name: 'home' }));

  return (
    <Screen footer={<Button label="Home Screen" variant="secondary" onPress={showHome} />}>
      <AppIdentity name={app.name} iconUri={app.iconUri} />
      <CenteredMessage title={`${app.name} is open`} message="Nothing blocks this app right now.">
        <IconTile icon="lock-open-outline" size={72} />
      </CenteredMessage>
    </Screen>
  );
}
