import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';
import { walkSteps } from './walkSteps';

describe('figures', () => {
  it('shows the steps to the next credit and to the milestone', async () => {
    await renderApp(await createOnboardedDevice({ steps: 130 }));

    expect(screen.getByText('70 steps to your next 5 min')).toBeOnTheScreen();
    expect(screen.getByText('870 steps to go')).toBeOnTheScreen();
  });

  it('also shows a balance of 395 minutes in hours', async () => {
    await renderApp(await createOnboardedDevice({ steps: 7948 }));

    expect(screen.getByText('6 h 35 min for your apps')).toBeOnTheScreen();
  });

  it('shows a credit in a toast that disappears', async () => {
    const device = await createOnboardedDevice();
    await renderApp(device);

    await walkSteps(device, 100);
    expect(screen.getByText('+5 min')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(3000));
    expect(screen.queryByText('+5 min')).toBeNull();
  });
});

describe('refresh', () => {
  it('credits new health samples on pull to refresh', async () => {
    const device = await createOnboardedDevice();
    await renderApp(device);
    device.health.addSample({ steps: 400 });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByLabelText('20 minutes in your jar')).toBeOnTheScreen();
  });

  it('updates the refresh time when it is pressed', async () => {
    const device = await createOnboardedDevice({ steps: 100 });
    await renderApp(device);
    await act(() => device.clock.advanceTime(600_000));

    await pressButton(device, /Updated 8:00/);

    expect(await screen.findByText(/Updated 8:10/)).toBeOnTheScreen();
  });

  it('reports a failed health read and keeps the refresh time', async () => {
    const device = await createOnboardedDevice({ steps: 100 });
    await renderApp(device);
    await act(() => device.clock.advanceTime(600_000));
    device.health.failNextCall();

    await pressButton(device, /Updated 8:00/);

    expect(await screen.findByText(/Some steps couldn’t be read/)).toBeOnTheScreen();
    expect(screen.getByText(/Updated 8:00/)).toBeOnTheScreen();
  });
});

describe('entry points', () => {
  it.each([
    { buttonName: /Balanced: 100 steps earn 5 min/, expectedTitle: 'Walking rule' },
    { buttonName: 'Share your progress', expectedTitle: /^Share/ },
    { buttonName: 'Share milestone', expectedTitle: /^Share/ },
    { buttonName: 'Start session', expectedTitle: 'Choose an app' },
  ])('opens a sheet from $buttonName', async ({ buttonName, expectedTitle }) => {
    const device = await createOnboardedDevice({ steps: 1000, appTokens: ['A'] });
    await renderApp(device);

    await pressButton(device, buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('offers no milestone share at 999 steps', async () => {
    await renderApp(await createOnboardedDevice({ steps: 999 }));

    expect(screen.getByText('1 step to go')).toBeOnTheScreen();
    expect(screen.queryByText('Share milestone')).toBeNull();
  });

  it('disables Start session with a hint while the balance is 0', async () => {
    await renderApp(await createOnboardedDevice({ appTokens: ['A'] }));

    expect(screen.getByRole('button', { name: 'Start session' })).toBeDisabled();
    expect(screen.getByText('Your jar is empty. A short walk fills it.')).toBeOnTheScreen();
  });

  it('asks for a selection while no app is protected', async () => {
    await renderApp(await createOnboardedDevice());

    expect(screen.getByText('First, choose the apps to protect.')).toBeOnTheScreen();
  });

  it('opens an active session that has used the whole balance', async () => {
    const device = await createOnboardedDevice({
      steps: 200,
      appTokens: ['A'],
      sessionMinutes: 10,
    });
    await renderApp(device);

    await pressButton(device, 'View session');

    expect(screen.getByRole('button', { name: 'End Early' })).toBeOnTheScreen();
  });
});
