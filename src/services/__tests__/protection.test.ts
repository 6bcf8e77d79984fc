import {
  DAY_MS,
  getState,
  MINUTE_MS,
  SECOND_MS,
  selectApps,
  setUpActiveSession,
  setUpProtection,
  shiftWallClock,
} from './setUp';

describe('reconciliation', () => {
  it('unblocks a session whose process was killed after the debit', async () => {
    const { device, app } = await setUpProtection();
    device.setCallInterceptor((name) => name === 'screenTime.scheduleReblock' && device.killApp());
    await Promise.allSettled([app.confirmSession({ appToken: 'A', minutesBooked: 10 })]);
    device.setCallInterceptor(null);
    await device.clock.advanceTime(MINUTE_MS);

    await device.launchApp();

    expect(getState(device).balanceMinutes).toBe(15);
    expect(device.screenTime.schedule).toMatchObject({
      token: 'A',
      isUnblocked: true,
      endsAt: Date.parse('2027-01-07T08:10:00-05:00'),
    });
  });

  it('schedules the remaining time after the clock is set back', async () => {
    const { device } = await setUpActiveSession();
    await device.clock.advanceTime(4 * MINUTE_MS);
    shiftWallClock(device, -DAY_MS);

    await device.launchApp();

    expect(device.screenTime.schedule?.endsAt).toBe(Date.parse('2027-01-06T08:10:00-05:00'));
  });

  it('does not extend a session when the clock is set back after a reboot', async () => {
    const { device } = await setUpActiveSession();
    await device.clock.advanceTime(4 * MINUTE_MS);
    device.reboot();
    const app = await device.launchApp();

    shiftWallClock(device, -DAY_MS);

    expect(app.getSessionRemainingMs()).toBe(360_000);
  });

  it('reports a failure until a retry succeeds', async () => {
    const { device } = await setUpProtection();
    device.screenTime.failNextCall('setProtectedApps');

    await device.health.deliverUpdate();
    expect(getState(device).hasProtectionError).toBe(true);
    await device.app!.reconcileProtection();
    expect(getState(device).hasProtectionError).toBe(false);
  });
});

describe('selection', () => {
  it('keeps the session when an app is added', async () => {
    const { device } = await setUpActiveSession();

    await selectApps(device, ['A', 'B', 'C', 'D']);

    expect(device.screenTime.blockedTokens).toEqual(['B', 'C', 'D']);
  });

  it('refunds the session when its app is removed', async () => {
    const { device } = await setUpActiveSession();
    await device.clock.advanceTime(4 * MINUTE_MS);

    await selectApps(device, ['B', 'C']);
    await device.clock.advanceTime(6 * MINUTE_MS);

    expect(getState(device).balanceMinutes).toBe(21);
  });

  it('does not block a removed app at the deadline of its session', async () => {
    const { device } = await setUpActiveSession();
    await device.clock.advanceTime(4 * MINUTE_MS);

    await selectApps(device, ['B', 'C']);
    await device.clock.advanceTime(6 * MINUTE_MS);

    expect(device.screenTime.blockedTokens).toEqual(['B', 'C']);
  });

  it('applies a selection whose blocks failed before it starts a session', async () => {
    const { device, app } = await setUpProtection();
    device.screenTime.failNextCall('setProtectedApps');
    device.screenTime.failNextCall('setProtectedApps');
    await Promise.allSettled([selectApps(device, ['B', 'C'])]);

    await app.confirmSession({ appToken: 'B', minutesBooked: 10 });

    expect(device.screenTime.blockedTokens).toEqual(['C']);
  });

  it('refuses 51 apps and keeps the previous selection', async () => {
    const { device } = await setUpProtection();
    const tokens = Array.from({ length: 51 }, (_, index) => `app${index}`);

    await expect(selectApps(device, tokens)).rejects.toMatchObject({
      code: 'too_many_apps',
      excess: { count: 51, limit: 50 },
    });
    expect(device.screenTime.blockedTokens).toEqual(['A', 'B', 'C']);
  });

  it('keeps the selection when the picker is cancelled', async () => {
    const { device } = await setUpProtection();

    await selectApps(device, null);

    expect(device.screenTime.blockedTokens).toEqual(['A', 'B', 'C']);
  });
});

describe('authorization', () => {
  it('ends the session with a refund on revocation', async () => {
    const { device } = await setUpActiveSession();
    await device.clock.advanceTime(4 * MINUTE_MS);

    await device.screenTime.revokeAuthorization();

    expect(getState(device)).toMatchObject({ activeSession: null, balanceMinutes: 21 });
  });

  it('keeps the session while the status is unknown', async () => {
    const { device } = await setUpActiveSession();

    await device.launchApp({ settlesAuthorization: false });

    expect(getState(device).activeSession?.appToken).toBe('A');
    expect(device.screenTime.blockedTokens).toEqual(['B', 'C']);
  });

  it('confirms once an unknown status resolves', async () => {
    const { device } = await setUpProtection();
    const app = await device.launchApp({ settlesAuthorization: false });

    const confirmation = app.confirmSession({ appToken: 'A', minutesBooked: 5 });
    await device.clock.advanceTime(2 * SECOND_MS);
    await device.screenTime.settleAuthorization();
    await confirmation;

    expect(device.screenTime.isBlocked('A')).toBe(false);
  });

  it('refuses Confirm when the status stays unknown for 3 s', async () => {
    const { device } = await setUpProtection();
    const app = await device.launchApp({ settlesAuthorization: false });

    const error = app.confirmSession({ appToken: 'A', minutesBooked: 5 }).catch((reason) => reason);
    await device.clock.advanceTime(3 * SECOND_MS);

    expect(await error).toMatchObject({ code: 'not_authorized' });
  });

  it('keeps a revocation that arrives while the status is being read', async () => {
    const { device, app } = await setUpProtection();

    await Promise.all([app.refreshSteps(), device.screenTime.revokeAuthorization()]);

    expect(getState(device).permissions.screenTime).toBe('denied');
  });

  it('voids the iOS tokens before a new grant if the write at revocation failed', async () => {
    const { device, app } = await setUpProtection();
    device.failNextCall('database.runSync');
    await device.screenTime.revokeAuthorization();

    await app.requestPermission('screenTime');

    expect(getState(device).selection?.isVoided).toBe(true);
  });

  it('blocks the same apps after a new grant on Android', async () => {
    const { device, app } = await setUpProtection({ platform: 'android' });
    await device.screenTime.revokeAuthorization();

    await app.requestPermission('screenTime');

    expect(device.screenTime.blockedTokens).toEqual(['A', 'B', 'C']);
  });
});
