import type { StringContext } from '../stringContext';

export function createErrorStrings(_context: StringContext) {
  return {};
}
