import type { StringContext } from '../stringContext';

export function createUnitStrings({ formatCount, formatNumber }: StringContext) {
  return {
    steps: (count: number) => formatCount(count, 'step', 'steps'),
    minutes: (count: number) => formatCount(count, 'minute', 'minutes'),
    days: (count: number) => formatCount(count, 'day', 'days'),
    minutesShort: (count: number) => `${formatNumber(count)} min`,
    hoursShort: (count: number) => `${formatNumber(count)} h`,
  };
}
