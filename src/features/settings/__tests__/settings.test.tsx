import { act, screen } from '@testing-library/react-native';

import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { selectRadio, setSwitch } from '../../../navigation/__tests__/interactions';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';
import { openSettings } from './openSettings';

describe('Display settings', () => {
  it('applies the Dark appearance', async () => {
    const { device } = await openSettings();

    await pressButton(device, /Appearance/);
    await selectRadio(device, 'Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: '#E7EEF3' });
  });

  it('applies the appearance to system-drawn views', async () => {
    const setNativeAppearance = jest.fn();
    const device = await createOnboardedDevice();
    const app = await renderApp(device, { setNativeAppearance });

    await act(() => app.updatePreferences({ appearance: 'dark' }));

    expect(setNativeAppearance.mock.calls).toEqual([['system'], ['dark']]);
  });

  it('overrides the language of the phone', async () => {
    const { device, app } = await openSettings();

    await pressButton(device, /Language/);
    await selectRadio(device, 'Deutsch');

    expect(app.store.getState().locale.language).toBe('de');
  });
});

describe('Permission rows', () => {
  it('requests a permission that was skipped', async () => {
    const { device, app } = await openSettings({ permissions: { notifications: 'notRequested' } });

    await pressButton(device, /Notifications/);

    expect(app.store.getState().permissions.notifications).toBe('granted');
  });

  it('opens the system settings for a permanently denied permission', async () => {
    const { device } = await openSettings({ permissions: { motion: 'permanentlyDenied' } });

    await pressButton(device, /Motion & Fitness/);

    expect(device.systemSettings.openedPermissions).toEqual(['motion']);
  });

  it('opens the system settings when iOS returns no health data', async () => {
    const { device } = await openSettings({ permissions: { health: 'denied' } });

    await pressButton(device, /No steps found/);

    expect(device.systemSettings.openedPermissions).toEqual(['health']);
  });

  it('offers to install Health Connect when Android lacks it', async () => {
    const { device } = await openSettings({
      platform: 'android',
      permissions: { health: 'unavailable' },
    });

    await pressButton(device, /Tap to install or update/);

    expect(device.systemSettings.openedPermissions).toEqual(['health']);
  });

  it('uses the Android names on Android', async () => {
    await openSettings({ platform: 'android' });

    expect(screen.getByText('Health Connect')).toBeOnTheScreen();
    expect(screen.getByText('Physical activity')).toBeOnTheScreen();
    expect(screen.getByText('Accessibility')).toBeOnTheScreen();
    expect(screen.queryByText(/Screen Time/)).not.toBeOnTheScreen();
  });
});

describe('Wheelchair pushes', () => {
  it('stays off and names the missing permission when it is denied', async () => {
    const { device, app } = await openSettings({ platform: 'android' });
    device.health.wheelchairPermission.setRequestResult('denied');

    await setSwitch(device, 'Count wheelchair pushes as steps', true);

    expect(screen.getByText(/Allow wheelchair pushes in Health Connect/)).toBeOnTheScreen();
    expect(app.store.getState().settings.wheelchairPushesOn).toBe(false);
  });
});

describe('Export', () => {
  it.each([
    { label: /Export a backup/, expectedName: 'stridejar-backup-2027-01-07.json' },
    { label: /Export daily history/, expectedName: 'stridejar-history-2027-01-07.csv' },
  ])('shares $expectedName', async ({ label, expectedName }) => {
    const { device } = await openSettings();

    await pressButton(device, label);

    expect(device.files.sharedFiles).toMatchObject([{ name: expectedName }]);
  });
});

describe('Privacy', () => {
  it('describes the accessibility service instead of Screen Time on Android', async () => {
    const { device } = await openSettings({ platform: 'android' });

    await pressButton(device, /Privacy/);

    expect(screen.getByText(/accessibility service/)).toBeOnTheScreen();
    expect(screen.queryByText(/Screen Time|Apple/)).not.toBeOnTheScreen();
  });
});
