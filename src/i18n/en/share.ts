import type { StringContext } from '../stringContext';

export function createShareStrings(_context: StringContext) {
  return {};
}
