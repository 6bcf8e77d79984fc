import type { StringContext } from '../stringContext';

export function createPermissionStrings(_context: StringContext) {
  return {};
}
