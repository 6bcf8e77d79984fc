import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../navigation/__tests__/renderApp';
import type { InstalledApp } from '../../../services/ports';
import { DIALOGS, setUpAppsTab } from './setUpAppsTab';

const INSTALLED_APPS: InstalledApp[] = [
  { token: 'loops', name: 'Loops', category: 'video', iconUri: null },
  { token: 'huddle', name: 'Huddle', category: 'social', iconUri: null },
  { token: 'cafe', name: 'Café Chat', category: 'social', iconUri: null },
];

interface PickerOptions {
  appTokens?: string[];
  loadApps?: () => Promise<InstalledApp[]>;
}

async function setUpPicker({
  appTokens,
  loadApps = () => Promise.resolve(INSTALLED_APPS),
}: PickerOptions = {}) {
  const { device } = await setUpAppsTab({
    platform: 'android',
    appTokens,
    dialogs: {
      ...DIALOGS,
      presentAppPicker: (_, selection) => DIALOGS.presentAppPicker(loadApps, selection),
    },
  });
  await pressButton(device, appTokens ? 'Edit' : 'Choose Apps');
  return device;
}

function pressCheckbox(name: string): void {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

function enterQuery(query: string): void {
  fireEvent.changeText(screen.getByLabelText('Search apps'), query);
}

function getCheckboxLabels(): string[] {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('AppPickerSheet', () => {
  it('lists apps by category and name', async () => {
    await setUpPicker();

    expect(getCheckboxLabels()).toEqual(['Social', 'Café Chat', 'Huddle', 'Video', 'Loops']);
  });

  it('protects the current apps of a selected category', async () => {
    const device = await setUpPicker();

    pressCheckbox('Social');
    await pressButton(device, 'Protect 2 apps');

    expect(device.screenTime.blockedTokens).toEqual(['cafe', 'huddle']);
    expect(screen.getByLabelText('1 category')).toBeOnTheScreen();
  });

  it('does not select an app that is installed after its category was selected', async () => {
    const installedApps = [...INSTALLED_APPS];
    const device = await setUpPicker({ loadApps: () => Promise.resolve(installedApps) });
    pressCheckbox('Social');
    await pressButton(device, 'Protect 2 apps');
    installedApps.push({ token: 'glimpse', name: 'Glimpse', category: 'social', iconUri: null });

    await pressButton(device, 'Edit');

    expect(screen.getByRole('checkbox', { name: 'Glimpse' })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Social' })).toBePartiallyChecked();
  });

  it('filters by name, ignoring case and diacritics', async () => {
    await setUpPicker();

    enterQuery('CAFE c');

    expect(getCheckboxLabels()).toEqual(['Social', 'Café Chat']);
  });

  it('keeps selected apps that the search hides', async () => {
    const device = await setUpPicker({ appTokens: ['loops'] });

    enterQuery('hud');
    pressCheckbox('Huddle');
    await pressButton(device, 'Protect 2 apps');

    expect(device.screenTime.blockedTokens).toEqual(['huddle', 'loops']);
  });

  it('shows an empty state when no name matches', async () => {
    await setUpPicker();

    enterQuery('zebra');

    expect(screen.getByText('No apps found')).toBeOnTheScreen();
  });

  it('discards changes on Cancel', async () => {
    const device = await setUpPicker({ appTokens: ['loops'] });

    pressCheckbox('Social');
    await pressButton(device, 'Cancel');

    expect(device.screenTime.blockedTokens).toEqual(['loops']);
  });

  it('closes when a deep link opens another screen', async () => {
    const device = await setUpPicker();

    await act(() => device.openLink('stridejar://progress'));
    await openTab(device, 'Apps');

    expect(screen.queryByLabelText('Search apps')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose Apps' })).toBeEnabled();
  });

  it('disables saving an empty first selection', async () => {
    await setUpPicker();

    expect(screen.getByRole('button', { name: 'Choose at least one app' })).toBeDisabled();
  });

  it('clears the selection when all apps are deselected', async () => {
    const device = await setUpPicker({ appTokens: ['cafe', 'huddle'] });

    pressCheckbox('Social');
    await pressButton(device, 'Stop protecting all apps');

    expect(screen.getByText('No apps protected yet')).toBeOnTheScreen();
  });

  it('drops the token of an uninstalled app', async () => {
    const device = await setUpPicker({ appTokens: ['loops', 'uninstalled'] });

    await pressButton(device, 'Protect 1 app');

    expect(device.screenTime.blockedTokens).toEqual(['loops']);
  });

  it('shows a loading state while loadApps is pending', async () => {
    await setUpPicker({ loadApps: () => new Promise(() => undefined) });

    expect(screen.getByText('Finding your apps…')).toBeOnTheScreen();
  });

  it('loads the apps on Retry after loadApps rejects', async () => {
    const loadApps = jest
      .fn()
      .mockRejectedValueOnce(new Error('Package query failed'))
      .mockResolvedValue(INSTALLED_APPS);
    const device = await setUpPicker({ loadApps });
    expect(screen.getByText('We couldn’t load your apps')).toBeOnTheScreen();

    await pressButton(device, 'Retry');

    expect(screen.getByRole('checkbox', { name: 'Loops' })).toBeOnTheScreen();
  });

  it('renders fewer than 50 rows for 500 apps', async () => {
    const installedApps = Array.from({ length: 500 }, (_, index): InstalledApp => ({
      token: `app-${index}`,
      name: `App ${index}`,
      category: 'other',
      iconUri: null,
    }));

    await setUpPicker({ loadApps: () => Promise.resolve(installedApps) });

    expect(getCheckboxLabels().length).toBeLessThan(50);
  });
});
