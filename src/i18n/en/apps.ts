import type { StringContext } from '../stringContext';

export function createAppsStrings(_context: StringContext) {
  return {};
}
