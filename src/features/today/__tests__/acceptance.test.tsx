import { act, screen } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { MS_PER_HOUR } from '../../../domain/time';
import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';
import { walkSteps } from './walkSteps';

async function completeOnboarding(device: FakeDevice): Promise<void> {
  await pressButton(device, 'Get started');
  await pressButton(device, /^Grant/);
  await pressButton(device, /^Grant/);
  await pressButton(device, /^Grant/);
  await pressButton(device, 'Save');
}

describe('Acceptance: first credit', () => {
  it('credits 25 minutes for 500 steps after a fresh install', async () => {
    const device = await createFakeDevice({
      permissions: { health: 'notRequested', motion: 'notRequested', screenTime: 'notRequested' },
    });
    const app = await renderApp(device);
    await completeOnboarding(device);
    expect(screen.getByLabelText('0 minutes in your jar')).toBeOnTheScreen();

    await walkSteps(device, 500);

    expect(screen.getByLabelText('25 minutes in your jar')).toBeOnTheScreen();
    expect(app.getDayDetail('2027-01-07')?.creditGroups).toMatchObject([
      { steps: 500, minutes: 25 },
    ]);
  });
});

describe('Acceptance: remainder carries forward', () => {
  it('credits 200 steps when 70 steps follow 130', async () => {
    const device = await createOnboardedDevice({ steps: 130 });
    const app = await renderApp(device);
    expect(screen.getByLabelText('5 minutes in your jar')).toBeOnTheScreen();

    await walkSteps(device, 70);

    expect(screen.getByLabelText('10 minutes in your jar')).toBeOnTheScreen();
    expect(app.store.getState().today.creditedSteps).toBe(200);
  });
});

describe('Acceptance: balance carries over midnight', () => {
  it('keeps 40 minutes when the step count restarts at 0', async () => {
    const device = await createOnboardedDevice({ now: '2027-01-07T23:59:00-05:00', steps: 800 });
    await renderApp(device);

    await act(() => device.clock.advanceTime(120_000));

    expect(screen.getByLabelText('0 steps today')).toBeOnTheScreen();
    expect(screen.getByLabelText('40 minutes in your jar')).toBeOnTheScreen();
  });
});

describe('Acceptance: streak counting', () => {
  it('shows a streak of 1 after days with 1,200, 900 and 1,050 steps', async () => {
    const device = await createOnboardedDevice({ steps: 1200 });
    for (const steps of [900, 1050]) {
      await device.clock.advanceTime(24 * MS_PER_HOUR);
      device.recordSteps(steps);
    }

    await renderApp(device);

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('Thursday, January 7: milestone met')).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday, January 8: milestone not met')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday, January 9: milestone met')).toBeOnTheScreen();
  });
});

describe('Acceptance: health permission denied', () => {
  describe.each([
    { platform: 'ios', expectedTitle: 'No steps from Health' },
    { platform: 'android', expectedTitle: 'Health Connect access is off' },
  ] as const)('on $platform', ({ platform, expectedTitle }) => {
    it('shows a notice that links to the system settings', async () => {
      const device = await createOnboardedDevice({ platform, permissions: { health: 'denied' } });
      await renderApp(device);

      await pressButton(device, 'Open Settings');

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(device.systemSettings.openedPermissions).toEqual(['health']);
    });

    it('credits live motion steps', async () => {
      const device = await createOnboardedDevice({ platform, permissions: { health: 'denied' } });
      await renderApp(device);

      await walkSteps(device, 300);

      expect(screen.getByLabelText('300 steps today')).toBeOnTheScreen();
      expect(screen.getByLabelText('15 minutes in your jar')).toBeOnTheScreen();
    });
  });
});

describe('Acceptance: widget refresh', () => {
  it('writes the balance that Today shows after a credit', async () => {
    const device = await createOnboardedDevice({ steps: 100 });
    await renderApp(device);
    expect(device.widget.snapshot).toMatchObject({ steps: 100, balance: 5 });

    await walkSteps(device, 100);

    expect(screen.getByLabelText('10 minutes in your jar')).toBeOnTheScreen();
    expect(device.widget.snapshot).toMatchObject({ steps: 200, balance: 10 });
  });
});
