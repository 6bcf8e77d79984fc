import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import {
  FOCUSED,
  GENTLE,
  getState,
  SECOND_MS,
  selectApps,
  setUpProtection,
  shiftWallClock,
} from './setUp';

async function setUpStrictMode() {
  const { device, app } = await setUpProtection();
  await app.setStrictModeOn(true);
  return { device, app };
}

describe.each([
  ['removeApps', (device: FakeDevice) => selectApps(device, ['A', 'B', 'D'])],
  ['loosenRule', (device: FakeDevice) => device.app!.saveRule(GENTLE)],
  ['reset', (device: FakeDevice) => device.app!.resetAllData()],
  ['disableStrictMode', (device: FakeDevice) => device.app!.setStrictModeOn(false)],
])('%s in strict mode', (change, startChange) => {
  it('stores nothing while its confirmation is pending', async () => {
    const { device } = await setUpStrictMode();
    const { dataVersion } = getState(device);

    void startChange(device);
    await device.waitUntilIdle();

    expect(getState(device)).toMatchObject({ dataVersion, pendingConfirmation: { change } });
  });

  it('applies when it is approved after 30 s', async () => {
    const { device, app } = await setUpStrictMode();
    const outcome = startChange(device);
    await device.clock.advanceTime(30 * SECOND_MS);

    app.approveConfirmation();

    await expect(outcome).resolves.toBe('applied');
  });

  it('is cancelled when the app moves to the background', async () => {
    const { device } = await setUpStrictMode();
    const outcome = startChange(device);
    await device.waitUntilIdle();

    await device.setForeground(false);

    await expect(outcome).resolves.toBe('cancelled');
  });
});

it('refuses an approval after 29 s, even if the clock is set ahead', async () => {
  const { device, app } = await setUpStrictMode();
  void app.resetAllData();
  await device.clock.advanceTime(29 * SECOND_MS);
  shiftWallClock(device, 60 * SECOND_MS);

  expect(app.approveConfirmation).toThrow('remainingMs (1000) is above 0');
});

it('applies a stricter rule at once', async () => {
  const { app } = await setUpStrictMode();

  await expect(app.saveRule(FOCUSED)).resolves.toBe('applied');
});

it('adds an app at once', async () => {
  const { device } = await setUpStrictMode();

  await expect(selectApps(device, ['A', 'B', 'C', 'D'])).resolves.toBe('applied');
});
