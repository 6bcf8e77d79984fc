import type { StringContext } from '../stringContext';

export function createStrictModeStrings(_context: StringContext) {
  return {};
}
