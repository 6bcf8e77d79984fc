import { selectStartSessionAction } from '../selectors';
import { getState, selectApps, setUpProtection, setUpTracking } from './setUp';

describe('Start session', () => {
  it('opens the active session even at balance 0', async () => {
    const { device, app } = await setUpProtection();

    await app.confirmSession({ appToken: 'A', minutesBooked: 25 });

    expect(selectStartSessionAction(getState(device))).toBe('openActiveSession');
  });

  it('opens Apps without a selection, even at balance 0', async () => {
    const { device } = await setUpTracking();

    expect(selectStartSessionAction(getState(device))).toBe('openApps');
  });

  it('is disabled without authorization', async () => {
    const { device } = await setUpProtection();

    await device.screenTime.revokeAuthorization();

    expect(selectStartSessionAction(getState(device))).toBe('disabledNotAuthorized');
  });

  it('opens Apps after a new grant on iOS, where revocation voids the tokens', async () => {
    const { device, app } = await setUpProtection();
    await device.screenTime.revokeAuthorization();

    await app.requestPermission('screenTime');

    expect(selectStartSessionAction(getState(device))).toBe('openApps');
  });

  it('is disabled at balance 0', async () => {
    const { device } = await setUpTracking();

    await selectApps(device, ['A']);

    expect(selectStartSessionAction(getState(device))).toBe('disabledNoBalance');
  });
});
