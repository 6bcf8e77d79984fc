import { act, screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { AppsScreen } from '../../features/apps/screens/AppsScreen';
import { ProgressScreen } from '../../features/progress/screens/ProgressScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { walkSteps } from '../../features/today/__tests__/walkSteps';
import { TodayScreen } from '../../features/today/screens/TodayScreen';
import { createOnboardedDevice } from './createOnboardedDevice';
import { openTab, renderApp } from './renderApp';

const TAB_SCREENS = {
  Today: TodayScreen,
  Apps: AppsScreen,
  Progress: ProgressScreen,
  Settings: SettingsScreen,
};

interface TestInstance {
  type: unknown;
  props: object;
}

/** Returns the props of the host elements in `tabScreen`. A render replaces these objects. */
function listHostProps(tabScreen: unknown): object[] {
  return screen.root
    .find((instance: TestInstance) => instance.type === tabScreen)
    .findAll((instance: TestInstance) => typeof instance.type === 'string')
    .map((instance: TestInstance) => instance.props);
}

async function listTabsRenderedBy(action: () => Promise<void>): Promise<string[]> {
  const previousProps = new Set(Object.values(TAB_SCREENS).flatMap(listHostProps));
  await action();
  return Object.entries(TAB_SCREENS)
    .filter(([, tabScreen]) => listHostProps(tabScreen).some((props) => !previousProps.has(props)))
    .map(([tabName]) => tabName);
}

/** Mounts all four tabs and leaves Today focused. */
async function renderAllTabs(onCommit?: () => void): Promise<FakeDevice> {
  const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });
  await renderApp(device, { onCommit });
  for (const title of ['Apps', 'Progress', 'Settings', 'Today']) await openTab(device, title);
  return device;
}

describe('a motion tick', () => {
  it('renders nothing without new steps', async () => {
    const onCommit = jest.fn();
    const device = await renderAllTabs(onCommit);
    onCommit.mockClear();

    await act(() => device.motion.emitReading());

    expect(device.motion.isStarted).toBe(true);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('renders no hidden tab when it credits steps', async () => {
    const device = await renderAllTabs();

    expect(await listTabsRenderedBy(() => walkSteps(device, 100))).toEqual(['Today']);
  });

  it('updates a hidden tab when that tab gains focus', async () => {
    const device = await renderAllTabs();
    await openTab(device, 'Settings');
    await walkSteps(device, 100);

    await openTab(device, 'Today');

    expect(screen.getByLabelText('30 minutes in your jar')).toBeOnTheScreen();
  });
});
