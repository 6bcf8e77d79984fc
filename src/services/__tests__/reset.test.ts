import { listDays } from '../../storage/dayRepository';
import { listSessions } from '../../storage/sessionRepository';
import {
  BALANCED,
  DAY_MS,
  getState,
  MINUTE_MS,
  setUpActiveSession,
  setUpProtection,
  setUpTracking,
} from './setUp';

describe('Reset', () => {
  it('leaves no block at the deadline of the active session', async () => {
    const { device, app } = await setUpActiveSession();
    await device.clock.advanceTime(4 * MINUTE_MS);

    await app.resetAllData();
    await device.clock.advanceTime(6 * MINUTE_MS);

    expect(device.screenTime.blockedTokens).toEqual([]);
  });

  it('clears the widget, the countdown and the reminders', async () => {
    const { device, app } = await setUpActiveSession();
    await app.setReminderOn(true);

    await app.resetAllData();

    expect(device.widget.snapshot).toMatchObject({ steps: 0, balance: 0 });
    expect(device.countdown.content).toBeNull();
    expect(device.reminders.pending).toEqual([]);
  });

  it('deletes the records and returns to onboarding', async () => {
    const { device, app } = await setUpActiveSession();

    await app.resetAllData();

    expect(getState(device)).toMatchObject({
      rule: null,
      selection: null,
      settings: { onboardingDone: false },
    });
    expect([...listDays(device.database), ...listSessions(device.database)]).toEqual([]);
  });

  it('keeps the records when clearing the blocks fails', async () => {
    const { device, app } = await setUpProtection();
    device.screenTime.failNextCall('clearAll');

    await expect(app.resetAllData()).rejects.toMatchObject({ code: 'reset_failed' });
    expect(getState(device).balanceMinutes).toBe(25);
  });

  it('does not credit earlier dates again', async () => {
    const { device, app } = await setUpProtection();
    await device.clock.advanceTime(DAY_MS);
    await app.resetAllData();

    await app.saveRule(BALANCED);

    expect(getState(device).balanceMinutes).toBe(0);
  });

  it('discards a read that began before it', async () => {
    const { device, app } = await setUpTracking();
    device.health.addSample({ steps: 500 });
    device.health.suspendReads();
    void app.refreshSteps();
    await device.waitUntilIdle();
    device.health.lowerTotal(500);
    await app.resetAllData();
    void app.saveRule(BALANCED);
    await device.waitUntilIdle();

    await device.health.resumeReads();

    expect(getState(device).balanceMinutes).toBe(0);
  });
});
