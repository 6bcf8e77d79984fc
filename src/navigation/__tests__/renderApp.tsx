import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../../App';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import type { AppServices } from '../../services/appServices';
import { AppIdentity } from '../../shared/components/AppIdentity';
import type { PlatformComponents } from '../../shared/platformComponents';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** An app's name is its token. `fireEvent.changeText` on the time picker selects a time. */
const TEST_COMPONENTS: PlatformComponents = {
  AppLabel: ({ appToken }) => <AppIdentity name={appToken} iconUri={null} />,
  TimePicker: ({ time, onChange, accessibilityLabel }) => (
    <TextInput aria-label={accessibilityLabel} value={time} onChangeText={onChange} />
  ),
};

interface RenderOptions {
  components?: Partial<PlatformComponents>;
  setNativeAppearance?: (appearance: string) => void;
  /** Called for each React commit. */
  onCommit?: () => void;
}

/** Launches the app on `device`, replacing a running instance, and renders it. */
export async function renderApp(
  device: FakeDevice,
  { components, setNativeAppearance, onCommit }: RenderOptions = {},
): Promise<AppServices> {
  const services = await device.launchApp();
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <Profiler id="App" onRender={() => onCommit?.()}>
        <App
          services={services}
          components={{ ...TEST_COMPONENTS, ...components }}
          setNativeAppearance={setNativeAppearance}
        />
      </Profiler>
    </SafeAreaProvider>,
  );
  // The first pass loads the fonts and mounts the navigator. The second opens the launch URL.
  await act(() => device.waitUntilIdle());
  await act(() => device.waitUntilIdle());
  return services;
}

/** Presses the button with the accessible name `name`, and awaits the work that it starts. */
export async function pressButton(device: FakeDevice, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => device.waitUntilIdle());
}

export function openTab(device: FakeDevice, title: string): Promise<void> {
  return pressButton(device, new RegExp(`^${title}, tab`));
}
