import type { ReactElement } from 'react';

import type { InstalledApp } from '../../../src/services/ports';
import { AppIdentity } from '../../../src/shared/components/AppIdentity';
import { Button } from '../../../src/shared/components/Button';
import { JarMark } from '../../../src/shared/components/JarMark';
import { Screen } from '../../../src/shared/components/Screen';
import { useSimulator } from '../../simulator/useSimulator';
import { CenteredMessage } from './CenteredMessage';

/** Stands in for the iOS shield and the Android block screen, with the text that the app saved. */
export function BlockScreen({ app }: { app: InstalledApp }): ReactElement | null {
  const simulator = useSimulator();
  const content = simulator.device.screenTime.blockScreenContent;
  if (content === null) return null;
  const hasDayEnded = simulator.device.clock.getNow() >= content.dayEndAt;
  const sessionUrl = `stridejar://session?app=${encodeURIComponent(app.token)}`;

  const footer = (
    <>
      <Button
        label={content.openButton}
        onPress={() => void simulator.runAction(() => simulator.openStridejar(sessionUrl))}
      />
      <Button
        label={content.closeButton}
        variant="plain"
        onPress={() => void simulator.runAction(() => simulator.showScreen({ name: 'home' }))}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <AppIdentity name={app.name} iconUri={app.iconUri} />
      <CenteredMessage
        title={content.title}
        message={hasDayEnded ? content.messageAfterDayEnd : content.message}
      >
        <JarMark size={112} />
      </CenteredMessage>
    </Screen>
  );
}
