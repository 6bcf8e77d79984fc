import { calculateBarLayout, calculateStepScale } from '../chartLayout';

describe('calculateStepScale', () => {
  it.each([
    [40, [0, 500, 1000, 1500]],
    [1000, [0, 500, 1000, 1500]],
    [7948, [0, 2000, 4000, 6000, 8000]],
    [36_000, [0, 10_000, 20_000, 30_000, 40_000]],
    [200_000, [0, 50_000, 100_000, 150_000, 200_000]],
  ])('contains %i steps and the milestone within the ticks %j', (highestSteps, expectedTicks) => {
    expect(calculateStepScale(highestSteps).ticks).toEqual(expectedTicks);
  });
});

describe('calculateBarLayout', () => {
  it.each([7, 30, 90])('fills a 210 pt plot with %i bars', (barCount) => {
    const { barWidth, gapWidth } = calculateBarLayout(210, barCount);

    expect((barWidth + gapWidth) * barCount).toBeCloseTo(210);
  });

  it('limits the bar width in a wide plot', () => {
    expect(calculateBarLayout(700, 7)).toEqual({ barWidth: 26, gapWidth: 74 });
  });
});
