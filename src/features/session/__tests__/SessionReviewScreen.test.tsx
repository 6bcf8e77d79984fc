import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { advanceTime, selectRadio } from '../../../navigation/__tests__/interactions';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';
import { openReview, selectApp } from './sessionActions';

/** The default of 1,000 steps earns 50 minutes. */
async function setUpReview(steps = 1000) {
  const device = await createOnboardedDevice({ steps, appTokens: ['A', 'B'] });
  const app = await renderApp(device);
  await openReview(device, 'A');
  return { device, app };
}

describe('SessionReviewScreen', () => {
  it('shows the balance before and after and the end time for a shortcut', async () => {
    const { device } = await setUpReview();

    await selectRadio(device, '30 min');

    expect(screen.getByLabelText('Balance now, 50 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance after, 20 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ends at, 8:30 AM')).toBeOnTheScreen();
  });

  it('updates the end time while the screen stays open', async () => {
    const { device } = await setUpReview();

    await advanceTime(device, 120_000);

    expect(screen.getByLabelText('Ends at, 8:17 AM')).toBeOnTheScreen();
  });

  it('limits the duration to 120 minutes with a larger balance', async () => {
    await setUpReview(8000);

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ max: 120 });
  });

  it('repeats a long press until the duration equals the balance', async () => {
    await setUpReview();

    fireEvent(screen.getByRole('button', { name: 'One minute more' }), 'longPress');
    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 50 });
  });

  it('applies the decrement action of a screen reader', async () => {
    await setUpReview();

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '14 minutes' });
  });

  it('defaults to the duration of the last session', async () => {
    const { device } = await setUpReview();
    await selectRadio(device, '5 min');
    await pressButton(device, 'One minute more');
    await pressButton(device, 'Confirm');
    await pressButton(device, 'End Early');

    await openReview(device, 'B');

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 6 });
  });

  it('starts the session for the app chosen after Change', async () => {
    const { device } = await setUpReview();

    await pressButton(device, 'Change');
    await selectApp(device, 'B');
    await pressButton(device, 'Confirm');

    expect(device.screenTime.blockedTokens).toEqual(['A']);
  });

  it('debits nothing on Cancel', async () => {
    const { device } = await setUpReview();

    await pressButton(device, 'Cancel');

    expect(screen.getByLabelText(/^50 minutes in your jar/)).toBeOnTheScreen();
  });

  it('closes when authorization is revoked', async () => {
    const { device } = await setUpReview();

    await act(() => device.screenTime.revokeAuthorization());

    expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start session' })).toBeDisabled();
  });

  it('debits once when Confirm is pressed twice', async () => {
    const { device, app } = await setUpReview();

    fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    await pressButton(device, 'Confirm');

    expect(app.store.getState().balanceMinutes).toBe(35);
  });

  it('stays open and shows an error when unblock fails', async () => {
    const { device } = await setUpReview();
    device.screenTime.failNextCall('unblock');

    await pressButton(device, 'Confirm');

    expect(screen.getByText(/^The session couldn’t start/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance now, 50 min')).toBeOnTheScreen();
  });
});
