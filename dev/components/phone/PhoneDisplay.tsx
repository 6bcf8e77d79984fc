import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../../App';
import { JarMark } from '../../../src/shared/components/JarMark';
import type { PlatformComponents } from '../../../src/shared/platformComponents';
import { useSimulator } from '../../simulator/useSimulator';
import { AppLabel } from '../../standIns/AppLabel';
import { TimePicker } from '../../standIns/TimePicker';
import { BlockScreen } from './BlockScreen';
import { CenteredMessage } from './CenteredMessage';
import { HomeScreen } from './HomeScreen';
import { OtherAppScreen } from './OtherAppScreen';
import { SystemSettingsScreen } from './SystemSettingsScreen';

const COMPONENTS: PlatformComponents = { AppLabel, TimePicker };
const MemoizedApp = memo(App);

/** Stridejar stays mounted under the other screens while it runs in the background. */
export function PhoneDisplay(): ReactElement {
  const { app, launchCount, screen, device } = useSimulator();
  const isCovered = screen.name !== 'stridejar';

  return (
    <>
      <View testID="stridejar" aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
        {app !== null && <MemoizedApp key={launchCount} services={app} components={COMPONENTS} />}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {screen.name === 'home' && <HomeScreen />}
          {screen.name === 'systemSettings' && <SystemSettingsScreen />}
          {screen.name === 'loadingHistory' && (
            <CenteredMessage title="Walking for 90 days" message="This takes a few seconds.">
              <JarMark size={112} />
            </CenteredMessage>
          )}
          {screen.name === 'otherApp' &&
            (device.screenTime.isBlocked(screen.app.token) ? (
              <BlockScreen app={screen.app} />
            ) : (
              <OtherAppScreen app={screen.app} />
            ))}
        </View>
      )}
    </>
  );
}
