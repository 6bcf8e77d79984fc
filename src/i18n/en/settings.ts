import type { StringContext } from '../stringContext';

export function createSettingsStrings(_context: StringContext) {
  return {};
}
