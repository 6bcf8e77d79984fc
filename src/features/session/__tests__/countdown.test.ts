import { formatCountdown } from '../countdown';

describe('formatCountdown', () => {
  it.each([
    [0, '00:00'],
    [59, '00:59'],
    [400, '06:40'],
    [3599, '59:59'],
    [3600, '1:00:00'],
    [7200, '2:00:00'],
  ])('formats %i seconds as %s', (totalSeconds, expectedText) => {
    expect(formatCountdown(totalSeconds)).toBe(expectedText);
  });
});
