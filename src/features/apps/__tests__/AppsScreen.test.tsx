import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../navigation/__tests__/renderApp';
import { setUpAppsTab } from './setUpAppsTab';

describe('AppsScreen', () => {
  it('shows the counts, the apps and the note after a selection', async () => {
    const { device } = await setUpAppsTab();
    device.screenTime.setPickerResult(['A', 'B', 'C'], 1);

    await pressButton(device, 'Choose Apps');

    expect(screen.getByLabelText('3 apps protected')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 category')).toBeOnTheScreen();
    expect(screen.getAllByText('Blocked')).toHaveLength(3);
    expect(screen.getByText(/Websites are not supported/)).toBeOnTheScreen();
  });

  it('shows the note before the first selection', async () => {
    await setUpAppsTab();

    expect(screen.getByText(/Websites are not supported/)).toBeOnTheScreen();
  });

  it('marks only the app of the active session', async () => {
    await setUpAppsTab({ steps: 500, appTokens: ['A', 'B', 'C'], sessionMinutes: 10 });

    expect(screen.getAllByText('In session')).toHaveLength(1);
  });

  it('requests authorization before the first selection', async () => {
    const { device } = await setUpAppsTab({ permissions: { screenTime: 'notRequested' } });
    device.screenTime.setPickerResult(['A']);
    expect(screen.getByText('We’ll ask for Screen Time access first.')).toBeOnTheScreen();

    await pressButton(device, 'Choose Apps');

    expect(device.screenTime.blockedTokens).toEqual(['A']);
  });

  it('links to the system settings when authorization is permanently denied', async () => {
    await setUpAppsTab({ permissions: { screenTime: 'permanentlyDenied' } });

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Choose Apps' })).toBeDisabled();
  });

  it('refuses 51 apps on iOS and keeps the previous selection', async () => {
    const { device } = await setUpAppsTab({ appTokens: ['A'] });
    device.screenTime.setPickerResult(Array.from({ length: 51 }, (_, index) => `app-${index}`));

    await pressButton(device, 'Edit');

    expect(
      screen.getByText(/You chose 51 apps, and this phone can block up to 50/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('1 app protected')).toBeOnTheScreen();
  });

  it('applies a removal in strict mode only after the delayed confirmation', async () => {
    const { device, app } = await setUpAppsTab({ appTokens: ['A', 'B'] });
    await act(() => app.setStrictModeOn(true));
    device.screenTime.setPickerResult(['B']);
    await pressButton(device, 'Edit');
    expect(screen.getByRole('button', { name: 'Wait 30 seconds' })).toBeDisabled();
    expect(device.screenTime.blockedTokens).toEqual(['A', 'B']);

    await act(() => device.clock.advanceTime(30_000));
    act(() => jest.advanceTimersByTime(1000));
    await pressButton(device, 'Remove apps');

    expect(device.screenTime.blockedTokens).toEqual(['B']);
  });
});

describe('AppsScreen after a revocation', () => {
  it.each([
    ['ios', 'Screen Time access is off'],
    ['android', 'Accessibility access is off'],
  ] as const)('is read-only on %s', async (platform, expectedTitle) => {
    const { device } = await setUpAppsTab({ platform, appTokens: ['A', 'B'] });

    await act(() => device.screenTime.revokeAuthorization());

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText('2 apps chosen')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  });

  it('asks for a new selection after a new grant on iOS', async () => {
    const { device } = await setUpAppsTab({ appTokens: ['A', 'B'] });
    await act(() => device.screenTime.revokeAuthorization());

    await pressButton(device, 'Turn it back on');

    expect(screen.getByText('Choose your apps again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose Apps' })).toBeEnabled();
  });

  it('keeps the selection after a new grant on Android', async () => {
    const { device } = await setUpAppsTab({ platform: 'android', appTokens: ['A', 'B'] });
    await act(() => device.screenTime.revokeAuthorization());

    await pressButton(device, 'Turn it back on');
    await pressButton(device, 'Accept');

    expect(screen.getAllByText('Blocked')).toHaveLength(2);
  });
});
