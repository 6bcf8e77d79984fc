import { sweepCalls } from './faultSweep';
import { PLATFORMS, runRandomSequences } from './randomSequences';

const QUICK_RUN_COUNT = 40;

it.each(PLATFORMS)('keeps every invariant in random sequences on %s', async (platform) => {
  const { faultCount } = await runRandomSequences(platform, QUICK_RUN_COUNT);

  expect(faultCount).toBeGreaterThan(0);
});

it.each(['confirm', 'endEarly'] as const)(
  'keeps every invariant after a kill at each call of %s',
  async (caseName) => {
    const callCount = await sweepCalls('ios', 'kill', caseName);

    expect(callCount).toBeGreaterThan(0);
  },
);
