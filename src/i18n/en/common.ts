import type { StringContext } from '../stringContext';

export function createCommonStrings(_context: StringContext) {
  return {};
}
