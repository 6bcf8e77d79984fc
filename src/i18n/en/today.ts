import type { StringContext } from '../stringContext';

export function createTodayStrings(_context: StringContext) {
  return {};
}
