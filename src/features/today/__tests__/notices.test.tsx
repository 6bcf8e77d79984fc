import { act, screen } from '@testing-library/react-native';

import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';

describe('permission cards', () => {
  it.each([
    { permission: 'health', title: 'Needed for all-day steps' },
    { permission: 'motion', title: 'Needed for live steps' },
    { permission: 'screenTime', title: 'Needed for blocking apps' },
  ])(
    'shows a card for a skipped $permission step until Retry grants it',
    async ({ permission, title }) => {
      const device = await createOnboardedDevice({
        steps: 100,
        permissions: { [permission]: 'notRequested' },
      });
      await renderApp(device);
      expect(screen.getByText(title)).toBeOnTheScreen();

      await pressButton(device, 'Retry');

      expect(screen.queryByText(title)).toBeNull();
    },
  );

  it('links a permanently denied permission to the system settings', async () => {
    const device = await createOnboardedDevice({
      steps: 100,
      permissions: { motion: 'permanentlyDenied' },
    });
    await renderApp(device);

    await pressButton(device, 'Open Settings');

    expect(device.systemSettings.openedPermissions).toEqual(['motion']);
  });

  it('offers no action for a missing step sensor', async () => {
    await renderApp(
      await createOnboardedDevice({ steps: 100, permissions: { motion: 'unavailable' } }),
    );

    expect(screen.getByText(/This phone has no step sensor/)).toBeOnTheScreen();
    expect(screen.queryByText(/Retry|Open Settings/)).toBeNull();
  });

  it('offers to install Health Connect when Android lacks it', async () => {
    const device = await createOnboardedDevice({
      platform: 'android',
      permissions: { health: 'unavailable' },
    });
    await renderApp(device);

    await pressButton(device, 'Get Health Connect');

    expect(device.systemSettings.openedPermissions).toEqual(['health']);
  });

  it('offers no installation when an iOS device has no health store', async () => {
    await renderApp(await createOnboardedDevice({ permissions: { health: 'unavailable' } }));

    expect(screen.getByText(/This device has no Health data/)).toBeOnTheScreen();
    expect(screen.queryByText('Get Health Connect')).toBeNull();
  });

  it('replaces the next credit with a hint when neither step source is permitted', async () => {
    await renderApp(
      await createOnboardedDevice({
        permissions: { health: 'notRequested', motion: 'notRequested' },
      }),
    );

    expect(screen.getByText('Allow step access to start earning')).toBeOnTheScreen();
  });
});

describe('banners', () => {
  it('disables Start session under a banner after a revocation', async () => {
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });
    await renderApp(device);

    await act(() => device.screenTime.revokeAuthorization());

    expect(screen.getByText('Blocking is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start session' })).toBeDisabled();
  });

  it('asks for a new selection when authorization returns on iOS', async () => {
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });
    await renderApp(device);
    await act(() => device.screenTime.revokeAuthorization());

    await pressButton(device, 'Retry');

    expect(screen.getByText('Choose your apps again')).toBeOnTheScreen();
  });

  it('reports a failed reconciliation until Retry succeeds', async () => {
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });
    await renderApp(device);
    await act(() => device.setForeground(false));
    device.screenTime.failNextCall('setProtectedApps');
    await act(() => device.setForeground(true));
    expect(screen.getByText('Your apps may not be blocked')).toBeOnTheScreen();

    await pressButton(device, 'Retry');

    expect(screen.queryByText('Your apps may not be blocked')).toBeNull();
  });

  it('shows a notice and 0 steps when the date precedes the first tracked day', async () => {
    const device = await createOnboardedDevice({ steps: 500 });
    device.clock.setWallClock('2027-01-01T08:00:00-05:00');

    await renderApp(device);

    expect(screen.getByText('Check your phone’s date')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 steps today')).toBeOnTheScreen();
  });
});
