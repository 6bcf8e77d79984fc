import type { StringContext } from '../stringContext';

export function createProgressStrings(_context: StringContext) {
  return {};
}
