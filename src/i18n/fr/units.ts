import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createUnitStrings({ formatCount, formatNumber }: StringContext): Strings['units'] {
  return {
    steps: (count) => `${formatNumber(count)} pas`,
    minutes: (count) => formatCount(count, 'minute', 'minutes'),
    days: (count) => formatCount(count, 'jour', 'jours'),
    minutesShort: (count) => `${formatNumber(count)}\u00A0min`,
    hoursShort: (count) => `${formatNumber(count)}\u00A0h`,
  };
}
