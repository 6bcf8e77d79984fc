import type { StringContext } from '../stringContext';

export function createRuleStrings(_context: StringContext) {
  return {};
}
