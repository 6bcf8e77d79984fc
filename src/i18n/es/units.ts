import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createUnitStrings({ formatCount, formatNumber }: StringContext): Strings['units'] {
  return {
    steps: (count) => formatCount(count, 'paso', 'pasos'),
    minutes: (count) => formatCount(count, 'minuto', 'minutos'),
    days: (count) => formatCount(count, 'día', 'días'),
    minutesShort: (count) => `${formatNumber(count)} min`,
    hoursShort: (count) => `${formatNumber(count)} h`,
  };
}
