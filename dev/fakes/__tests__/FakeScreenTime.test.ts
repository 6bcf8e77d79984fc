import type { PhonePlatform } from '../../../src/domain/platform';
import { createFakeDevice } from '../createFakeDevice';

/** Unblocks A for 60 s. */
async function setUpUnblockedApp(platform: PhonePlatform) {
  const { screenTime, clock } = await createFakeDevice({ platform });
  screenTime.setProtectedApps(['A']);
  screenTime.scheduleReblock('A', clock.getNow() + 60_000);
  screenTime.unblock('A');
  return { screenTime, clock };
}

describe('FakeScreenTime', () => {
  it('refuses to unblock an app without a scheduled re-block', async () => {
    const { screenTime } = await createFakeDevice();
    screenTime.setProtectedApps(['A']);

    expect(() => screenTime.unblock('A')).toThrow('No future re-block');
  });

  it('refuses the 51st app on iOS', async () => {
    const { screenTime } = await createFakeDevice();
    const tokens = Array.from({ length: 51 }, (_, index) => `app-${index}`);

    expect(() => screenTime.setProtectedApps(tokens)).toThrow('exceeds maxAppCount (50)');
  });

  it.each([
    { platform: 'ios', isBlocked: false },
    { platform: 'android', isBlocked: true },
  ] as const)(
    'has isBlocked $isBlocked at the deadline on $platform after the clock was set back',
    async ({ platform, isBlocked }) => {
      const { screenTime, clock } = await setUpUnblockedApp(platform);

      clock.setWallClock(clock.getNow() - 3_600_000);
      await clock.advanceTime(60_000);

      expect(screenTime.isBlocked('A')).toBe(isBlocked);
    },
  );

  it.each(['ios', 'android'] as const)(
    're-blocks on %s when the clock is set ahead to the deadline',
    async (platform) => {
      const { screenTime, clock } = await setUpUnblockedApp(platform);

      clock.setWallClock(clock.getNow() + 60_000);

      expect(screenTime.isBlocked('A')).toBe(true);
    },
  );
});
