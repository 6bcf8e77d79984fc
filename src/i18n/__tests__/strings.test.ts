import type { PhonePlatform } from '../../domain/platform';
import { LANGUAGES, type Language } from '../../domain/settings';
import { setUpI18n } from './setUp';

const SCREEN_TIME_TERMS = /Screen\sTime|Tiempo\sde\suso|Bildschirmzeit|Temps\sd.écran/i;

/** Poppins has Latin-1 and these characters. Check the font's cmap table before adding one. */
const UNSUPPORTED_CHARACTER = /[^\u0020-\u007E\u00A0-\u00FFŒœ–—‘’‚“”„•…−]/;

/** Returns each string in `node`. A function receives 1234 for every parameter. */
function flattenStrings(node: unknown): string[] {
  if (typeof node === 'string') return [node];
  if (typeof node === 'function') return flattenStrings(node(...Array(node.length).fill(1234)));
  return Object.values(node as object).flatMap(flattenStrings);
}

function findStrings(pattern: RegExp, language: Language, platform: PhonePlatform): string[] {
  return flattenStrings(setUpI18n(language, platform).strings).filter((text) => pattern.test(text));
}

describe('plurals', () => {
  it.each([
    ['en', ['0 days', '1 day', '2 days']],
    ['es', ['0 días', '1 día', '2 días']],
    ['de', ['0 Tage', '1 Tag', '2 Tage']],
    ['fr', ['0 jour', '1 jour', '2 jours']],
  ] as const)('formats the counts 0, 1 and 2 in %s', (language, expected) => {
    expect([0, 1, 2].map(setUpI18n(language).strings.units.days)).toEqual(expected);
  });

  it('inflects the Spanish verb for the count', () => {
    const { stepsLeft } = setUpI18n('es').strings.today.milestone;

    expect([1, 250].map(stepsLeft)).toEqual(['Falta 1 paso', 'Faltan 250 pasos']);
  });
});

describe('platform terms', () => {
  it.each([
    ['en', 'Screen Time'],
    ['es', 'Tiempo de uso'],
    ['de', 'Bildschirmzeit'],
    ['fr', 'Temps d’écran'],
  ] as const)('uses the iOS name for Screen Time in %s', (language, expected) => {
    expect(findStrings(SCREEN_TIME_TERMS, language, 'ios')).toContain(expected);
  });

  it.each(LANGUAGES)('has no Screen Time term on Android in %s', (language) => {
    expect(findStrings(SCREEN_TIME_TERMS, language, 'android')).toEqual([]);
  });
});

describe.each(['ios', 'android'] as const)('typography on %s', (platform) => {
  it.each(LANGUAGES)('uses only characters that Poppins has in %s', (language) => {
    expect(findStrings(UNSUPPORTED_CHARACTER, language, platform)).toEqual([]);
  });

  it('has U+00A0 before French double punctuation and inside guillemets', () => {
    expect(findStrings(/[^\u00A0][:;?!%»]|«[^\u00A0]/, 'fr', platform)).toEqual([]);
  });
});
