import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createUnitStrings({ formatCount, formatNumber }: StringContext): Strings['units'] {
  return {
    steps: (count) => formatCount(count, 'Schritt', 'Schritte'),
    minutes: (count) => formatCount(count, 'Minute', 'Minuten'),
    days: (count) => formatCount(count, 'Tag', 'Tage'),
    minutesShort: (count) => `${formatNumber(count)}\u00A0Min.`,
    hoursShort: (count) => `${formatNumber(count)}\u00A0Std.`,
  };
}
