import type { StringContext } from '../stringContext';

export function createOnboardingStrings(_context: StringContext) {
  return {};
}
