import { screen } from '@testing-library/react-native';

import type { FakeDeviceOptions } from '../../../../dev/fakes/createFakeDevice';
import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { advanceTime } from '../../../navigation/__tests__/interactions';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';
import { Countdown } from '../components/Countdown';

/** Opens a 10-minute session that started at 08:00. */
async function setUpActiveSession(options: FakeDeviceOptions = {}) {
  const device = await createOnboardedDevice({
    steps: 500,
    appTokens: ['A'],
    sessionMinutes: 10,
    ...options,
  });
  const app = await renderApp(device);
  await pressButton(device, 'View session');
  return { device, app };
}

describe('ActiveSessionScreen', () => {
  it('shows the remaining time and the end time', async () => {
    const { device } = await setUpActiveSession();

    await advanceTime(device, 200_000);

    expect(screen.getByRole('timer', { name: '6 minutes and 40 seconds left' })).toHaveTextContent(
      '06:40until 8:10 AM',
    );
  });

  it('renders only the countdown on a tick', async () => {
    const { device } = await setUpActiveSession();
    await advanceTime(device, 30_000);
    // A render gives each element that it returns a new props object.
    const previousProps = new Map(
      screen.UNSAFE_root.findAll(() => true).map((node) => [node, node.props]),
    );

    await advanceTime(device, 1000);

    const renderedNodes = screen.UNSAFE_root.findAll(
      (node) => node.props !== previousProps.get(node),
    );
    const countdownNodes = screen
      .UNSAFE_getByType(Countdown)
      .findAll((node) => node.type !== Countdown);
    expect(renderedNodes.length).toBeGreaterThan(0);
    expect(
      renderedNodes.filter((node) => !countdownNodes.includes(node)).map((node) => node.type),
    ).toEqual([]);
  });

  it('announces no refund with 59.5 seconds left', async () => {
    const { device } = await setUpActiveSession();

    await advanceTime(device, 540_500);

    expect(screen.getByText(/^Less than a minute left/)).toBeOnTheScreen();
  });

  it('shows a toast and returns to Today when the session expires', async () => {
    const { device } = await setUpActiveSession();

    await advanceTime(device, 600_000);

    expect(screen.getByText('Session ended.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Hide' })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it('ends the session when a clock change moves the countdown to 0', async () => {
    const { device, app } = await setUpActiveSession();

    device.clock.setWallClock('2027-01-07T09:00:00-05:00');
    await advanceTime(device, 1000);

    expect(app.store.getState().activeSession).toBeNull();
  });

  it('keeps the session active on Hide', async () => {
    const { device } = await setUpActiveSession();

    await pressButton(device, 'Hide');

    expect(screen.getByRole('button', { name: 'View session' })).toBeOnTheScreen();
    expect(device.screenTime.isBlocked('A')).toBe(false);
  });

  it('keeps the countdown and shows an error when the re-block of End Early fails', async () => {
    const { device } = await setUpActiveSession();
    device.screenTime.failNextCall('reblockApp');

    await pressButton(device, 'End Early');

    expect(screen.getByText(/^The session couldn’t be ended/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('requests notification permission from the offer on Android', async () => {
    const { device, app } = await setUpActiveSession({
      platform: 'android',
      permissions: { notifications: 'notRequested' },
    });

    await pressButton(device, 'Allow notifications');

    expect(app.store.getState().permissions.notifications).toBe('granted');
    expect(screen.queryByText('See the time left from any app')).not.toBeOnTheScreen();
  });

  it('shows no notification offer on iOS', async () => {
    await setUpActiveSession({ permissions: { notifications: 'notRequested' } });

    expect(screen.queryByText('See the time left from any app')).not.toBeOnTheScreen();
  });
});
