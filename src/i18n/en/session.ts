import type { StringContext } from '../stringContext';

export function createSessionStrings(_context: StringContext) {
  return {};
}
