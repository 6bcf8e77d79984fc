import { screen } from '@testing-library/react-native';

import { createFakeDevice, type FakeDeviceOptions } from '../../../../dev/fakes/createFakeDevice';
import { setSwitch } from '../../../navigation/__tests__/interactions';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';

async function startOnboarding({ permissions, ...options }: FakeDeviceOptions = {}) {
  const device = await createFakeDevice({
    ...options,
    permissions: {
      health: 'notRequested',
      motion: 'notRequested',
      screenTime: 'notRequested',
      ...permissions,
    },
  });
  const app = await renderApp(device);
  await pressButton(device, 'Get started');
  return { device, app };
}

describe('Onboarding', () => {
  it('requests the three permissions and ends on Rule Setup', async () => {
    const { device, app } = await startOnboarding();

    await pressButton(device, 'Grant');
    await pressButton(device, 'Grant');
    await pressButton(device, 'Grant');

    expect(screen.getByText('Set your walking rule')).toBeOnTheScreen();
    expect(app.store.getState().permissions).toMatchObject({
      health: 'granted',
      motion: 'granted',
      screenTime: 'granted',
    });
  });

  it('opens Today after Save when every permission is skipped', async () => {
    const { device, app } = await startOnboarding();

    await pressButton(device, 'Skip');
    await pressButton(device, 'Skip');
    await pressButton(device, 'Skip');
    await pressButton(device, 'Save');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
    expect(app.store.getState().permissions).toMatchObject({
      health: 'notRequested',
      motion: 'notRequested',
      screenTime: 'notRequested',
    });
  });

  it('opens the next step after the user denies a permission', async () => {
    const { device } = await startOnboarding();
    device.motion.setRequestResult('permanentlyDenied');
    await pressButton(device, 'Skip');

    await pressButton(device, 'Grant');

    expect(screen.getByLabelText('Step 3 of 4')).toBeOnTheScreen();
  });

  it('stays on the step and shows an error when the request fails', async () => {
    const { device } = await startOnboarding();
    device.health.failNextCall('requestPermission');

    await pressButton(device, 'Grant');

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('replaces Grant with Continue on a step that is already granted', async () => {
    const { device } = await startOnboarding();
    await pressButton(device, 'Grant');

    await pressButton(device, 'Back');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Grant' })).not.toBeOnTheScreen();
  });

  it('links to the system settings for a permanently denied permission', async () => {
    const { device } = await startOnboarding({ permissions: { motion: 'permanentlyDenied' } });
    await pressButton(device, 'Skip');

    await pressButton(device, 'Open Settings');

    expect(device.systemSettings.openedPermissions).toEqual(['motion']);
  });

  it('continues past a permission that the device lacks', async () => {
    const { device } = await startOnboarding({ permissions: { health: 'unavailable' } });

    await pressButton(device, 'Continue');

    expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
  });

  it('offers to install Health Connect when Android lacks it', async () => {
    const { device } = await startOnboarding({
      platform: 'android',
      permissions: { health: 'unavailable' },
    });

    await pressButton(device, 'Get Health Connect');

    expect(device.systemSettings.openedPermissions).toEqual(['health']);
  });

  it('credits wheelchair pushes when they are enabled on the health step', async () => {
    const { device, app } = await startOnboarding();
    device.health.addWheelchairPushes(300);

    await setSwitch(device, 'Count wheelchair pushes as steps', true);
    await pressButton(device, 'Grant');
    await pressButton(device, 'Skip');
    await pressButton(device, 'Skip');
    await pressButton(device, 'Save');

    expect(app.store.getState().balanceMinutes).toBe(15);
  });

  it('uses the Android names of the permissions on Android', async () => {
    const { device } = await startOnboarding({ platform: 'android' });

    expect(screen.getByText(/Health Connect/)).toBeOnTheScreen();
    await pressButton(device, 'Skip');
    expect(screen.getByText(/physical activity/)).toBeOnTheScreen();
    await pressButton(device, 'Skip');
    expect(screen.getByText(/accessibility/)).toBeOnTheScreen();
    expect(screen.queryByText(/Screen Time|Apple/, { includeHiddenElements: true })).toBeNull();
  });
});
