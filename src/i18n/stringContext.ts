import type { PhonePlatform } from '../domain/platform';
import type { Language } from '../domain/settings';

/** The parameter of every string factory. */
export interface StringContext {
  /** Selects Android's names for permissions and system screens. */
  isAndroid: boolean;
  formatNumber: (value: number) => string;
  selectPlural: (count: number, singular: string, plural: string) => string;
  /** Formats `count` followed by its noun, like "1,200 steps". */
  formatCount: (count: number, singular: string, plural: string) => string;
}

/** Hermes has no Intl.PluralRules. For integers, only French differs: 0 is singular. */
function isSingular(count: number, language: Language): boolean {
  return count === 1 || (count === 0 && language === 'fr');
}

export function createStringContext(
  language: Language,
  platform: PhonePlatform,
  formatNumber: StringContext['formatNumber'],
): StringContext {
  const selectPlural: StringContext['selectPlural'] = (count, singular, plural) =>
    isSingular(count, language) ? singular : plural;

  return {
    isAndroid: platform === 'android',
    formatNumber,
    selectPlural,
    formatCount: (count, singular, plural) =>
      `${formatNumber(count)} ${selectPlural(count, singular, plural)}`,
  };
}
