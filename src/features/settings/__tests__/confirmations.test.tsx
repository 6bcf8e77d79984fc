import { act, screen } from '@testing-library/react-native';

import { advanceTime, setSwitch } from '../../../navigation/__tests__/interactions';
import { pressButton } from '../../../navigation/__tests__/renderApp';
import { openSettings } from './openSettings';

async function openStrictSettings() {
  const { device } = await openSettings();
  await setSwitch(device, 'Strict mode', true);
  return { device };
}

describe('Reset all data', () => {
  it('erases the balance, unblocks the apps and returns to onboarding', async () => {
    const { device, app } = await openSettings();

    await pressButton(device, /Reset all data/);
    await pressButton(device, 'Erase everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(app.store.getState().balanceMinutes).toBe(0);
    expect(device.screenTime.isBlocked('A')).toBe(false);
  });

  it('keeps the data on Cancel', async () => {
    const { device, app } = await openSettings();

    await pressButton(device, /Reset all data/);
    await pressButton(device, 'Cancel');

    expect(app.store.getState().balanceMinutes).toBe(25);
  });

  it('keeps the data and shows an error when the blocks cannot be cleared', async () => {
    const { device, app } = await openSettings();
    device.screenTime.failNextCall('clearAll');

    await pressButton(device, /Reset all data/);
    await pressButton(device, 'Erase everything');

    expect(screen.getByText(/your data is still here/)).toBeOnTheScreen();
    expect(app.store.getState().balanceMinutes).toBe(25);
  });
});

describe('Strict mode', () => {
  it('switches off after the 30-second confirmation', async () => {
    const { device } = await openStrictSettings();
    await setSwitch(device, 'Strict mode', false);
    await advanceTime(device, 29_000);
    expect(screen.getByRole('button', { name: 'Wait 1 second' })).toBeDisabled();

    await advanceTime(device, 1000);
    await pressButton(device, 'Turn off');

    expect(screen.getByRole('switch', { name: 'Strict mode' })).not.toBeChecked();
  });

  it('shows the requested switch value until the confirmation is cancelled', async () => {
    const { device } = await openStrictSettings();
    const strictModeSwitch = screen.getByRole('switch', { name: 'Strict mode' });
    await setSwitch(device, 'Strict mode', false);
    expect(strictModeSwitch).not.toBeChecked();

    await pressButton(device, 'Cancel');

    expect(strictModeSwitch).toBeChecked();
  });

  it('restarts the delay after Cancel', async () => {
    const { device } = await openStrictSettings();
    await setSwitch(device, 'Strict mode', false);
    await advanceTime(device, 30_000);

    await pressButton(device, 'Cancel');
    await setSwitch(device, 'Strict mode', false);

    expect(screen.getByRole('button', { name: 'Wait 30 seconds' })).toBeDisabled();
  });

  it('cancels the confirmation when the app enters the background', async () => {
    const { device } = await openStrictSettings();
    await setSwitch(device, 'Strict mode', false);

    await act(() => device.setForeground(false));
    await act(() => device.setForeground(true));

    expect(screen.queryByText('Turn off strict mode?')).not.toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Strict mode' })).toBeChecked();
  });

  it('resets after a single, delayed confirmation', async () => {
    const { device } = await openStrictSettings();
    await pressButton(device, /Reset all data/);
    expect(screen.getByRole('button', { name: 'Wait 30 seconds' })).toBeDisabled();

    await advanceTime(device, 30_000);
    await pressButton(device, 'Erase everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});
